/** Removes the listener that a `subscribe` call added. */
export type Unsubscribe = () => void;

export interface EventSource<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

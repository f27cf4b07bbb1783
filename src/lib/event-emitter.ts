export interface EventEmitter<Event> {
  subscribe(listener: (event: Event) => void): () => void;
  emitEvent(event: Event): void;
}

export function createEventEmitter<Event>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}

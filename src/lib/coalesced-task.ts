/**
 * Returns a function that starts `task`, one run at a time. All calls during a run share a single
 * further run, so a slow task follows a fast gesture without a backlog. `task` must not reject.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        return task();
      });
    }
    return lastRun;
  };
}

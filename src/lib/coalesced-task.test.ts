import { expect, test, vi } from 'vitest';
import { createCoalescedTask } from './coalesced-task';

test('runs once more for all the calls made during a run', async () => {
  let finishFirstRun = () => {};
  const task = vi
    .fn(async () => {})
    .mockImplementationOnce(() => new Promise((resolve) => (finishFirstRun = resolve)));
  const requestRun = createCoalescedTask(task);
  void requestRun();
  await expect.poll(() => task).toHaveBeenCalledTimes(1);

  const laterRuns = [requestRun(), requestRun(), requestRun()];
  finishFirstRun();
  await Promise.all(laterRuns);

  expect(task).toHaveBeenCalledTimes(2);
});

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 2;

/** Works in Vitest and in Jest, which has no `expect.poll`. */
export async function waitUntil(isSatisfied: () => unknown) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) throw new Error(`Timeout while waiting for ${isSatisfied}`);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

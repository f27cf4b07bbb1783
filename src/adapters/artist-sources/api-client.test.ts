import { z } from 'zod';
import { replyWithJson, startLoopbackServer } from '../../../test/support/loopback-server';
import { createApiClient } from './api-client';

async function createClient(handler, { maxRequestsPerMinute = 25, timeoutMs = undefined } = {}) {
  const server = await startLoopbackServer({ '/': handler });
  const clock = { timeMs: 0 };
  const client = createApiClient({ getCurrentTimeMs: () => clock.timeMs, timeoutMs });
  const sendRequest = () =>
    client.requestJson({ url: server.url }, z.object({ id: z.number() }), maxRequestsPerMinute);
  return { server, clock, sendRequest };
}

test.each([
  [401, 'unauthorized'],
  [403, 'unauthorized'],
  [429, 'rateLimited'],
  [500, 'unavailable'],
  [503, 'unavailable'],
])('reports status %i as %s', async (status, failure) => {
  const { sendRequest } = await createClient(replyWithJson({}, status));
  await expect(sendRequest()).rejects.toMatchObject({ failure });
});

test('reports malformed JSON as unavailable', async () => {
  const { sendRequest } = await createClient((response) => response.end('{"id": 1'));
  await expect(sendRequest()).rejects.toMatchObject({ failure: 'unavailable' });
});

test('reports a dropped connection as a network failure', async () => {
  const { sendRequest } = await createClient((response) => response.destroy());
  await expect(sendRequest()).rejects.toMatchObject({ failure: 'network' });
});

test('times out when the body stalls after the headers', async () => {
  const { sendRequest } = await createClient((response) => response.write('{'), { timeoutMs: 50 });
  await expect(sendRequest()).rejects.toMatchObject({ failure: 'timeout' });
});

test('times out after 8 s by default', async () => {
  const { sendRequest } = await createClient(() => undefined);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const request = sendRequest();
  vi.advanceTimersByTime(8_000);
  await expect(request).rejects.toMatchObject({ failure: 'timeout' });
});

test('sends nothing until Retry-After has passed', async () => {
  const { server, clock, sendRequest } = await createClient(
    replyWithJson({}, 429, { 'Retry-After': '30' }),
  );
  await sendRequest().catch(() => undefined);
  clock.timeMs = 29_000;
  await expect(sendRequest()).rejects.toMatchObject({
    failure: 'rateLimited',
    retryAfterMs: 1_000,
  });
  expect(server.requests).toHaveLength(1);
});

test('refuses a request past the limit of the last minute', async () => {
  const { server, sendRequest } = await createClient(replyWithJson({ id: 1 }), {
    maxRequestsPerMinute: 2,
  });
  await sendRequest();
  await sendRequest();
  await expect(sendRequest()).rejects.toMatchObject({
    failure: 'rateLimited',
    retryAfterMs: 60_000,
  });
  expect(server.requests).toHaveLength(2);
});

test('sends again once the minute has passed', async () => {
  const { clock, sendRequest } = await createClient(replyWithJson({ id: 1 }), {
    maxRequestsPerMinute: 1,
  });
  await sendRequest();
  clock.timeMs = 60_000;
  expect(await sendRequest()).toEqual({ id: 1 });
});

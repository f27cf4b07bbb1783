import { replyWithJson, startLoopbackServer } from '../../../test/support/loopback-server';
import { fetchImageBytes } from './fetch-image';

const replyWithImage = (bytes) => (response) =>
  response.writeHead(200, { 'Content-Type': 'image/jpeg' }).end(Uint8Array.from(bytes));

test('returns an image of exactly the size limit', async () => {
  const { url } = await startLoopbackServer({ '/': replyWithImage([1, 2, 3]) });
  expect([...(await fetchImageBytes(url, 3))]).toEqual([1, 2, 3]);
});

test('abandons a reply at the size limit without waiting for its end', async () => {
  const { url } = await startLoopbackServer({
    '/': (response) => response.writeHead(200, { 'Content-Type': 'image/png' }).write('12345'),
  });
  await expect(fetchImageBytes(url, 4)).rejects.toThrow('maxSizeBytes=4');
});

test('rejects content that is not an image', async () => {
  const { url } = await startLoopbackServer({ '/': replyWithJson({}) });
  await expect(fetchImageBytes(url, 100)).rejects.toThrow('contentType=application/json');
});

test('does not follow a redirect', async () => {
  const { url, requests } = await startLoopbackServer({
    '/': (response) => response.writeHead(302, { Location: '/other' }).end(),
    '/other': replyWithImage([1]),
  });
  await expect(fetchImageBytes(url, 100)).rejects.toThrow();
  expect(requests.map((request) => request.path)).toEqual(['/']);
});

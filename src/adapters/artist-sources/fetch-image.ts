import { USER_AGENT } from './api-client';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const IMAGE_CONTENT_TYPE = /^image\/(jpeg|png)\b/i;

/** Streams the reply, so an oversized image is abandoned at `maxSizeBytes`. */
export async function fetchImageBytes(url: string, maxSizeBytes: number): Promise<Uint8Array> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    // A redirect could leave the provider's image hosts.
    const response = await fetch(url, {
      redirect: 'error',
      credentials: 'omit',
      headers: { Accept: 'image/jpeg, image/png', 'User-Agent': USER_AGENT },
      signal: controller.signal,
    });
    const contentType = response.headers.get('content-type') ?? '';
    if (!response.ok || !response.body || !IMAGE_CONTENT_TYPE.test(contentType)) {
      throw new Error(`Expected an image; status=${response.status}, contentType=${contentType}`);
    }

    const bytes = new Uint8Array(maxSizeBytes);
    let sizeBytes = 0;
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      if (sizeBytes + chunk.value.length > maxSizeBytes) {
        throw new Error(`Image exceeds maxSizeBytes=${maxSizeBytes}`);
      }
      bytes.set(chunk.value, sizeBytes);
      sizeBytes += chunk.value.length;
    }
    return bytes.slice(0, sizeBytes);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

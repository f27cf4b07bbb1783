import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import { ArtistSourceError } from '@/ports/artist-source';

const REQUEST_TIMEOUT_MS = 8_000;

/** Identifies the app, which Discogs requires, and nothing about the device or its user. */
export const USER_AGENT = 'Clarino/1.0';

const RATE_WINDOW_MS = 60_000;

export interface ApiClientOptions {
  getCurrentTimeMs(): number;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Refuses without sending if the last minute already holds `maxRequestsPerMinute` requests. */
  requestJson<Reply>(
    request: AxiosRequestConfig,
    replySchema: ZodType<Reply>,
    maxRequestsPerMinute: number,
  ): Promise<Reply>;
}

function convertRequestError(error: unknown): ArtistSourceError {
  if (isCancel(error)) return new ArtistSourceError('timeout', 'Request timed out');
  if (!isAxiosError(error)) return new ArtistSourceError('unavailable', `Invalid reply: ${error}`);
  if (!error.response) return new ArtistSourceError('network', error.message);

  const { status, headers, data } = error.response;
  const message = `Request failed with status=${status}`;
  if (status === 429) {
    const retryAfterMs = Number(headers['retry-after']) * 1000 || RATE_WINDOW_MS;
    return new ArtistSourceError('rateLimited', message, retryAfterMs);
  }
  // OAuth token endpoints report wrong credentials as status 400 with `invalid_client`.
  const isUnauthorized = status === 401 || status === 403 || data?.error === 'invalid_client';
  return new ArtistSourceError(isUnauthorized ? 'unauthorized' : 'unavailable', message);
}

/** Sends one provider's requests with a timeout, reply validation and rate limiting. */
export function createApiClient({
  getCurrentTimeMs,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  // React Native sends and stores cookies unless `withCredentials` is false.
  const http = create({ withCredentials: false, headers: { 'User-Agent': USER_AGENT } });
  let requestTimesMs: number[] = [];
  let blockedUntilMs = 0;

  function reserveRequest(maxRequestsPerMinute: number): void {
    const nowMs = getCurrentTimeMs();
    requestTimesMs = requestTimesMs.filter((timeMs) => timeMs > nowMs - RATE_WINDOW_MS);
    const limitingTimeMs = requestTimesMs.at(-maxRequestsPerMinute) ?? -Infinity;
    const delayMs = Math.max(blockedUntilMs, limitingTimeMs + RATE_WINDOW_MS) - nowMs;
    if (delayMs > 0) {
      throw new ArtistSourceError('rateLimited', `Rate limited for delayMs=${delayMs}`, delayMs);
    }
    requestTimesMs.push(nowMs);
  }

  return {
    async requestJson(request, replySchema, maxRequestsPerMinute) {
      reserveRequest(maxRequestsPerMinute);
      // The signal also ends a reply that trickles in, which axios's own `timeout` may not.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await http.request({ ...request, signal: controller.signal });
        return replySchema.parse(response.data);
      } catch (cause) {
        const error = convertRequestError(cause);
        if (error.failure === 'rateLimited') {
          blockedUntilMs = getCurrentTimeMs() + error.retryAfterMs;
        }
        throw error;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

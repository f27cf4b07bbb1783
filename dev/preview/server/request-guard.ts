import type { IncomingMessage } from 'node:http';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1):\d+$/;

/**
 * Returns whether `request` comes from the preview's own page. The Host check stops DNS rebinding.
 * A browser may omit Origin only on a plain GET, whose response another site cannot read.
 */
export function isOwnRequest({ method, headers }: IncomingMessage): boolean {
  if (!LOOPBACK_HOST.test(headers.host ?? '')) return false;
  if (headers.origin === undefined) return method === 'GET' && headers.upgrade === undefined;
  return headers.origin === `http://${headers.host}`;
}

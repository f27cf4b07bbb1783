import type { Page } from 'playwright-core';

const NETWORK_PROTOCOLS = ['http:', 'https:', 'ws:', 'wss:'];

/**
 * Returns a live list of the page's console errors and warnings, uncaught errors, and requests to
 * any host other than that of `serverUrl`.
 */
export function collectPageProblems(page: Page, serverUrl: string): string[] {
  const problems: string[] = [];
  function checkUrl(url: string): void {
    const { protocol, host } = new URL(url);
    if (NETWORK_PROTOCOLS.includes(protocol) && host !== new URL(serverUrl).host) {
      problems.push(`external request: ${url}`);
    }
  }

  page.on('console', (message) => {
    if (message.type() === 'error' || message.type() === 'warning') {
      problems.push(
        `console ${message.type()}: ${message.text()} (${message.location().url.replace(serverUrl, '').split('?')[0]})`,
      );
    }
  });
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.stack ?? error.message}`));
  page.on('request', (request) => checkUrl(request.url()));
  page.on('websocket', (socket) => checkUrl(socket.url()));
  return problems;
}

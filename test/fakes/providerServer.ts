import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export const TEST_IDENTITY = { product: 'Sleevepick/1.2.3', contact: 'app.sleevepick' };
export const NO_ABORT = new AbortController().signal;

export interface ProviderRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  timeMs: number;
}

interface ProviderResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

const runningServers: Server[] = [];

afterEach(() => {
  runningServers.splice(0).forEach((server) => server.close().closeAllConnections());
});

/** Serves `respond` on loopback until the test ends. A request for which it returns null hangs. */
export async function startProviderServer(
  respond: (request: ProviderRequest, index: number) => ProviderResponse | null,
) {
  const requests: ProviderRequest[] = [];
  const server = createServer(({ method = '', url = '', headers }, response) => {
    const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
    const query = Object.fromEntries(searchParams);
    const request = { method, path: pathname, query, headers, timeMs: performance.now() };
    const answer = respond(request, requests.push(request) - 1);
    if (!answer) return;
    response.writeHead(answer.status ?? 200, answer.headers);
    response.end(typeof answer.body === 'string' ? answer.body : JSON.stringify(answer.body));
  });
  runningServers.push(server.listen(0, '127.0.0.1'));
  await once(server, 'listening');

  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const settings = { baseUrl, requestIntervalMs: 0, retryDelayMs: 1, rateLimitDelayMs: 60_000 };
  return { server, settings, requests };
}

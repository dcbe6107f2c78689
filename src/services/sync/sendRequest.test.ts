import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { InternalAxiosRequestConfig } from 'axios';

import { createFakeNetwork } from '@test/fakes/network';

import { REQUEST_TIMEOUT_MS, sendRequest } from './sendRequest';
import { createSyncServer } from './serverAddress';
import { createSyncApi } from './syncApi';

const network = createFakeNetwork();

describe('a server that is not the sync server', () => {
  let httpServer: Server;
  afterEach(() => httpServer.close().closeAllConnections());

  async function startApi(listener: RequestListener) {
    httpServer = createServer(listener).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    const server = createSyncServer(
      `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    );
    return createSyncApi({ server, network }, { getToken: () => 'secret', renewToken() {} });
  }

  it.each([200, 404, 502])('fails on a web page with status %i', async (status) => {
    const api = await startApi((_request, response) => response.writeHead(status).end('<html>'));
    const push = api.pushRows({ records: [], draws: [], duplicateGroups: [] });
    await expect(push).rejects.toMatchObject({ code: 'unexpectedResponse' });
    await expect(api.pullPage(null)).rejects.toMatchObject({ code: 'unexpectedResponse' });
  });

  it('leaves the token out of the error for a dropped connection', async () => {
    const api = await startApi((request) => request.destroy());
    const error = await api.pullPage(null).catch((failure) => failure);
    expect(error.code).toBe('unreachable');
    expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain('secret');
  });
});

it('restarts the timeout while bytes arrive', async () => {
  jest.useFakeTimers();
  async function adapter(config: InternalAxiosRequestConfig) {
    for (let count = 0; count < 3; count += 1) {
      await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
      config.onDownloadProgress?.({ loaded: count, bytes: 1, lengthComputable: false });
    }
    return { status: 200, statusText: '', headers: {}, config, data: '' };
  }
  const server = { ...createSyncServer('https://sync.invalid'), adapter };
  const response = await sendRequest({ server, network }, { method: 'GET', url: '/backup' });
  jest.useRealTimers();
  expect(response.status).toBe(200);
});

import { once } from 'node:events';

import { NO_ABORT, startProviderServer, TEST_IDENTITY } from '@test/fakes/providerServer';
import { z } from 'zod';

import { createProviderClient } from './ProviderClient';

async function startClient(respond: Parameters<typeof startProviderServer>[0], overrides = {}) {
  const provider = await startProviderServer(respond);
  const client = createProviderClient({ ...provider.settings, ...overrides }, TEST_IDENTITY);
  const getItem = (signal = NO_ABORT) =>
    client.getJson('/item', z.object({ id: z.number() }), { signal });
  return { ...provider, getItem };
}

it('names the application and its contact in the User-Agent', async () => {
  const { getItem, requests } = await startClient(() => ({ body: { id: 1 } }));

  await getItem();

  expect(requests[0]?.headers['user-agent']).toBe('Sleevepick/1.2.3 ( app.sleevepick )');
});

it('keeps the request interval between concurrent requests', async () => {
  const { getItem, requests } = await startClient(() => ({ body: { id: 1 } }), {
    requestIntervalMs: 40,
  });
  const startTimeMs = performance.now();

  await Promise.all([getItem(), getItem(), getItem()]);

  expect(requests[2]!.timeMs - startTimeMs).toBeGreaterThanOrEqual(80);
});

it.each([502, 503, 504])('retries status %i with a doubling pause', async (status) => {
  const { getItem, requests } = await startClient(
    (_, index) => (index < 2 ? { status } : { body: { id: 1 } }),
    { retryDelayMs: 20 },
  );

  expect(await getItem()).toEqual({ id: 1 });
  expect(requests[2]!.timeMs - requests[1]!.timeMs).toBeGreaterThanOrEqual(40);
});

it('prefers Retry-After to the default pause after a 429', async () => {
  const { getItem } = await startClient((_, index) =>
    index === 0 ? { status: 429, headers: { 'Retry-After': '0' } } : { body: { id: 1 } },
  );

  expect(await getItem()).toEqual({ id: 1 });
});

it.each([{ status: 429 }, { status: 503, headers: { 'Retry-After': '30' } }])(
  'sends nothing more during a pause that outlasts the timeout: %j',
  async (response) => {
    const { getItem, requests } = await startClient(() => response);

    await expect(getItem()).rejects.toMatchObject({ reason: 'unavailable' });
    await expect(getItem()).rejects.toMatchObject({ reason: 'unavailable' });
    expect(requests).toHaveLength(1);
  },
);

it.each([
  [{ status: 401 }, 'unauthorized'],
  [{ status: 500, body: '<html>' }, 'unavailable'],
  [{ body: '<html>Sign in to this Wi-Fi</html>' }, 'unavailable'],
  [{ body: { id: 'one' } }, 'unavailable'],
])('rejects the response %j as %s', async (response, reason) => {
  const { getItem } = await startClient(() => response);

  await expect(getItem()).rejects.toMatchObject({ reason });
});

it('closes the connection of a request that is aborted', async () => {
  const { getItem, server } = await startClient(() => null);
  const controller = new AbortController();
  const item = getItem(controller.signal);
  const [, response] = await once(server, 'request');

  controller.abort();

  await expect(item).rejects.toThrow();
  if (!response.closed) await once(response, 'close');
});

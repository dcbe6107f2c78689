import { startTestApplication } from '@test/application';
import { createLookupFakes } from '@test/lookup';

import { LookupError } from '@/services/lookup/LookupSource';

async function startDiscogs(services = createLookupFakes()) {
  const { stores, services: allServices } = await startTestApplication({ services });
  return { getDiscogs: stores.discogs.getState, preferences: allServices.preferences };
}

it('stores an accepted token, trimmed, in secure storage only', async () => {
  const services = createLookupFakes();
  const { getDiscogs, preferences } = await startDiscogs(services);

  await getDiscogs().connect(' secret-token\n');

  expect([...services.secureStorage.values.values()]).toEqual(['secret-token']);
  expect(JSON.stringify([getDiscogs(), ...preferences.values])).not.toContain('secret-token');
});

it('uses the token again after a restart', async () => {
  const services = createLookupFakes();
  await (await startDiscogs(services)).getDiscogs().connect('secret-token');

  const { getDiscogs } = await startDiscogs(services);

  expect(getDiscogs().status).toBe('connected');
});

it.each([
  ['unauthorized', 'refused'],
  ['unavailable', 'unreachable'],
] as const)('stores no token when the check fails as %s', async (reason, expected) => {
  const services = createLookupFakes();
  services.fallbackSource.verifyToken.mockRejectedValue(new LookupError(reason, 'failed'));
  const { getDiscogs } = await startDiscogs(services);

  expect(await getDiscogs().connect('token')).toBe(expected);
  expect(services.secureStorage.values.size).toBe(0);
});

it('refuses text that cannot be a token without sending it', async () => {
  const services = createLookupFakes();
  const { getDiscogs } = await startDiscogs(services);

  expect(await getDiscogs().connect('two\nlines')).toBe('refused');
  expect(services.fallbackSource.verifyToken).not.toHaveBeenCalled();
});

it('erases the token on disconnect', async () => {
  const services = createLookupFakes({ fallback: [] });
  const { getDiscogs } = await startDiscogs(services);

  await getDiscogs().disconnect();

  expect(services.secureStorage.values.size).toBe(0);
  expect(getDiscogs().source).toBeNull();
});

it('still reports a refused token after a restart', async () => {
  const { stores, services } = await startTestApplication({ services: createLookupFakes() });
  await stores.discogs.getState().connect('secret-token');
  stores.discogs.getState().markRefused();

  const restarted = await startTestApplication({ services });

  expect(restarted.stores.discogs.getState().status).toBe('refused');
});

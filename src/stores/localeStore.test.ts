import { startTestApplication } from '@test/application';

async function startWithDeviceChange(languageTags: string[]) {
  const { stores, services } = await startTestApplication();
  services.localization.getLanguageTags = () => languageTags;
  return stores;
}

it('follows a new device language on return to the foreground', async () => {
  const stores = await startWithDeviceChange(['de-AT']);

  stores.time.getState().notifyForeground();

  expect(stores.i18n.language).toBe('de');
  expect(stores.locale.getState()).toMatchObject({ language: 'de', localeTag: 'de-AT' });
});

it('keeps a selected language when the device language changes', async () => {
  const stores = await startWithDeviceChange(['de-AT']);
  stores.settings.setState({ language: 'fr' });

  stores.time.getState().notifyForeground();

  expect(stores.i18n.language).toBe('fr');
});

it('keeps its state when the device language is unchanged', async () => {
  const { stores } = await startTestApplication();
  const previousState = stores.locale.getState();

  stores.time.getState().notifyForeground();

  expect(stores.locale.getState()).toBe(previousState);
});

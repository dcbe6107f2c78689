import { screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp } from '@test/renderApp';

async function selectArabic() {
  const app = await renderApp({ url: '/language' });
  await press('العربية', 'radio');
  return { ...app, t: app.stores.i18n.t };
}

it('lists the device’s language, selected, and all 29 languages', async () => {
  await renderApp({ url: '/language' });

  expect(screen.getAllByRole('radio')).toHaveLength(30);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Same as device, English',
  );
});

it('switches to a language of the same direction without asking', async () => {
  const { stores } = await renderApp({ url: '/language' });

  await press('Deutsch', 'radio');

  expect(stores.i18n.language).toBe('de');
  expect(screen.queryByText(stores.i18n.t('language.reloadTitle'))).toBeNull();
});

it('keeps offering the reload in Settings after it was postponed', async () => {
  const { stores, services } = await renderApp({ url: '/settings' });
  await press(/^Language/);
  await press('العربية', 'radio');
  await press(stores.i18n.t('language.later'));
  await press(stores.i18n.t('common.back'));
  expect(services.localization.reloadApp).not.toHaveBeenCalled();

  await press(stores.i18n.t('language.reload'));

  expect(services.localization.reloadApp).toHaveBeenCalledTimes(1);
});

it('stops offering the reload when the direction matches again', async () => {
  const { t } = await selectArabic();
  await press(t('language.later'));

  await press('English', 'radio');

  expect(screen.queryByText('Restart to finish')).toBeNull();
});

it('reloads only after the language has been saved', async () => {
  const { t, services } = await selectArabic();
  await press(t('language.later'));
  jest
    .spyOn(services.preferences, 'setItem')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000)));

  await press(t('language.reload'));
  expect(services.localization.reloadApp).not.toHaveBeenCalled();

  await advanceTime(5000);
  expect(services.localization.reloadApp).toHaveBeenCalledTimes(1);
});

it('shows an error and does not reload when the language cannot be saved', async () => {
  const { t, services } = await selectArabic();
  await press(t('language.later'));
  jest.spyOn(services.preferences, 'setItem').mockRejectedValue(new Error('storage is full'));

  await press(t('language.reload'));

  expect(services.localization.reloadApp).not.toHaveBeenCalled();
  expect(screen.getByText(t('language.reloadFailed'))).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@test/renderApp';

it.each([
  [/^Language/, '/language'],
  [/^Import/, '/import'],
  [/^Export/, '/export'],
  [/^Backup and restore/, '/backup'],
  [/^Privacy/, '/privacy'],
  [/^About/, '/about'],
])('opens %s', async (name, expectedPath) => {
  const { getPathname } = await renderApp({ url: '/settings' });

  await press(name);

  expect(getPathname()).toBe(expectedPath);
});

it('plays no haptic once haptics are off', async () => {
  const { services } = await renderApp({ url: '/settings' });

  await press('Haptics', 'switch');
  await press(/^Weighted/, 'radio');

  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
  expect(services.playHaptic).not.toHaveBeenCalled();
});

it('sets the mode of Draw with the default mode', async () => {
  const { stores } = await renderApp({ url: '/settings' });

  await press(/^Weighted/, 'radio');

  expect(screen.getByRole('radio', { name: /^Weighted/ })).toBeChecked();
  expect(stores.drawSettings.getState().mode).toBe('weighted');
});

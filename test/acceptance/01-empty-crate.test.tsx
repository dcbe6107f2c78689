import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

it('asks for the first record on a fresh install', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Add your first record' })).toBeOnTheScreen();
});

it('disables Draw on a fresh install', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Draw' })).toBeDisabled();
});

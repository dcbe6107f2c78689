import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRecord } from '@test/builders';
import { press, renderApp } from '@test/renderApp';

import type { DrawFilters } from '@/domain/filters';

const records = [
  buildRecord({ year: 1965, genres: ['Jazz'] }),
  buildRecord({ year: 1972, genres: ['jazz', 'Soul'] }),
  buildRecord({ year: 1999, genres: ['Rock'] }),
];

async function renderWithFilters(filters: Partial<DrawFilters>) {
  const app = await renderApp({ records });
  await act(() => app.stores.draw.getState().changeFilters(filters));
  return app;
}

async function openSheet(filters: Partial<DrawFilters> = {}) {
  const app = await renderWithFilters(filters);
  await press('Filters');
  return app;
}

it('updates the count as a year is typed', async () => {
  await openSheet();

  await fireEvent.changeText(screen.getByLabelText('To'), '1970');

  expect(screen.getByRole('button', { name: '1 record matches' })).toBeOnTheScreen();
});

it('shows a field error when From is after To', async () => {
  await openSheet({ yearFrom: 1980 });

  await fireEvent.changeText(screen.getByLabelText('To'), '1970');

  expect(screen.getByRole('alert', { name: /can’t be earlier/ })).toBeOnTheScreen();
});

it('shows no error for a year that is still being typed', async () => {
  await openSheet();

  await fireEvent.changeText(screen.getByLabelText('From'), '19');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('counts a genre without regard to letter case', async () => {
  await openSheet();

  expect(screen.getByRole('checkbox', { name: 'Jazz 2' })).toBeOnTheScreen();
});

it('shows a selected genre that no record has any more', async () => {
  await openSheet({ genres: ['Polka'] });

  expect(screen.getByRole('checkbox', { name: 'Polka 0' })).toBeChecked();
});

it('empties the year fields on Clear', async () => {
  await openSheet({ yearFrom: 1980 });

  await press('Clear');

  expect(screen.getByLabelText('From')).toHaveDisplayValue('');
});

it('closes on the back button', async () => {
  const { services } = await openSheet();

  await act(() => services.interceptBackButton.mock.lastCall![0]());

  expect(screen.queryByLabelText('From')).toBeNull();
});

it('moves screen-reader focus into the sheet', async () => {
  const { services } = await openSheet();

  expect(services.screenReader.focus).toHaveBeenCalledTimes(1);
});

it('removes a filter when its chip is tapped', async () => {
  await renderWithFilters({ genres: ['Polka'] });

  await press('Polka', 'checkbox');

  expect(screen.getByText('3 eligible')).toBeOnTheScreen();
});

it('offers to clear filters that match nothing', async () => {
  await renderWithFilters({ speeds: [78] });

  await press('Clear filters');

  expect(screen.getByRole('button', { name: 'Draw' })).toBeEnabled();
});

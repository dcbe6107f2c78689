import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildDraw, buildRecord } from '../builders';
import { advanceTime, press, renderApp } from '../renderApp';

const record = buildRecord({ title: 'Embers', artist: 'Cinder Choir' });
const RECORD_NAME = /Embers, Cinder Choir/;

async function openRecentlyDeleted() {
  await act(() => router.navigate('/deleted'));
  await advanceTime();
}

async function renderAfterDeletion() {
  await renderApp({
    url: '/crate',
    records: [record, buildRecord()],
    draws: [buildDraw(record), buildDraw(record)],
  });
  await press(RECORD_NAME);
  await press('Delete');
}

async function renderAfterRestore() {
  await renderAfterDeletion();
  await openRecentlyDeleted();
  await press('Restore: Embers by Cinder Choir');
  await press('Back');
}

it('takes a deleted record out of the Crate and History', async () => {
  await renderAfterDeletion();
  expect(screen.getByRole('heading', { name: 'Crate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: RECORD_NAME })).not.toBeOnTheScreen();

  await press('History', 'tab');

  expect(screen.getByRole('heading', { name: 'No draws yet' })).toBeOnTheScreen();
});

it('returns a restored record to the Crate', async () => {
  await renderAfterRestore();

  expect(screen.getByRole('heading', { name: 'Crate' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: RECORD_NAME })).toBeOnTheScreen();
});

it('returns a restored record with its history', async () => {
  await renderAfterRestore();

  await press('History', 'tab');

  expect(screen.getAllByRole('button', { name: RECORD_NAME })).toHaveLength(2);
  expect(screen.getByText('2 plays · 1 of 2 records drawn')).toBeOnTheScreen();
});

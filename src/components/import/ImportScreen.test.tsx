import { screen } from '@testing-library/react-native';

import type { FileChunk } from '@/services/files/FileServices';
import { buildRecord } from '@test/builders';
import type { StoredRows } from '@test/collection';
import { createPickedFile } from '@test/fakes/files';
import { press, renderApp } from '@test/renderApp';

const MIXED_FILE = [
  'Artist,Title,Year,Format',
  'Basalt,Low Orbit,2019,LP',
  'Amber Quartet,Night Ferry,197?,LP',
  'Delta Nine,Riverside Dub,1981,CD',
].join('\n');

async function openFile(content: FileChunk, rows: StoredRows = {}) {
  const app = await renderApp({ url: '/import', ...rows });
  app.services.pickFile.mockResolvedValue(createPickedFile('records.csv', content));
  await press('Choose a file');
  return app;
}

it('stays on the start when the picker is cancelled', async () => {
  await renderApp({ url: '/import' });

  await press('Choose a file');

  expect(screen.getByRole('heading', { name: 'Bring your records in' })).toBeOnTheScreen();
});

it('counts the records to add, those already present and those left out', async () => {
  await openFile(MIXED_FILE, { records: [buildRecord({ artist: 'Basalt', title: 'Low Orbit' })] });

  for (const label of ['To add, 1', 'Already here, 1', 'Left out, 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('stores nothing before the preview is confirmed', async () => {
  const { getSnapshot } = await openFile(MIXED_FILE);

  expect(getSnapshot().records).toEqual([]);
});

it.each([
  ['Not on vinyl, 1', 'Line 4', 'Delta Nine · Riverside Dub · CD'],
  ['Year, 1', 'Line 3', '197?'],
])('lists the lines behind %s', async (name, line, text) => {
  await openFile(MIXED_FILE);

  await press(name);

  expect(screen.getByText(line)).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('includes CDs on request', async () => {
  await openFile(MIXED_FILE);

  await press('Include CDs and cassettes', 'switch');

  expect(screen.getByRole('button', { name: 'Add 3 records' })).toBeEnabled();
});

it('adds the records to the chosen list and opens it', async () => {
  const { getSnapshot, getPathname } = await openFile(MIXED_FILE);

  await press('Wishlist', 'radio');
  await press('Add 2 records');
  await press('See your records');

  expect(getSnapshot().records.map(({ kind }) => kind)).toEqual(['wishlist', 'wishlist']);
  expect(getPathname()).toBe('/wishlist');
});

it('starts to fill in covers and genres with one tap afterwards', async () => {
  const { getPathname } = await openFile(MIXED_FILE);

  await press('Add 2 records');
  await press('Fill in covers and genres');

  expect(getPathname()).toBe('/fill-in');
  expect(screen.getByText(/^\d of 2$/)).toBeOnTheScreen();
});

it('undoes only the records that it added', async () => {
  const stored = buildRecord({ artist: 'Basalt', title: 'Low Orbit' });
  const { getSnapshot } = await openFile(MIXED_FILE, { records: [stored] });

  await press('Add 1 record');
  await press('Undo');

  expect(getSnapshot().records).toEqual([stored]);
});

it('imports a file without a header once its columns are chosen', async () => {
  const { getSnapshot } = await openFile('Low Orbit;Basalt');

  await press('Artist, Choose');
  await press('Column 2, Basalt', 'radio');
  await press('Title, Choose');
  await press('Column 1, Low Orbit', 'radio');
  await press('Add 1 record');

  expect(getSnapshot().records).toMatchObject([{ artist: 'Basalt', title: 'Low Orbit' }]);
});

it('asks for the order of an ambiguous date', async () => {
  const { getSnapshot } = await openFile('Artist,Title,Date added\nBasalt,Low Orbit,3/4/2024');

  await press('3 April', 'radio');
  await press('Add 1 record');

  expect(getSnapshot().records[0]!.createdAt).toBe(new Date(2024, 3, 3, 12).toISOString());
});

it('says to save a file that is not UTF-8 as "CSV UTF-8"', async () => {
  await openFile(Buffer.from('Artist,Title\nÉcho Fauve,Minuit', 'latin1'));

  expect(screen.getByRole('heading', { name: 'This file can’t be imported' })).toBeOnTheScreen();
  expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
});

it('says when the file could not be opened', async () => {
  const { services } = await renderApp({ url: '/import' });
  services.pickFile.mockRejectedValue(new Error('provider unavailable'));

  await press('Choose a file');

  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});

it('returns to the preview when the records could not be stored', async () => {
  const { connection } = await openFile(MIXED_FILE);
  await connection.execAsync('PRAGMA query_only = ON');

  await press('Add 2 records');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 2 records' })).toBeEnabled();
});

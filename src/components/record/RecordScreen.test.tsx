import { buildMerge, buildDraw, buildRecord } from '@test/builders';
import type { StoredRows } from '@test/collection';
import { TEST_NOW } from '@test/fakes/clock';
import { advanceTime, press, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { INDEFINITE_EXCLUSION } from '@/domain/exclusion';
import type { VinylRecord } from '@/domain/record';

const record = buildRecord({
  artist: 'Cinder Choir',
  title: 'Embers',
  year: 1969,
  speed: 33,
  genres: ['Soul', 'Jazz'],
  label: 'Meridian',
  catalogNo: 'MRD 1042',
  barcode: '075678164125',
  notes: 'First pressing',
});

async function renderRecord(fields: Partial<VinylRecord> = {}, rows: StoredRows = {}) {
  const app = await renderApp({
    url: `/record/${record.id}`,
    records: [{ ...record, ...fields }],
    ...rows,
  });
  return { ...app, getStoredRecord: () => app.getSnapshot().recordsById.get(record.id) };
}

function getEndOfDay(day: string) {
  return new Date(`${day}T23:59:59.999`).toISOString();
}

describe('content', () => {
  it('shows every field', async () => {
    await renderRecord();

    expect(screen.getByRole('heading', { name: 'Embers' })).toBeOnTheScreen();
    for (const text of [
      'Cinder Choir',
      '1969 · LP · 33 rpm',
      'Soul · Jazz',
      'Meridian',
      'MRD 1042',
      '075678164125',
      'First pressing',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('lists an undone draw without counting it as a play', async () => {
    const draws = [buildDraw(record), buildDraw(record, { undone: true, device: 'watch' })];

    await renderRecord({ importedPlayCount: 4 }, { draws });

    expect(screen.getByText('5')).toBeOnTheScreen();
    expect(screen.getByText('Fair · Watch')).toBeOnTheScreen();
    expect(screen.getByText('Undone')).toBeOnTheScreen();
  });

  it('loads earlier draws on request', async () => {
    await renderRecord({}, { draws: Array.from({ length: 7 }, () => buildDraw(record)) });
    expect(screen.getAllByText('Fair · Phone')).toHaveLength(5);

    await press('Show earlier draws');

    expect(screen.getAllByText('Fair · Phone')).toHaveLength(7);
    expect(screen.queryByText('Show earlier draws')).not.toBeOnTheScreen();
  });

  it('offers a retry when the draws cannot be read', async () => {
    const draws = Array.from({ length: 7 }, () => buildDraw(record));
    const { connection } = await renderRecord({}, { draws });
    jest.spyOn(connection, 'getFirstAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    await press('Show earlier draws');

    await press('Try again');

    expect(screen.getAllByText('Fair · Phone')).toHaveLength(7);
  });

  it('shows the kept record with all draws for the id of a merged-away one', async () => {
    const copy = buildRecord();

    await renderApp({
      url: `/record/${copy.id}`,
      records: [record, copy],
      draws: [buildDraw(record), buildDraw(copy)],
      duplicateGroups: [buildMerge([record, copy])],
    });

    expect(screen.getByRole('heading', { name: 'Embers' })).toBeOnTheScreen();
    expect(screen.getAllByText('Fair · Phone')).toHaveLength(2);
  });

  it.each(['crate', 'history'])('leads from an unknown id in %s to the Crate', async (tab) => {
    const { getPathname } = await renderApp({ url: `/(tabs)/(${tab})/record/unknown` });
    expect(screen.getByRole('heading', { name: 'Record not found' })).toBeOnTheScreen();

    await press('Go to Crate');

    expect(getPathname()).toBe('/crate');
  });

  it('offers only to restore a deleted record', async () => {
    const { getStoredRecord } = await renderRecord({ deletedAt: TEST_NOW.toISOString() });
    expect(screen.queryByRole('button', { name: /^(Edit|Delete|Set aside)$/ })).toBeNull();

    await press('Restore');

    expect(getStoredRecord()?.deletedAt).toBeNull();
  });
});

describe('actions', () => {
  it.each([
    ['Favourite', 'switch', {}, { favorite: true }],
    ['Favourite', 'switch', { favorite: true }, { favorite: false }],
    ['To Wishlist', 'button', {}, { kind: 'wishlist' }],
    ['Move to Crate', 'button', { kind: 'wishlist' }, { kind: 'crate' }],
    ['Bring back', 'button', { excludedUntil: INDEFINITE_EXCLUSION }, { excludedUntil: null }],
    ['Delete', 'button', {}, { deletedAt: TEST_NOW.toISOString() }],
  ] as const)('"%s" (%s, on %j) is reverted by Undo', async (name, role, fields, expected) => {
    const { getStoredRecord } = await renderRecord(fields);

    await press(name, role);
    expect(getStoredRecord()).toMatchObject(expected);

    await fireEvent.press(screen.getAllByRole('button', { name: 'Undo' }).at(-1)!);
    await advanceTime();
    expect(getStoredRecord()).toEqual({ ...record, ...fields, updatedAt: expect.any(String) });
  });

  it.each([
    [/^For a week/, getEndOfDay('2027-01-17')],
    [/^For a month/, getEndOfDay('2027-02-10')],
    ['Indefinitely', INDEFINITE_EXCLUSION],
  ])('excludes the record with the preset %s', async (preset, expected) => {
    const { getStoredRecord } = await renderRecord();
    await press('Set aside');

    await press(preset);

    expect(getStoredRecord()?.excludedUntil).toBe(expected);
  });

  it('excludes the record through the end of a chosen day', async () => {
    const { getStoredRecord } = await renderRecord();
    await press('Set aside');
    await press('Until a date');

    await fireEvent.changeText(screen.getByLabelText('Until a date'), '2027-03-12');
    await press(/^Set aside until/);

    expect(getStoredRecord()?.excludedUntil).toBe(getEndOfDay('2027-03-12'));
  });

  it('returns to the earlier exclusion when a change is undone', async () => {
    const { getStoredRecord } = await renderRecord({ excludedUntil: INDEFINITE_EXCLUSION });
    await press('Set aside indefinitely');
    await press(/^For a week/);

    await press('Undo');

    expect(getStoredRecord()?.excludedUntil).toBe(INDEFINITE_EXCLUSION);
  });

  it('stays on the record and says so when a deletion cannot be stored', async () => {
    const { connection } = await renderRecord();
    jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('disk full'));

    await press('Delete');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Embers' })).toBeOnTheScreen();
  });

  it('goes back one screen when Delete is pressed twice', async () => {
    const { getPathname, stores } = await renderApp({ url: '/exclusions', records: [record] });
    await act(() => router.push(`/record/${record.id}`));
    const deleteButton = await screen.findByRole('button', { name: 'Delete' });
    const pendingRead = Promise.withResolvers<void>();
    void stores.collection.database.read(() => pendingRead.promise);

    await fireEvent.press(deleteButton);
    await fireEvent.press(deleteButton);
    pendingRead.resolve();
    await advanceTime();

    expect(getPathname()).toBe('/exclusions');
  });

  it('opens the edit form', async () => {
    const { getPathname } = await renderRecord();

    await press('Edit');

    expect(getPathname()).toBe(`/edit/${record.id}`);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { isDraft, type RecordChanges } from '@/domain/record';
import { deleteRecord, updateRecord } from '@/services/collection/recordActions';
import type { Services } from '@/services/Services';
import { buildRecord } from '@test/builders';
import { TEST_NOW } from '@test/fakes/clock';
import { advanceTime, press, renderApp } from '@test/renderApp';

const DRAFT_FIELDS = { artist: '', title: '', barcode: '075678164125' };

async function openEditor(fields: RecordChanges = {}, services: Partial<Services> = {}) {
  const record = buildRecord(fields);
  const app = await renderApp({ url: `/edit/${record.id}`, records: [record], services });
  return {
    ...app,
    record,
    getStoredRecord: () => app.getSnapshot().recordsById.get(record.id)!,
    async changeElsewhere(changes: RecordChanges) {
      await act(() => updateRecord(app.stores.collection, record.id, changes));
      await advanceTime();
    },
  };
}

it('saves only the fields that the user changed', async () => {
  const { changeElsewhere, getStoredRecord } = await openEditor({ label: 'Meridian' });
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Embers');
  await changeElsewhere({ label: 'Harbour', favorite: true });

  await press('Save');

  expect(getStoredRecord()).toMatchObject({ title: 'Embers', label: 'Harbour', favorite: true });
});

it('writes nothing when no field changed', async () => {
  const { record, getStoredRecord } = await openEditor();

  await press('Save');

  expect(getStoredRecord()).toEqual(record);
});

it('removes a genre and the speed', async () => {
  const { getStoredRecord } = await openEditor({ genres: ['Jazz', 'Soul'], speed: 33 });
  await press('Jazz', 'checkbox');
  await press('33 rpm', 'checkbox');

  await press('Save');

  expect(getStoredRecord()).toMatchObject({ genres: ['Soul'], speed: null });
});

it('completes a draft', async () => {
  const { getStoredRecord } = await openEditor(DRAFT_FIELDS);
  await fireEvent.changeText(screen.getByLabelText('Artist'), 'Basalt');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Low Orbit');

  await press('Save');

  expect(isDraft(getStoredRecord())).toBe(false);
});

it('shows details that arrive later only in the fields that the user left alone', async () => {
  const { changeElsewhere } = await openEditor(DRAFT_FIELDS);
  await fireEvent.changeText(screen.getByLabelText('Title'), 'My title');
  await press('LP', 'radio');

  await changeElsewhere({ artist: 'Basalt', title: 'Low Orbit', format: 'ep', genres: ['Dub'] });

  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Basalt');
  expect(screen.getByRole('checkbox', { name: 'Dub' })).toBeChecked();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('My title');
  expect(screen.getByRole('radio', { name: 'LP' })).toBeChecked();
});

it('follows a field that changes elsewhere twice', async () => {
  const { changeElsewhere } = await openEditor();

  await changeElsewhere({ label: 'Meridian' });
  await changeElsewhere({ label: 'Harbour' });

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Harbour');
});

it('keeps the typed text when the record is deleted elsewhere', async () => {
  const { stores, record } = await openEditor();
  await fireEvent.changeText(screen.getByLabelText('Notes'), 'Signed');

  await act(() => deleteRecord(stores.collection, record.id));

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Signed');
});

it('has nothing to edit for an unknown id', async () => {
  await renderApp({ url: '/edit/unknown' });

  expect(screen.getByRole('heading', { name: 'Nothing to edit' })).toBeOnTheScreen();
});

it('has nothing to edit for a deleted record', async () => {
  await openEditor({ deletedAt: TEST_NOW.toISOString() });

  expect(screen.getByRole('heading', { name: 'Nothing to edit' })).toBeOnTheScreen();
});

describe('the cover', () => {
  const customCoverHash = 'a'.repeat(64);

  it.each(['Take a photo', 'Choose from your photos'])('is stored after "%s"', async (label) => {
    const { getStoredRecord, services } = await openEditor();
    await press('Add a cover');
    await press(label);

    await press('Save');

    expect(await services.coverStorage.listHashes()).toEqual([getStoredRecord().customCoverHash]);
  });

  it('can be removed', async () => {
    const { getStoredRecord } = await openEditor({ customCoverHash });
    await press('Change cover');
    await press('Remove your cover');

    await press('Save');

    expect(getStoredRecord().customCoverHash).toBeNull();
  });

  it('can return to the fetched one', async () => {
    const coverUrl = 'https://example.com/front.jpg';
    const { getStoredRecord } = await openEditor({ customCoverHash, coverUrl });
    await press('Change cover');
    await press('Use the cover found online', 'radio');

    await press('Save');

    expect(getStoredRecord()).toMatchObject({ customCoverHash: null, coverUrl });
  });

  it('stays when the picker is cancelled', async () => {
    const { getStoredRecord } = await openEditor(
      { customCoverHash },
      { pickImage: async () => ({ status: 'cancelled' }) },
    );
    await press('Change cover');
    await press('Take a photo');

    await press('Save');

    expect(getStoredRecord()).toMatchObject({ customCoverHash });
  });

  it('leads to Settings when the camera is denied', async () => {
    const { services } = await openEditor({}, { pickImage: async () => ({ status: 'denied' }) });
    const openSettings = jest.spyOn(services.cameraAccess, 'openSettings');
    await press('Add a cover');
    await press('Take a photo');

    await press('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a picture that cannot be decoded', async () => {
    await openEditor({}, { decodeImage: () => Promise.reject(new Error('not an image')) });
    await press('Add a cover');

    await press('Choose from your photos');

    expect(screen.getByRole('alert')).toHaveTextContent(/picture couldn’t be used/);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TextInput } from 'react-native';

import type { VinylRecord } from '@/domain/record';
import { buildRecord } from '@test/builders';
import { advanceTime, press, renderApp } from '@test/renderApp';

const FORM_PATH = '/add/details';
const NAMES = { artist: 'Basalt', title: 'Low Orbit' };

async function openForm(records: VinylRecord[] = []) {
  const app = await renderApp({ records });
  await act(() => router.push(FORM_PATH));
  await advanceTime();
  return app;
}

async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

function fillNames() {
  return fillFields({ Artist: NAMES.artist, Title: NAMES.title });
}

function getFocusedLabel() {
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  return (contexts.at(-1) as { props: Record<string, string> }).props['aria-label'];
}

describe('saving', () => {
  it('stores every field', async () => {
    const { getSnapshot } = await openForm();
    await fillNames();
    await fillFields({
      Year: '2019',
      'Add a genre': 'Dub',
      Label: 'Meridian',
      'Catalogue no.': 'MRD 7',
      Barcode: '5099902-988023',
      Notes: 'Signed',
    });
    await press('Wishlist', 'radio');
    await press('EP', 'radio');
    await press('45 rpm', 'checkbox');

    await press('Save');

    expect(getSnapshot().records).toMatchObject([
      {
        ...NAMES,
        kind: 'wishlist',
        year: 2019,
        genres: ['Dub'],
        format: 'ep',
        speed: 45,
        label: 'Meridian',
        catalogNo: 'MRD 7',
        barcode: '5099902988023',
        notes: 'Signed',
        source: 'manual',
      },
    ]);
  });

  it('closes the form without a question', async () => {
    const { getPathname } = await openForm();
    await fillNames();

    await press('Save');

    expect(getPathname()).not.toBe(FORM_PATH);
  });

  it('writes once after a double tap', async () => {
    const { stores } = await openForm();
    await fillNames();
    const commit = jest.spyOn(stores.collection, 'commit');
    const button = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      button.props.onClick({ nativeEvent: {} });
      button.props.onClick({ nativeEvent: {} });
    });
    await advanceTime();

    expect(commit).toHaveBeenCalledTimes(1);
  });

  it('keeps the text after a failed write, and saves it on the next try', async () => {
    const { connection, getSnapshot } = await openForm();
    await fillNames();
    jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('disk full'));

    await press('Save');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    await press('Save');

    expect(getSnapshot().records).toMatchObject([NAMES]);
  });
});

describe('validation', () => {
  it('shows the error of each invalid field', async () => {
    await openForm();
    await fillFields({ Year: '1899', Barcode: '5099902988024' });

    await press('Save');

    expect(screen.getAllByRole('alert')).toHaveLength(4);
    expect(screen.getByLabelText('Year')).toHaveProp(
      'accessibilityHint',
      'Enter a year from 1900 to 2028.',
    );
  });

  it('focuses the first invalid field', async () => {
    await openForm();
    await fillFields({ Artist: 'Basalt', Barcode: '1' });

    await press('Save');

    expect(getFocusedLabel()).toBe('Title');
  });

  it('clears an error once the field is corrected', async () => {
    await openForm();
    await press('Save');

    await fillNames();
    await advanceTime();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

it('moves through the text fields in order with the return key', async () => {
  await openForm();
  const labels = ['Artist', 'Title', 'Year', 'Add a genre', 'Label', 'Catalogue no.', 'Barcode'];

  const focusedLabels = [];
  for (const label of labels) {
    await fireEvent(screen.getByLabelText(label), 'submitEditing');
    await advanceTime(0);
    focusedLabels.push(getFocusedLabel());
  }

  expect(focusedLabels).toEqual([...labels.slice(1), 'Notes']);
});

describe('genres', () => {
  const records = [buildRecord({ genres: ['Jazz', 'Música popular'] })];

  it('suggests the genres of the collection that match the text', async () => {
    await openForm(records);

    await fillFields({ 'Add a genre': 'musica' });

    expect(screen.getByRole('checkbox', { name: 'Música popular' })).not.toBeChecked();
    expect(screen.queryByRole('checkbox', { name: 'Jazz' })).not.toBeOnTheScreen();
  });

  it('turns typed text into a chip with the spelling of the collection', async () => {
    await openForm(records);
    await fillFields({ 'Add a genre': 'JAZZ' });

    await fireEvent(screen.getByLabelText('Add a genre'), 'submitEditing');

    expect(screen.getByRole('checkbox', { name: 'Jazz' })).toBeChecked();
    expect(screen.getByLabelText('Add a genre')).toHaveDisplayValue('');
  });
});

describe('leaving', () => {
  it('does not ask when nothing was entered', async () => {
    const { getPathname } = await openForm();

    await press('Back');

    expect(getPathname()).toBe('/');
  });

  it('keeps the text after "Keep editing"', async () => {
    await openForm();
    await fillNames();
    await press('Back');

    await press('Keep editing');

    expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Basalt');
  });

  it('leaves after "Discard" when the navigator itself goes back', async () => {
    const { getPathname } = await openForm();
    await fillNames();
    await act(() => router.back());
    expect(getPathname()).toBe(FORM_PATH);

    await press('Discard');

    expect(getPathname()).toBe('/');
  });
});

describe('the duplicate prompt', () => {
  async function openPrompt(records = [buildRecord(NAMES)]) {
    const app = await openForm(records);
    await fillNames();
    await press('Save');
    return app;
  }

  it('stores a second record after "Keep both"', async () => {
    const { getSnapshot } = await openPrompt();

    await press('Keep both');

    expect(getSnapshot().records).toHaveLength(2);
    expect(getSnapshot().duplicateGroups).toMatchObject([{ status: 'notDuplicate' }]);
  });

  it('stores nothing and keeps the text after "Cancel"', async () => {
    const { getSnapshot } = await openPrompt();

    await press('Cancel');

    expect(getSnapshot().records).toHaveLength(1);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Low Orbit');
  });

  it('announces the position of the next match', async () => {
    const { services } = await openPrompt([buildRecord(NAMES), buildRecord(NAMES)]);

    await press('Next match');

    expect(services.screenReader.announce).toHaveBeenLastCalledWith('Match 2 of 2');
  });

  it('merges with the match on show when there are several', async () => {
    const [first, second] = [buildRecord(NAMES), buildRecord(NAMES)];
    const { getSnapshot } = await openPrompt([first, second]);
    await press('Next match');

    await press('Merge');

    expect([first, second].map(({ id }) => getSnapshot().mergeIndex.has(id))).toEqual([
      false,
      true,
    ]);
  });
});

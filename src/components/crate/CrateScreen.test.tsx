import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { INDEFINITE_EXCLUSION } from '@/domain/exclusion';
import { buildDraw, buildRecord, buildRecords } from '@test/builders';
import { TEST_NOW } from '@test/fakes/clock';
import { advanceTime, press, renderApp } from '@test/renderApp';

const embers = buildRecord({ artist: 'Cinder Choir', title: 'Embers', year: 1969 });
const minuit = buildRecord({ artist: 'Écho Fauve', title: 'Minuit', year: 2008 });
const orbit = buildRecord({ artist: 'The Basalts', title: 'Orbit', year: 2019 });
const records = [embers, minuit, orbit];

function renderCrate(options: Parameters<typeof renderApp>[0] = { records }) {
  return renderApp({ url: '/crate', ...options });
}

function getLabels() {
  return screen
    .queryAllByRole('button', { name: /, / })
    .map((item) => item.props.accessibilityLabel);
}

async function search(query: string) {
  await fireEvent.changeText(screen.getByLabelText('Search your crate'), query);
  await advanceTime(1000);
}

async function chooseSortOptions(...names: string[]) {
  await press('Sort and view');
  for (const name of names) await press(name, 'radio');
  await press('Close');
}

describe('the list', () => {
  it('shows the crate by artist, without wishlist or deleted records', async () => {
    const wished = buildRecord({ kind: 'wishlist' });
    const deleted = buildRecord({ deletedAt: TEST_NOW.toISOString() });

    await renderCrate({ records: [...records, wished, deleted] });

    expect(getLabels()).toEqual([
      'Orbit, The Basalts',
      'Embers, Cinder Choir',
      'Minuit, Écho Fauve',
    ]);
  });

  it('counts the records and those never played', async () => {
    await renderCrate({ records, draws: [buildDraw(embers)] });

    expect(screen.getByText('3 records · 2 never played')).toBeOnTheScreen();
  });

  it('opens a record', async () => {
    const { getPathname } = await renderCrate();

    await press('Embers, Cinder Choir');

    expect(getPathname()).toBe(`/record/${embers.id}`);
  });

  it('shows a change made on the record after going back', async () => {
    await renderCrate();
    await press('Embers, Cinder Choir');
    await press('Favourite', 'switch');

    await press('Back');

    expect(getLabels()).toContain('Embers, Cinder Choir, Favourite');
  });

  it.each(['Add a record', 'Add your first record'])('leads to Add from "%s"', async (name) => {
    const { getPathname } = await renderCrate({});

    await press(name);

    expect(getPathname()).toBe('/add');
  });

  it('mounts only a part of a long list', async () => {
    await renderCrate({ records: buildRecords(1000) });

    expect(getLabels().length).toBeGreaterThan(0);
    expect(getLabels().length).toBeLessThan(60);
  });
});

describe('badges', () => {
  it.each([
    ['Favourite', [buildRecord({ favorite: true })]],
    ['Set aside', [buildRecord({ excludedUntil: INDEFINITE_EXCLUSION })]],
    ['Duplicate', buildRecords(2, { barcode: '075678164125' })],
    ['Needs details', [buildRecord({ artist: '', title: '', barcode: '075678164125' })]],
  ])('shows and reads out "%s"', async (badge, badgedRecords) => {
    await renderCrate({ records: badgedRecords });

    expect(screen.getAllByText(badge)).toHaveLength(badgedRecords.length);
    expect(screen.getAllByLabelText(new RegExp(`, ${badge}$`))).toHaveLength(badgedRecords.length);
  });

  it('has none for an exclusion that has ended', async () => {
    await renderCrate({ records: [{ ...embers, excludedUntil: '2020-01-01T00:00:00.000Z' }] });

    expect(getLabels()).toEqual(['Embers, Cinder Choir']);
  });
});

describe('search', () => {
  it('narrows the list while typing', async () => {
    await renderCrate();

    await search('echo');

    expect(getLabels()).toEqual(['Minuit, Écho Fauve']);
  });

  it('announces the number of matches', async () => {
    const { services } = await renderCrate();

    await search('echo');
    await advanceTime(1000);

    expect(services.screenReader.announce).toHaveBeenLastCalledWith('1 record matches');
  });

  it('offers a way back when nothing matches', async () => {
    await renderCrate();
    await search('zither');

    await press('Show all records');

    expect(getLabels()).toHaveLength(3);
  });
});

describe('sorting', () => {
  it('shows the play counts that it sorts by', async () => {
    await renderCrate({
      records,
      draws: [minuit, orbit, minuit].map((record) => buildDraw(record)),
    });

    await chooseSortOptions('Play count');

    expect(getLabels()).toEqual([
      'Minuit, Écho Fauve, 2 plays',
      'Orbit, The Basalts, 1 play',
      'Embers, Cinder Choir, 0 plays',
    ]);
  });

  it('keeps the order and the view after a restart', async () => {
    const { services, unmount } = await renderCrate();
    await chooseSortOptions('Title', 'Z to A', 'List');
    await act(unmount);

    await renderCrate({ services });

    expect(getLabels()).toEqual([
      'Orbit, The Basalts, 2019',
      'Minuit, Écho Fauve, 2008',
      'Embers, Cinder Choir, 1969',
    ]);
  });
});

describe('the letter index', () => {
  const indexedRecords = [...records, ...buildRecords(20)];

  it('steps through the letters with a screen reader', async () => {
    await renderCrate({ records: indexedRecords });

    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'B' });
  });

  it('is absent from an order that is not by name', async () => {
    await renderCrate({ records: indexedRecords });

    await chooseSortOptions('Year');

    expect(screen.queryByRole('slider')).toBeNull();
  });
});

describe('menus', () => {
  it('dismisses the keyboard, which would cover the sheet', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderCrate();

    await press('Sort and view');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    dismissKeyboard.mockRestore();
  });

  it('offers the actions of a record on a long press', async () => {
    await renderCrate();
    await fireEvent(screen.getByRole('button', { name: /^Embers/ }), 'longPress');

    await press('Delete');

    expect(getLabels()).toEqual(['Orbit, The Basalts', 'Minuit, Écho Fauve']);
  });

  it.each([
    ['Exclusions', '/exclusions'],
    ['Duplicates, 1', '/duplicates'],
    ['Recently deleted', '/deleted'],
  ])('leads to %s', async (name, pathname) => {
    const { getPathname } = await renderCrate({
      records: buildRecords(2, { barcode: '075678164125' }),
    });
    await press('More');

    await press(name);

    expect(getPathname()).toBe(pathname);
  });
});

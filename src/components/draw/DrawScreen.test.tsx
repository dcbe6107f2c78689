import { fireEvent, screen } from '@testing-library/react-native';
import { buildDraw, buildRecord, buildRecords } from '@test/builders';
import { advanceTime, press, renderApp, TABLET_WINDOW } from '@test/renderApp';

import { drawsTable } from '@/database/draws';
import { INDEFINITE_EXCLUSION } from '@/domain/exclusion';

const pick = buildRecord({ title: 'Slow Tide', artist: 'Harbour Lights', year: 1974, speed: 33 });
const PICK_NAME = 'Slow Tide by Harbour Lights';

function renderWithPick(otherCount = 3) {
  return renderApp({ records: [pick, ...buildRecords(otherCount)], draws: [buildDraw(pick)] });
}

describe('the pick', () => {
  it('shows the year, format and speed', async () => {
    await renderWithPick();

    expect(screen.getByText('1974 · LP · 33 rpm')).toBeOnTheScreen();
  });

  it('shows the play number and the time of the play before', async () => {
    const earlierDraw = buildDraw(pick, { drawnAt: '2026-10-10T12:00:00.000Z' });
    await renderApp({ records: [pick], draws: [earlierDraw, buildDraw(pick)] });

    expect(screen.getByText('Play no. 2 · last time 3 months ago')).toBeOnTheScreen();
  });

  it('is announced to screen readers', async () => {
    const { services } = await renderApp({ records: [pick] });

    await press('Draw');

    expect(services.screenReader.announce).toHaveBeenCalledWith(`Your pick: ${PICK_NAME}`);
  });

  it('opens its record when the cover is tapped', async () => {
    const { getPathname } = await renderWithPick();

    await press(PICK_NAME);

    expect(getPathname()).toBe(`/record/${pick.id}`);
  });

  it('can be made a favourite', async () => {
    await renderWithPick();

    await press('Favourite', 'switch');

    expect(screen.getByRole('switch', { name: 'Favourite' })).toBeChecked();
  });

  it('stays on screen when it is set aside', async () => {
    const excluded = { ...pick, excludedUntil: INDEFINITE_EXCLUSION };
    await renderApp({ records: [excluded], draws: [buildDraw(pick)] });

    expect(screen.getByRole('button', { name: PICK_NAME })).toBeOnTheScreen();
  });

  it('gives way to the ready state when it moves to the wishlist', async () => {
    await renderApp({
      records: [{ ...pick, kind: 'wishlist' }, buildRecord()],
      draws: [buildDraw(pick)],
    });

    expect(screen.getByRole('heading', { name: 'Ready to draw' })).toBeOnTheScreen();
  });
});

describe('the odds', () => {
  it('leave out the previous pick', async () => {
    await renderWithPick(3);

    expect(screen.getByText('3 eligible · each has a 1 in 3 chance')).toBeOnTheScreen();
  });

  it('are not stated as equal in weighted mode', async () => {
    await renderWithPick(3);

    await press('Weighted', 'radio');

    expect(screen.getByText('3 eligible · less played comes up more')).toBeOnTheScreen();
  });

  it('say when the pick is the only eligible record', async () => {
    await renderWithPick(0);

    expect(screen.getByText('1 eligible · nothing else to draw')).toBeOnTheScreen();
  });
});

describe('drawing', () => {
  it('stores ten quick taps as ten draws with no repeat', async () => {
    const { connection } = await renderApp({ records: buildRecords(3) });
    const button = screen.getByRole('button', { name: 'Draw' });

    for (let count = 0; count < 10; count += 1) await fireEvent.press(button);
    await advanceTime();

    const draws = await drawsTable.selectRows(connection, 'ORDER BY sequence');
    expect(
      draws.filter((draw, index) => draw.recordId !== draws[index - 1]?.recordId),
    ).toHaveLength(10);
  });

  it('reports a draw that could not be stored', async () => {
    const { connection } = await renderWithPick();
    await connection.execAsync('PRAGMA query_only = ON');

    await press('Draw');

    expect(screen.getByRole('alert', { name: /couldn’t be saved/ })).toBeOnTheScreen();
  });

  it('leads to Exclusions when everything is set aside', async () => {
    const { getPathname } = await renderApp({
      records: buildRecords(2, { excludedUntil: INDEFINITE_EXCLUSION }),
    });

    await press('Open Exclusions');

    expect(getPathname()).toBe('/exclusions');
  });
});

describe('undo', () => {
  it('is disabled with nothing to undo', async () => {
    await renderApp({ records: [pick] });

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('is an accessibility action of the cover', async () => {
    await renderWithPick();

    await fireEvent(screen.getByRole('button', { name: PICK_NAME }), 'accessibilityAction', {
      nativeEvent: { actionName: 'undo' },
    });
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Ready to draw' })).toBeOnTheScreen();
  });
});

it('lists earlier picks beside the cover in a wide window', async () => {
  const latest = buildRecord();
  const draws = [buildDraw(pick), buildDraw(latest)];

  await renderApp({ records: [pick, latest], draws, window: TABLET_WINDOW });

  expect(screen.getByRole('button', { name: /^Slow Tide, Harbour Lights/ })).toBeOnTheScreen();
});

it('leads to the crate instead of asking for a first record when it holds only drafts', async () => {
  const draft = buildRecord({ artist: '', title: '', barcode: '96385074' });
  const { getPathname } = await renderApp({ records: [draft] });
  expect(screen.getByRole('heading', { name: 'Needs details' })).toBeOnTheScreen();

  await press('Go to Crate');

  expect(getPathname()).toBe('/crate');
});

import { buildDraw, buildRecord } from '@test/builders';
import { advanceTime, press, renderApp, TABLET_WINDOW } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

const record = buildRecord({ artist: 'Cinder Choir', title: 'Embers' });
const ENTRY_NAME = /, Embers, Cinder Choir/;

function renderHistory(localTimes: string[]) {
  const draws = localTimes.map((time) =>
    buildDraw(record, { drawnAt: new Date(time).toISOString() }),
  );
  return renderApp({ url: '/history', records: [record], draws });
}

function countEntries() {
  return screen.queryAllByRole('button', { name: ENTRY_NAME }).length;
}

async function chooseDates(from: string, to: string) {
  await press('Dates', 'radio');
  await fireEvent.changeText(screen.getByLabelText('From'), from);
  await fireEvent.changeText(screen.getByLabelText('To'), to);
  await press('Show draws');
}

it('leads to Draw when there are no draws', async () => {
  const { getPathname } = await renderHistory([]);

  await press('Go to Draw');

  expect(getPathname()).toBe('/');
});

it('names the day, mode, device and undone state of an entry', async () => {
  const draw = buildDraw(record, { mode: 'weighted', device: 'watch', undone: true });

  await renderApp({ url: '/history', records: [record], draws: [draw] });

  const name = /^Today, .+, Weighted, Watch, Embers, Cinder Choir, Undone$/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('opens the record of an entry', async () => {
  const { getPathname } = await renderHistory(['2027-01-03T10:00']);

  await press(ENTRY_NAME);

  expect(getPathname()).toBe(`/record/${record.id}`);
});

it('opens the record beside the timeline in a wide window', async () => {
  const rows = { records: [record], draws: [buildDraw(record)] };
  await renderApp({ url: '/history', window: TABLET_WINDOW, ...rows });

  await press(ENTRY_NAME);

  expect(screen.getByRole('heading', { name: 'Embers' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: ENTRY_NAME })).toBeSelected();
});

it('counts today as one of the last 30 days', async () => {
  await renderHistory(['2026-12-11T23:59', '2026-12-12T00:00']);

  await press('30 days', 'radio');

  expect(countEntries()).toBe(1);
  expect(screen.getByText('1 play · 1 of 1 record drawn')).toBeOnTheScreen();
});

it('filters by chosen dates', async () => {
  await renderHistory(['2026-03-01T10:00', '2026-04-01T10:00', '2026-05-01T10:00']);

  await chooseDates('2026-03-02', '2026-05-01');

  expect(countEntries()).toBe(2);
});

it('moves the first day when the last day is set before it', async () => {
  await renderHistory(['2026-03-01T10:00', '2026-04-01T10:00']);

  await chooseDates('2026-04-01', '2026-03-01');

  expect(screen.getByRole('heading', { name: /^Mar 2026/ })).toBeOnTheScreen();
  expect(countEntries()).toBe(1);
});

it('offers all draws when none fall on the chosen dates', async () => {
  await renderHistory(['2026-03-01T10:00']);
  await press('30 days', 'radio');

  await press('Show all draws');

  expect(countEntries()).toBe(1);
});

it('offers a retry when the draws cannot be read', async () => {
  const { connection } = await renderHistory(['2027-01-03T10:00']);
  jest.spyOn(connection, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  await press('30 days', 'radio');

  await press('Try again');

  expect(countEntries()).toBe(1);
});

it('shows a draw that is stored while it is open', async () => {
  const { stores } = await renderHistory(['2027-01-03T10:00']);

  await act(() => stores.draw.getState().draw());
  await advanceTime();

  expect(countEntries()).toBe(2);
});

it('reads nothing while hidden and catches up when shown again', async () => {
  const { stores } = await renderHistory(['2027-01-03T10:00']);
  await press('Draw', 'tab');
  const read = jest.spyOn(stores.collection.database, 'read');

  await press('Draw');
  expect(read).not.toHaveBeenCalled();

  await press('History', 'tab');
  expect(countEntries()).toBe(2);
});

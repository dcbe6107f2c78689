import { fireEvent, screen } from '@testing-library/react-native';

import { buildDraw, buildRecord, buildRecords } from '@test/builders';
import { advanceTime, press, renderApp } from '@test/renderApp';

const NAMES = { artist: 'Basalt', title: 'Low Orbit' };
const older = buildRecord({ ...NAMES, genres: ['Jazz'] });
const newer = buildRecord({ ...NAMES, genres: ['Soul'] });

function renderDuplicates() {
  const draws = [buildDraw(older), buildDraw(newer)];
  return renderApp({ url: '/duplicates', records: [older, newer], draws });
}

it('shows why the records match and what a merge keeps', async () => {
  await renderDuplicates();

  expect(screen.getByRole('heading', { name: 'Same artist, title and year' })).toBeOnTheScreen();
  expect(screen.getByText(/Jazz · Soul/)).toBeOnTheScreen();
  expect(screen.getByText('2 plays')).toBeOnTheScreen();
});

describe.each(['Merge', 'Not duplicate'])('"%s"', (label) => {
  it('closes the group', async () => {
    await renderDuplicates();

    await press(`${label}, Low Orbit by Basalt`);

    expect(screen.getByRole('heading', { name: 'No duplicates' })).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await renderDuplicates();
    await press(`${label}, Low Orbit by Basalt`);

    await press('Undo');

    expect(screen.getByText('1 to review')).toBeOnTheScreen();
  });
});

it('does not merge the next group when a double tap lands on it', async () => {
  const records = [older, newer, ...buildRecords(2, { ...NAMES, title: 'Minuit' })];
  await renderApp({ url: '/duplicates', records });

  for (const title of ['Low Orbit', 'Minuit']) {
    await fireEvent.press(screen.getByRole('button', { name: `Merge, ${title} by Basalt` }));
    await advanceTime(150);
  }

  expect(screen.getByText('1 to review')).toBeOnTheScreen();
});

it('reports a failed write, and merges on the next try', async () => {
  const { connection, getSnapshot } = await renderDuplicates();
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('disk full'));

  await press(/^Merge/);

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  await press(/^Merge/);
  expect(getSnapshot().records).toHaveLength(1);
});

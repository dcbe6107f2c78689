import { deleteRecord } from '@/services/collection/recordActions';
import { getCoverArt } from '@/theme/coverArt';
import { buildDraw, buildRecord } from '@test/builders';
import { DAY_MS, TEST_NOW } from '@test/fakes/clock';
import { startWithWatch } from '@test/watch/startWithWatch';

const record = buildRecord({ speed: 33 });
const draw = buildDraw(record);
const excludedRecord = buildRecord({
  excludedUntil: new Date(TEST_NOW.getTime() + DAY_MS).toISOString(),
});

it.each([
  ['Add your first record', []],
  ['Ready to draw', [record]],
  ['Everything is set aside', [excludedRecord]],
])('shows "%s" without a pick', async (title, records) => {
  const { getPublishedState } = await startWithWatch({ records });

  expect(await getPublishedState()).toMatchObject({ title, record: null, undoableDrawId: null });
});

it('shows "No records match" when the filters match nothing', async () => {
  const { stores, getPublishedState } = await startWithWatch({ records: [record] });

  stores.draw.getState().changeFilters({ speeds: [78] });

  expect(await getPublishedState()).toMatchObject({ title: 'No records match', notice: null });
});

it('keeps a filtered-out pick and says why Next has nothing', async () => {
  const { stores, getPublishedState } = await startWithWatch({ records: [record], draws: [draw] });

  stores.draw.getState().changeFilters({ speeds: [78] });

  expect(await getPublishedState()).toMatchObject({
    title: record.title,
    notice: 'No records match',
  });
});

it('still offers Undo after the pick is deleted', async () => {
  const { stores, getPublishedState } = await startWithWatch({ records: [record], draws: [draw] });

  await deleteRecord(stores.collection, record.id);

  expect(await getPublishedState()).toMatchObject({ record: null, undoableDrawId: draw.id });
});

it('sends the placeholder colours of a record without a cover', async () => {
  const { getPublishedState } = await startWithWatch({ records: [record], draws: [draw] });

  const { ground, figure } = getCoverArt(record.id);
  expect((await getPublishedState()).record).toMatchObject({
    cover: null,
    groundColor: ground,
    figureColor: figure,
  });
});

it('sends the strings and the direction of the chosen language', async () => {
  const { stores, getPublishedState } = await startWithWatch();

  stores.settings.setState({ language: 'he' });

  expect(await getPublishedState()).toMatchObject({
    language: 'he',
    script: 'rightToLeft',
    strings: { next: '\u200fהבא' },
  });
});

it('passes on the haptics setting', async () => {
  const { stores, getPublishedState } = await startWithWatch();

  stores.settings.setState({ isHapticsEnabled: false });

  expect((await getPublishedState()).isHapticsEnabled).toBe(false);
});

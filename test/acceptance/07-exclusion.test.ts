import { getCurrentRecord } from '@/domain/collection';
import { getExclusionEnd } from '@/domain/exclusion';

import { startTestApplication } from '../application';
import { buildRecord, buildRecords } from '../builders';
import { DAY_MS, TEST_NOW } from '../fakes/clock';

const tomorrow = new Date(TEST_NOW.getTime() + DAY_MS);
const excludedRecord = buildRecord({ excludedUntil: getExclusionEnd(tomorrow) });

async function collectPicksAfter(elapsedMs: number) {
  const { stores, services, getSnapshot } = await startTestApplication({
    records: [excludedRecord, ...buildRecords(2)],
  });
  services.clock.advance(elapsedMs);
  const pickedIds = new Set();
  for (let count = 0; count < 50; count += 1) {
    await stores.draw.getState().draw();
    pickedIds.add(getCurrentRecord(getSnapshot())?.id);
  }
  return pickedIds;
}

it('never picks a record that is excluded until tomorrow', async () => {
  expect(await collectPicksAfter(0)).not.toContain(excludedRecord.id);
});

it('picks the record again two days later', async () => {
  expect(await collectPicksAfter(2 * DAY_MS)).toContain(excludedRecord.id);
});

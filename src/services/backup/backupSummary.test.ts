import { buildDraw, buildRecord } from '@test/builders';
import { TEST_NOW } from '@test/fakes/clock';

import type { BackupRows } from './Backup';
import { summarizeBackup } from './backupSummary';

const now = TEST_NOW.toISOString();

function summarizeRows(rows: Partial<BackupRows>) {
  const emptyBackup = { exportedAt: now, records: [], draws: [], duplicateGroups: [], covers: [] };
  return summarizeBackup({ ...emptyBackup, ...rows }, now);
}

it('counts only the plays that History counts', () => {
  const [record, deleted, purged] = [buildRecord(), buildRecord({ deletedAt: now }), buildRecord()];
  const draws = [record, record, deleted, purged].map((drawn) => buildDraw(drawn));
  const undoneDraw = buildDraw(record, { undone: true });

  const summary = summarizeRows({ records: [record, deleted], draws: [...draws, undoneDraw] });

  expect(summary.drawCount).toBe(2);
});

it('leaves out a deleted record that can no longer be restored', () => {
  const records = [now, '2026-01-01T00:00:00.000Z'].map((deletedAt) => buildRecord({ deletedAt }));

  expect(summarizeRows({ records }).deletedCount).toBe(1);
});

import type { VinylRecord } from '@/domain/record';

import { defineSyncedTable } from './syncedTable';

export const recordsTable = defineSyncedTable<VinylRecord>('records', {
  id: 'scalar',
  kind: 'scalar',
  artist: 'scalar',
  title: 'scalar',
  year: 'scalar',
  genres: 'json',
  format: 'scalar',
  speed: 'scalar',
  label: 'scalar',
  catalogNo: 'scalar',
  barcode: 'scalar',
  notes: 'scalar',
  sourceId: 'scalar',
  source: 'scalar',
  coverUrl: 'scalar',
  customCoverHash: 'scalar',
  favorite: 'boolean',
  importedPlayCount: 'scalar',
  importedLastPlayedAt: 'scalar',
  excludedUntil: 'scalar',
  deletedAt: 'scalar',
  createdAt: 'scalar',
  updatedAt: 'scalar',
});

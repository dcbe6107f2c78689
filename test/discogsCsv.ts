import Papa from 'papaparse';

import { createSample } from '../dev/sample/createSample';

export const DISCOGS_HEADER =
  'Catalog#,Artist,Title,Label,Format,Rating,Released,release_id,CollectionFolder,Date Added,Collection Notes';

const FORMATS = ['LP, Album', '2xLP, Album, RE', 'LP, Album, Ltd, Gat', '7", Single', '12", EP'];

/** A Discogs collection export with `recordCount` generated records, one line each. */
export function createDiscogsCsv(recordCount: number, seed?: number): string {
  const { records } = createSample({ recordCount, drawCount: 0, seed }, new Date('2026-06-01'));
  const rows = records
    .slice(0, recordCount)
    .map((record, index) => [
      record.catalogNo ?? 'none',
      record.artist,
      record.title,
      record.label ?? 'Not On Label',
      FORMATS[index % FORMATS.length],
      '',
      record.year ?? 0,
      100_000 + index,
      'Uncategorized',
      record.createdAt.slice(0, 19).replace('T', ' '),
      '',
    ]);
  return `${DISCOGS_HEADER}\r\n${Papa.unparse(rows)}\r\n`;
}

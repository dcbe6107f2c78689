import type { VinylRecord } from '@/domain/record';

export type Row = readonly VinylRecord[];

/** Each row is one list item, so that flexbox mirrors its tiles in a right-to-left layout. */
export function splitIntoRows(records: readonly VinylRecord[], columnCount: number): Row[] {
  const rows: Row[] = [];
  for (let start = 0; start < records.length; start += columnCount) {
    rows.push(records.slice(start, start + columnCount));
  }
  return rows;
}

export function getRowKey(row: Row): string {
  return row[0]?.id ?? '';
}

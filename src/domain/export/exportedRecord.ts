import { getLastPlayedAt, getPlayCount, type PlaySource } from '../collection';
import type { VinylRecord } from '../record';
import type { Timestamp } from '../time';

/** A record as files hold it: the stored fields with the two that are derived from draws. */
export interface ExportedRecord extends VinylRecord {
  playCount: number;
  lastPlayedAt: Timestamp | null;
}

export function createExportedRecord(source: PlaySource, record: VinylRecord): ExportedRecord {
  return {
    ...record,
    playCount: getPlayCount(source, record),
    lastPlayedAt: getLastPlayedAt(source, record),
  };
}

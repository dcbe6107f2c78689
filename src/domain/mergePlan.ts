import { compareMergePriority } from './duplicateGroup';
import { removeRepeatedGenres } from './genres';
import { isDraft, type RecordChanges, type VinylRecord } from './record';
import { MAX_GENRE_COUNT, MAX_NOTES_LENGTH } from './recordSchema';
import { getLaterTimestamp } from './time';

const NOTES_SEPARATOR = '\n\n';

export interface MergePlan {
  /** The record that stays, as it is before the merge. */
  keptRecord: VinylRecord;
  /** Only the fields of `keptRecord` that the merge changes. */
  changes: RecordChanges;
  /** Whether the combined notes or genres were cut to fit the limits of one record. */
  isTruncated: boolean;
}

/** Returns the members of `fields` whose value differs from that in `record`. */
export function getDifferingFields(record: VinylRecord, fields: RecordChanges): RecordChanges {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(record[field as keyof RecordChanges]),
    ),
  );
}

/** Play counts are not part of the plan: they are derived from the stored resolution. */
export function planMerge(unorderedRecords: readonly VinylRecord[]): MergePlan {
  const records = [...unorderedRecords].sort(compareMergePriority);
  const [keptRecord] = records;
  if (!keptRecord) throw new Error('records must not be empty');

  function findValue<Field extends keyof VinylRecord>(field: Field): VinylRecord[Field] | null {
    return records.find((record) => record[field])?.[field] ?? null;
  }

  const { artist, title, format } = records.find((record) => !isDraft(record)) ?? keptRecord;
  const { source, sourceId } = records.find((record) => record.sourceId !== null) ?? keptRecord;
  const genres = removeRepeatedGenres([...new Set(records.flatMap((record) => record.genres))]);
  const distinctNotes = [...new Set(records.map((record) => record.notes).filter(Boolean))];
  const notesCodePoints = [...distinctNotes.join(NOTES_SEPARATOR)];

  return {
    keptRecord,
    changes: getDifferingFields(keptRecord, {
      kind: records.some((record) => record.kind === 'crate') ? 'crate' : 'wishlist',
      artist,
      title,
      format,
      source,
      sourceId,
      year: findValue('year'),
      speed: findValue('speed'),
      label: findValue('label'),
      catalogNo: findValue('catalogNo'),
      barcode: findValue('barcode'),
      coverUrl: findValue('coverUrl'),
      customCoverHash: findValue('customCoverHash'),
      excludedUntil: records.map((record) => record.excludedUntil).reduce(getLaterTimestamp),
      genres: genres.slice(0, MAX_GENRE_COUNT),
      notes: notesCodePoints.slice(0, MAX_NOTES_LENGTH).join('') || null,
      favorite: records.some((record) => record.favorite),
    }),
    isTruncated: genres.length > MAX_GENRE_COUNT || notesCodePoints.length > MAX_NOTES_LENGTH,
  };
}

import { z } from 'zod';

import { createRecord } from '../record';
import { createRecordSchema } from '../recordSchema';
import { IMPORT_FIELDS, type ImportField } from './columns';
import {
  createExcerpt,
  skipRow,
  type DroppedValue,
  type ImportedRecord,
  type RowResult,
} from './importResult';

/** Unchecked values by field. An undefined one takes the field's default. */
export type RecordCandidate = Partial<Record<keyof ImportedRecord, unknown>>;

export type RecordValidator = (
  line: number,
  candidate: RecordCandidate,
  droppedValues: DroppedValue[],
) => RowResult;

const RENAMED_FIELDS: Partial<Record<keyof ImportedRecord, ImportField>> = {
  importedPlayCount: 'playCount',
  importedLastPlayedAt: 'lastPlayedAt',
  sourceId: 'releaseId',
};

function getImportField(key: keyof ImportedRecord): DroppedValue['field'] {
  return RENAMED_FIELDS[key] ?? IMPORT_FIELDS.find((field) => field === key) ?? 'other';
}

function formatValue(value: unknown): string {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

/** A bad artist or title skips the row. Any other bad value is replaced by its default. */
export function createRecordValidator(now: Date): RecordValidator {
  const schema = z.compile(createRecordSchema(now).partial());
  const { id: _id, ...defaults } = createRecord('', {}, now);

  return (line, candidate, droppedValues) => {
    const values: RecordCandidate = { ...defaults, genres: [] };
    for (const key of Object.keys(candidate) as (keyof ImportedRecord)[]) {
      if (candidate[key] !== undefined) values[key] = candidate[key];
    }

    const issues = schema.safeParse(values).error?.issues;
    if (!issues) return { record: values as ImportedRecord, droppedValues };

    const nameIssue = issues.find(({ path }) => path[0] === 'artist' || path[0] === 'title');
    if (nameIssue) {
      const reason = nameIssue.message === 'required' ? 'missingName' : 'invalidName';
      return skipRow(line, reason, [values.artist, values.title].map(formatValue));
    }

    for (const key of new Set(issues.map(({ path }) => path[0] as keyof ImportedRecord))) {
      const text = createExcerpt(formatValue(values[key]));
      droppedValues.push({ line, field: getImportField(key), text });
      values[key] = key === 'id' ? undefined : defaults[key];
    }
    return { record: values as ImportedRecord, droppedValues };
  };
}

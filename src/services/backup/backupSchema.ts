import { z } from 'zod';

import { DRAW_DEVICES, DRAW_MODES } from '@/domain/draw';
import { DUPLICATE_STATUSES } from '@/domain/duplicateGroup';
import { drawFiltersSchema } from '@/domain/filters';
import { createRecordSchema, timestampSchema } from '@/domain/recordSchema';

/**
 * The limits on user input are lifted, because every stored row must restore: a draft has no
 * artist, and the latest valid year depends on the clock of the device that wrote the row.
 */
const storedRecordSchema = createRecordSchema(new Date(0)).extend({
  artist: z.string(),
  title: z.string(),
  year: z.int().nullable(),
  genres: z.array(z.string()),
  label: z.string().nullable(),
  catalogNo: z.string().nullable(),
  barcode: z.string().nullable(),
  notes: z.string().nullable(),
  sourceId: z.string().nullable(),
  coverUrl: z.string().nullable(),
});

const drawSchema = z.object({
  id: z.guid(),
  recordId: z.guid(),
  mode: z.enum(DRAW_MODES),
  filterSnapshot: drawFiltersSchema,
  drawnAt: timestampSchema,
  sequence: z.int(),
  undone: z.boolean(),
  device: z.enum(DRAW_DEVICES),
});

const duplicateGroupSchema = z.object({
  id: z.guid(),
  recordIds: z.array(z.guid()),
  status: z.enum(DUPLICATE_STATUSES),
  resolvedAt: timestampSchema,
});

function createTableSchema<Row extends { id: string }>(row: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(row)
    .refine((rows) => new Set(rows.map(({ id }) => id)).size === rows.length, 'repeated id');
}

export const encodedCoverSchema = z.object({ hash: z.string(), base64: z.string() });

export type EncodedCover = z.infer<typeof encodedCoverSchema>;

export const backupSchema = z.object({
  exportedAt: timestampSchema,
  records: createTableSchema(storedRecordSchema),
  draws: createTableSchema(drawSchema),
  duplicateGroups: createTableSchema(duplicateGroupSchema),
  covers: z.array(encodedCoverSchema).default([]),
});

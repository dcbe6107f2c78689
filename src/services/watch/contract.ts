import { z } from 'zod';

// targets/watch/Messages.swift declares the same messages, and a test compares the two.

/** WatchConnectivity refuses a larger message. */
export const MAX_MESSAGE_BYTES = 65_536;
/** In base64 characters. The rest of a message is left for text. */
export const MAX_COVER_LENGTH = 48_000;

// Swift prints a UUID in upper case, and the sync server returns it in lower case.
const idSchema = z.guid().toLowerCase();
const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

export const watchRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('refresh'), requestId: idSchema }),
  // `requestId` becomes the id of the draw, so a repeated request draws once.
  z.object({ type: z.literal('next'), requestId: idSchema }),
  z.object({ type: z.literal('undo'), requestId: idSchema, drawId: idSchema }),
  z.object({
    type: z.literal('favorite'),
    requestId: idSchema,
    recordId: idSchema,
    favorite: z.boolean(),
  }),
]);

export const watchRecordSchema = z.object({
  id: idSchema,
  favorite: z.boolean(),
  /** A JPEG thumbnail. While it is null the watch paints the two placeholder colours. */
  cover: z.base64().max(MAX_COVER_LENGTH).nullable(),
  groundColor: colorSchema,
  figureColor: colorSchema,
});

export const watchStringsSchema = z.object({
  favorite: z.string(),
  undo: z.string(),
  next: z.string(),
  waiting: z.string(),
  unreachable: z.string(),
  nothingToUndo: z.string(),
});

export const watchStateSchema = z.object({
  /** Increases with each state, because a reply and a published state can overtake each other. */
  revision: z.int(),
  title: z.string(),
  subtitle: z.string(),
  /** Why Next has nothing to draw, when `title` does not already say so. */
  notice: z.string().nullable(),
  record: watchRecordSchema.nullable(),
  undoableDrawId: idSchema.nullable(),
  strings: watchStringsSchema,
  language: z.string(),
  script: z.enum(['latin', 'rightToLeft', 'other']),
  isHapticsEnabled: z.boolean(),
});

export const watchReplySchema = z.object({
  haptic: z.enum(['success', 'click', 'retry', 'failure']).nullable(),
  /** Why the request had no effect, when `state` does not show it. */
  error: z.string().nullable(),
  state: watchStateSchema,
});

export type WatchRequest = z.infer<typeof watchRequestSchema>;
export type WatchRecord = z.infer<typeof watchRecordSchema>;
export type WatchStrings = z.infer<typeof watchStringsSchema>;
export type WatchState = z.infer<typeof watchStateSchema>;
export type WatchReply = z.infer<typeof watchReplySchema>;

/** A message travels as JSON text, because a property list cannot hold null. */
export const envelopeSchema = z.object({ json: z.string() });

export type Envelope = z.infer<typeof envelopeSchema>;

export function encodeMessage(message: WatchState | WatchReply): Envelope {
  return { json: JSON.stringify(message) };
}

/** Throws when `envelope` does not hold a valid request. */
export function decodeRequest(envelope: unknown): WatchRequest {
  return watchRequestSchema.parse(JSON.parse(envelopeSchema.parse(envelope).json));
}

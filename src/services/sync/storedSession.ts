import { z } from 'zod';

import type { KeyValueStorage } from '../Services';

const SESSION_KEY = 'session';

const sessionSchema = z.object({
  email: z.string(),
  userId: z.string(),
  /** Null after a 401, until the user signs in again or signs out. */
  token: z.string().nullable(),
});

export type StoredSession = z.infer<typeof sessionSchema>;

/**
 * Resolves to the session of `ownerUserId`, or null. The iOS keychain outlives the app, so a new
 * install can find a session that its empty database never belonged to.
 */
export async function readSession(
  storage: KeyValueStorage,
  ownerUserId: string | null,
): Promise<StoredSession | null> {
  const json = await storage.getItem(SESSION_KEY);
  if (json === null) return null;
  const session = sessionSchema.parse(JSON.parse(json));
  if (session.userId === ownerUserId) return session;
  await storage.removeItem(SESSION_KEY);
  return null;
}

export function writeSession(
  storage: KeyValueStorage,
  session: StoredSession | null,
): Promise<void> {
  return session
    ? storage.setItem(SESSION_KEY, JSON.stringify(session))
    : storage.removeItem(SESSION_KEY);
}

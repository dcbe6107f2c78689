import type { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/Services';

/**
 * Loads a store that saves itself under `key` on each `setState`. Give each field of `schema` a
 * `.catch(default)`: it supplies the first value and replaces a stored one that is not valid.
 */
export async function loadPreferenceStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name: key,
      storage: createJSONStorage(() => storage),
      merge: (storedState) => schema.parse(storedState ?? {}),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { CollectionSnapshot } from '@/domain/collection';
import type { Timestamp } from '@/domain/time';
import type { Formats } from '@/i18n/formats';
import type { Services } from '@/services/Services';

import type { FeedbackState } from './feedbackStore';
import type { Stores } from './loadStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside ApplicationProvider');
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}

/** `selector` must return a primitive or a part of the snapshot, not a new object. */
export function useCollection<Value>(selector: (snapshot: CollectionSnapshot) => Value): Value {
  return useStore(useStores().collection.store, selector);
}

export function useNow(): Timestamp {
  return useStore(useStores().time, (state) => state.now);
}

export function useFormats(): Formats {
  return useStore(useStores().locale, (state) => state.formats);
}

/** Returns the actions only, so showing a toast does not render the caller again. */
export function useFeedback(): Omit<FeedbackState, 'toast'> {
  return useStores().feedback.getInitialState();
}

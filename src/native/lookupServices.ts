import type { LookupServices } from '@/services/lookup/LookupServices';

export function createNativeLookupServices(): LookupServices {
  return {};
}

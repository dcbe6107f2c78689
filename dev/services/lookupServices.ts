import type { LookupServices } from '@/services/lookup/LookupServices';

export function createDevLookupServices(): LookupServices {
  return {};
}

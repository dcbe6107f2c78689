import type { LookupServices } from '@/services/lookup/LookupServices';

export function createTestLookupServices(): LookupServices {
  return {};
}

import type { FileServices } from '@/services/files/FileServices';

export function createTestFileServices(): FileServices {
  return {};
}

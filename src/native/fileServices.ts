import type { FileServices } from '@/services/files/FileServices';

export function createNativeFileServices(): FileServices {
  return {};
}

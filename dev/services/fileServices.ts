import type { FileServices } from '@/services/files/FileServices';

export function createDevFileServices(): FileServices {
  return {};
}

import { createNativeFileServices } from '@/native/fileServices';
import type { FileServices } from '@/services/files/FileServices';

import { createBrowserFileServices } from '../browser/fileServices';
import { IS_BROWSER } from '../scenario';

export function createDevFileServices(): FileServices {
  return IS_BROWSER ? createBrowserFileServices() : createNativeFileServices();
}

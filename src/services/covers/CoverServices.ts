import type { CoverStorage } from './CoverLibrary';

export interface CoverServices {
  coverStorage: CoverStorage;
}

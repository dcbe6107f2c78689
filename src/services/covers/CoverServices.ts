import type { CoverCrop } from '@/domain/coverCrop';

import type { CoverStorage } from './CoverLibrary';

export type ImageSource = 'camera' | 'library';

export type PickedImage =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

/** The pixels of an upright image, without the metadata of its file. */
export interface DecodedImage {
  width: number;
  height: number;
  encodeJpeg(crop: CoverCrop): Promise<Uint8Array<ArrayBuffer>>;
  release(): void;
}

export interface CoverServices {
  coverStorage: CoverStorage;
  /** Opens the system's camera or photo picker. Only the camera needs a permission. */
  pickImage(source: ImageSource): Promise<PickedImage>;
  /** Rejects when `uri` is not an image. */
  decodeImage(uri: string): Promise<DecodedImage>;
}

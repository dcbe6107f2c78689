export const MAX_COVER_SIZE = 1200;

/** All values are in pixels. */
export interface CoverCrop {
  originX: number;
  originY: number;
  /** The side of the square in the source image. */
  cropSize: number;
  outputSize: number;
}

/** The largest centred square of an image, scaled down to the limit and never up. */
export function getCoverCrop(width: number, height: number): CoverCrop {
  const cropSize = Math.min(width, height);
  return {
    originX: Math.floor((width - cropSize) / 2),
    originY: Math.floor((height - cropSize) / 2),
    cropSize,
    outputSize: Math.min(cropSize, MAX_COVER_SIZE),
  };
}

import type { FakeAccount } from './FakeAccount';
import { createErrorResponse, type FakeResponse } from './fakeHttp';

const MAX_COVER_BYTES = 5 * 1024 * 1024;
const IMAGE_SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP)/;

export function createFileResponse(bytes: Uint8Array | null | undefined): FakeResponse {
  return bytes ? { status: 200, body: bytes } : createErrorResponse(404, 'notFound');
}

export function storeCover(
  account: FakeAccount,
  upload: { hash: string; actualHash: string; bytes: Uint8Array<ArrayBuffer> },
  maxCoverCount: number,
): FakeResponse {
  const { hash, actualHash, bytes } = upload;
  if (bytes.length > MAX_COVER_BYTES) return createErrorResponse(413, 'payloadTooLarge');
  if (!IMAGE_SIGNATURE_PATTERN.test(String.fromCharCode(...bytes.subarray(0, 12)))) {
    return createErrorResponse(415, 'unsupportedImage');
  }
  if (actualHash !== hash) return createErrorResponse(400, 'hashMismatch');
  if (!account.covers.has(hash) && account.covers.size >= maxCoverCount) {
    return createErrorResponse(413, 'quotaExceeded');
  }
  account.covers.set(hash, bytes);
  return { status: 204 };
}

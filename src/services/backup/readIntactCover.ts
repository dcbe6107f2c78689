import type { BackupContext } from './Backup';

/** Resolves to null when the device has no file for `hash`, or its bytes have another hash. */
export async function readIntactCover(
  { covers, services }: BackupContext,
  hash: string,
): Promise<Uint8Array<ArrayBuffer> | null> {
  if (!covers.store.getState().hashes.has(hash)) return null;
  const bytes = await covers.readCover(hash);
  return (await services.hashBytes(bytes)) === hash ? bytes : null;
}

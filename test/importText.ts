import type { Collection } from '@/services/collection/Collection';
import { importRecords } from '@/services/files/importRecords';
import { createImportPreview, readImportFile } from '@/services/files/readImportFile';

import { createPickedFile } from './fakes/files';

export async function previewText(collection: Collection, text: string, fileName = 'records.csv') {
  const source = await readImportFile(createPickedFile(fileName, text), collection.clock());
  return createImportPreview(source, collection.store.getState(), collection.clock());
}

/** Takes the Import screen's steps with the detected options, and returns the added records. */
export async function importText(collection: Collection, text: string, fileName?: string) {
  return importRecords(collection, (await previewText(collection, text, fileName)).records);
}

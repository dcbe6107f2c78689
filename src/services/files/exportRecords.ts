import { createExportChunks, type ExportFormat } from '@/domain/export/exportFile';
import { createFileName } from '@/domain/export/fileName';
import type { RecordKind } from '@/domain/record';

import type { Collection } from '../collection/Collection';
import type { OutgoingFile } from './FileServices';

const MIME_TYPES: Record<ExportFormat, string> = { csv: 'text/csv', json: 'application/json' };

export function createExportFile(
  collection: Collection,
  kind: RecordKind,
  format: ExportFormat,
): OutgoingFile {
  return {
    name: createFileName(kind, format, collection.clock()),
    mimeType: MIME_TYPES[format],
    chunks: createExportChunks(collection.store.getState(), kind, format),
  };
}

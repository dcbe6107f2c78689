import { getDocumentAsync } from 'expo-document-picker';

import type { FileChunk, FileServices } from '@/services/files/FileServices';

/** A download stands in for the share sheet. */
export function createBrowserFileServices(): FileServices {
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        size: file.size,
        readBytes: async (offset = 0, length = file.size) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      };
    },
    async shareFile({ name, mimeType, chunks }) {
      const parts: FileChunk[] = [];
      for await (const chunk of chunks) parts.push(chunk);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      link.download = name;
      link.click();
    },
  };
}

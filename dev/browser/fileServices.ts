import { getDocumentAsync } from 'expo-document-picker';

import { hashBytes } from '@/native/hashBytes';
import type {
  FileChunk,
  FileServices,
  OutgoingFile,
  PickedFile,
  PrivateFiles,
} from '@/services/files/FileServices';

const CACHE_NAME = 'privateFiles';

function createBlobReader(blob: Blob, name: string): PickedFile {
  return {
    name,
    size: blob.size,
    readBytes: async (offset = 0, length = blob.size) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

async function createBlob(chunks: OutgoingFile['chunks'], type?: string): Promise<Blob> {
  const parts: FileChunk[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  return new Blob(parts, { type });
}

/** The Cache API survives a reload, as files survive a restart. */
const privateFiles: PrivateFiles = {
  async listFiles() {
    const cache = await caches.open(CACHE_NAME);
    const files: PickedFile[] = [];
    for (const request of await cache.keys()) {
      const name = decodeURIComponent(new URL(request.url).pathname.slice(1));
      const blob = await (await cache.match(request))?.blob();
      if (blob) files.push(createBlobReader(blob, name));
    }
    return files;
  },
  async writeFile(name, chunks) {
    const response = new Response(await createBlob(chunks));
    await (await caches.open(CACHE_NAME)).put(`/${encodeURIComponent(name)}`, response);
  },
  async deleteFile(name) {
    await (await caches.open(CACHE_NAME)).delete(`/${encodeURIComponent(name)}`);
  },
};

/** A download stands in for the share sheet. */
export function createBrowserFileServices(): FileServices {
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file ? createBlobReader(file, file.name) : null;
    },
    async shareFile({ name, mimeType, chunks }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await createBlob(chunks, mimeType));
      link.download = name;
      link.click();
    },
    privateFiles,
    hashBytes,
  };
}

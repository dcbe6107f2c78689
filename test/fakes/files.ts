import type {
  FileChunk,
  OutgoingFile,
  PickedFile,
  PrivateFiles,
} from '@/services/files/FileServices';

function encodeChunk(chunk: FileChunk) {
  return typeof chunk === 'string' ? Buffer.from(chunk) : chunk;
}

export function createPickedFile(name: string, content: FileChunk): PickedFile {
  const bytes = new Uint8Array(encodeChunk(content));
  return {
    name,
    size: bytes.length,
    readBytes: async (offset = 0, length = bytes.length) => bytes.slice(offset, offset + length),
  };
}

/** Writes `file` to memory, as sharing writes it to disk. */
export async function writeOutgoingFile({ name, mimeType, chunks }: OutgoingFile) {
  const parts: Uint8Array[] = [];
  for await (const chunk of chunks) parts.push(encodeChunk(chunk));
  const buffer = Buffer.concat(parts);
  return { name, mimeType, bytes: new Uint8Array(buffer), text: buffer.toString() };
}

export function createFakePrivateFiles(): PrivateFiles {
  const files = new Map<string, PickedFile>();
  return {
    listFiles: async () => [...files.values()],
    async writeFile(name, chunks) {
      const { bytes } = await writeOutgoingFile({ name, mimeType: '', chunks });
      files.set(name, createPickedFile(name, bytes));
    },
    deleteFile: async (name) => void files.delete(name),
  };
}

/** A file that the user chose. Nothing of it is in memory until `readBytes` is called. */
export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  /** Reads the whole file, or up to `length` bytes from `offset`. */
  readBytes(offset?: number, length?: number): Promise<Uint8Array<ArrayBuffer>>;
}

/** Text is written as UTF-8. */
export type FileChunk = string | Uint8Array<ArrayBuffer>;

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written one at a time, so a large file is never whole in memory. */
  chunks: Iterable<FileChunk> | AsyncIterable<FileChunk>;
}

/** Files that only the app can read. They survive a restart. */
export interface PrivateFiles {
  listFiles(): Promise<PickedFile[]>;
  /** The file appears, or replaces one of that name, only once all of `chunks` are written. */
  writeFile(name: string, chunks: OutgoingFile['chunks']): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

export interface FileServices {
  /** Resolves to null when the user cancels. The file is readable until another is picked. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves when the share sheet closes. The system does not say whether the user cancelled. */
  shareFile(file: OutgoingFile): Promise<void>;
  privateFiles: PrivateFiles;
  /** Resolves to the SHA-256 of `bytes` in lower-case hexadecimal. */
  hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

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

export interface FileServices {
  /** Resolves to null when the user cancels. The file is readable until another is picked. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves when the share sheet closes. The system does not say whether the user cancelled. */
  shareFile(file: OutgoingFile): Promise<void>;
}

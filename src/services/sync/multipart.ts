/*
 * React Native's FormData takes only strings and file URIs, so these forms are encoded here. Its
 * XMLHttpRequest sends an ArrayBuffer or a Blob, and its Blob takes only strings and other Blobs.
 */

export interface FileForm {
  data: ArrayBuffer | Blob;
  headers: { 'Content-Type': string };
  /** axios does not recognise React Native's Blob, and would send it as JSON. */
  transformRequest: [];
}

/** JSON escapes every carriage return, so it cannot contain the CRLF that precedes a boundary. */
const JSON_BOUNDARY = 'sleevepick-backup';

function createFraming(boundary: string): { type: string; prefix: string; suffix: string } {
  return {
    type: `multipart/form-data; boundary=${boundary}`,
    prefix: `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n`,
    suffix: `\r\n--${boundary}--\r\n`,
  };
}

/** `hash` is the boundary, because `bytes` cannot contain their own hash. */
export function createBinaryForm(bytes: Uint8Array, hash: string): FileForm {
  const { type, prefix, suffix } = createFraming(hash);
  const encoder = new TextEncoder();
  const body = new Uint8Array(prefix.length + bytes.length + suffix.length);
  body.set(encoder.encode(prefix));
  body.set(bytes, prefix.length);
  body.set(encoder.encode(suffix), prefix.length + bytes.length);
  return { data: body.buffer, headers: { 'Content-Type': type }, transformRequest: [] };
}

/** Each chunk becomes a Blob at once, which keeps the file out of the JavaScript heap. */
export async function createJsonForm(chunks: AsyncIterable<Uint8Array>): Promise<FileForm> {
  const { type, prefix, suffix } = createFraming(JSON_BOUNDARY);
  const blobs: Blob[] = [];
  const decoder = new TextDecoder();
  for await (const chunk of chunks) blobs.push(new Blob([decoder.decode(chunk, { stream: true })]));
  return {
    data: new Blob([prefix, ...blobs, suffix], { type }),
    headers: { 'Content-Type': type },
    transformRequest: [],
  };
}

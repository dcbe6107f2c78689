import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ErrorCode } from '@/services/sync/apiTypes';

export interface FakeRequest {
  /** For example `POST /sync`. */
  route: string;
  token: string | null;
  since: string | undefined;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export function createErrorResponse(status: number, code: ErrorCode): FakeResponse {
  return { status, body: { code, message: code } };
}

/** Returns the content of the only part of a multipart form. */
export async function readFormFile(body: unknown): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(
    body instanceof Blob ? await new Response(body).arrayBuffer() : (body as ArrayBuffer),
  );
  const head = String.fromCharCode(...bytes.subarray(0, 512));
  const closingLength = `\r\n${head.slice(0, head.indexOf('\r\n'))}--\r\n`.length;
  return bytes.slice(head.indexOf('\r\n\r\n') + 4, -closingLength);
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const data: unknown = config.data;
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    token: String(config.headers.Authorization ?? '').replace('Bearer ', '') || null,
    since: (config.params as { since?: string | null } | undefined)?.since ?? undefined,
    body: typeof data === 'string' ? JSON.parse(data) : data,
  };
}

function encodeBody(body: unknown, { responseType }: InternalAxiosRequestConfig): unknown {
  if (body instanceof Uint8Array) return body.slice().buffer;
  const json = JSON.stringify(body) ?? '';
  return responseType === 'arraybuffer' ? new TextEncoder().encode(json).buffer : json;
}

/** Answers axios from `handleRequest`. A response of null is a dropped connection. */
export function createFakeAdapter(
  handleRequest: (request: FakeRequest) => Promise<FakeResponse | null>,
): AxiosAdapter {
  return (config) =>
    new Promise((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      handleRequest(parseRequest(config)).then((result) => {
        if (!result) return reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
        const { status, headers = {}, body } = result;
        const response = {
          status,
          statusText: '',
          headers,
          config,
          data: encodeBody(body, config),
        };
        if (status < 300) resolve(response);
        else reject(new AxiosError(`status ${status}`, undefined, config, undefined, response));
      }, reject);
    });
}

import type { AxiosRequestConfig } from 'axios';

import type { Timestamp } from '@/domain/time';

import { ApiError, hasErrorCode } from './ApiError';
import type { ApiSchemas, PullPage, PushRequest, PushResponse, VerifyResponse } from './apiTypes';
import { createBinaryForm, createJsonForm } from './multipart';
import { sendRequest, type Transport } from './sendRequest';

export interface Credentials {
  getToken(): string;
  renewToken(token: string): void;
}

/** The routes that need a session. Each rejects with an `ApiError`. */
export interface SyncApi {
  pullPage(since: Timestamp | null): Promise<PullPage>;
  pushRows(rows: PushRequest): Promise<PushResponse>;
  uploadCover(hash: string, bytes: Uint8Array): Promise<void>;
  downloadCover(hash: string): Promise<Uint8Array<ArrayBuffer>>;
  uploadBackup(chunks: AsyncIterable<Uint8Array>): Promise<void>;
  downloadBackup(): Promise<Uint8Array<ArrayBuffer>>;
  deleteSession(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** A proxy or a wrong address can answer 200 with a web page, which must not count as success. */
function assertMember<Body>(body: Body, member: keyof Body & string): Body {
  if (body?.[member] === undefined) {
    throw new ApiError('unexpectedResponse', `response body lacks the member ${member}`);
  }
  return body;
}

export async function requestCode(
  transport: Transport,
  data: ApiSchemas['CodeRequest'],
): Promise<void> {
  await sendRequest(transport, { method: 'POST', url: '/auth/code', data });
}

export async function verifyCode(
  transport: Transport,
  data: ApiSchemas['VerifyRequest'],
): Promise<VerifyResponse> {
  const config = { method: 'POST', url: '/auth/verify', data };
  return assertMember((await sendRequest<VerifyResponse>(transport, config)).data, 'token');
}

export function createSyncApi(
  transport: Transport,
  credentials: Credentials,
  signal?: AbortSignal,
): SyncApi {
  async function callRoute<Body = void>(
    method: string,
    url: string,
    config: Omit<AxiosRequestConfig, 'signal'> = {},
  ): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${credentials.getToken()}` };
    const response = await sendRequest<Body>(
      transport,
      { ...config, method, url, headers },
      signal,
    );
    const renewedToken: unknown = response.headers['x-session-token'];
    if (typeof renewedToken === 'string') credentials.renewToken(renewedToken);
    return response.data;
  }

  async function downloadFile(url: string): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(
      await callRoute<ArrayBuffer>('GET', url, { responseType: 'arraybuffer' }),
    );
  }

  return {
    pullPage: async (since) =>
      assertMember(
        await callRoute<PullPage>('GET', '/sync', { params: { since } }),
        'lastPulledAt',
      ),
    pushRows: async (data) =>
      assertMember(await callRoute<PushResponse>('POST', '/sync', { data }), 'superseded'),
    uploadCover: (hash, bytes) =>
      callRoute('PUT', `/covers/${hash}`, createBinaryForm(bytes, hash)),
    downloadCover: (hash) => downloadFile(`/covers/${hash}`),
    uploadBackup: async (chunks) => callRoute('PUT', '/backup', await createJsonForm(chunks)),
    downloadBackup: () =>
      downloadFile('/backup').catch((error: unknown) => {
        throw hasErrorCode(error, 'notFound') ? new ApiError('noBackup', error.message) : error;
      }),
    deleteSession: () => callRoute('DELETE', '/auth/session'),
    deleteAccount: () => callRoute('DELETE', '/account'),
  };
}

import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { NetworkState } from '../Services';
import { ApiError } from './ApiError';
import type { ApiSchemas } from './apiTypes';
import type { SyncServer } from './SyncServices';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface Transport {
  server: SyncServer;
  network: NetworkState;
}

function parseErrorBody(data: unknown): Partial<ApiSchemas['ErrorBody']> | null {
  if (typeof data === 'object' && data !== null && 'code' in data) {
    return data as ApiSchemas['ErrorBody'];
  }
  try {
    // A failed download has its JSON body as bytes.
    return JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) as ApiSchemas['ErrorBody'];
  } catch {
    return null;
  }
}

function createResponseError({ status, data, headers, config }: AxiosResponse): ApiError {
  const code = status === 401 ? 'unauthorized' : parseErrorBody(data)?.code;
  return new ApiError(
    code ?? 'unexpectedResponse',
    `${config.method} ${config.url} answered with status ${status}`,
    (Number(headers['retry-after']) || 0) * 1000,
  );
}

/**
 * Rejects with an `ApiError`. The timeout restarts whenever bytes move, so a large page or backup
 * can finish on a slow connection.
 */
export async function sendRequest<Body>(
  { server, network }: Transport,
  config: Omit<AxiosRequestConfig, 'signal'>,
  signal?: AbortSignal,
): Promise<AxiosResponse<Body>> {
  const route = `${config.method} ${config.url}`;
  if (!(await network.isOnline())) throw new ApiError('offline', `${route} has no network`);

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    if (!controller.signal.aborted) timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  }

  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  restartTimer();
  try {
    return await axios.request<Body>({
      ...config,
      baseURL: server.url,
      adapter: server.adapter,
      signal: controller.signal,
      onUploadProgress: restartTimer,
      onDownloadProgress: restartTimer,
    });
  } catch (error) {
    if (isAxiosError(error) && error.response) throw createResponseError(error.response);
    // The axios error is dropped, because it holds the request with its token.
    const isTimeout = controller.signal.aborted && !signal?.aborted;
    throw new ApiError(isTimeout ? 'timeout' : 'unreachable', `${route} got no response`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
    // axios throttles progress events, so one can arrive after the response.
    abortRequest();
  }
}

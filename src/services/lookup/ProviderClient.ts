import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { LookupError } from './LookupSource';
import { SOURCE_TIMEOUT_MS, waitForDelay } from './timeout';

const RETRIED_STATUSES = [429, 502, 503, 504];

/** Who is calling, for the User-Agent that every provider requires. */
export interface ClientIdentity {
  /** For example `Sleevepick/1.0.0`. */
  product: string;
  /** A URL, an email address or the application id. */
  contact: string;
}

export interface ProviderSettings {
  baseUrl: string;
  /** The least time from the start of one request to the start of the next. */
  requestIntervalMs: number;
  /** The pause before the first retry. It doubles for each further one. */
  retryDelayMs: number;
  /** The pause after a 429 that has no Retry-After header. */
  rateLimitDelayMs: number;
}

type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'headers'> & { signal: AbortSignal };

/** All requests to one provider share its rate limit. They retry until `signal` aborts. */
export interface ProviderClient {
  /** Resolves to null for a 404. */
  getJson<Body>(
    path: string,
    schema: z.ZodType<Body>,
    options: RequestOptions,
  ): Promise<Body | null>;
  hasResource(path: string, signal: AbortSignal): Promise<boolean>;
}

export function formatUserAgent({ product, contact }: ClientIdentity): string {
  return `${product} ( ${contact} )`;
}

export function createProviderClient(
  settings: ProviderSettings,
  identity: ClientIdentity,
): ProviderClient {
  const http = axios.create({
    baseURL: settings.baseUrl,
    headers: { 'User-Agent': formatUserAgent(identity) },
    validateStatus: null,
  });
  let nextRequestTimeMs = 0;

  function postponeRequests(delayMs: number): void {
    nextRequestTimeMs = Math.max(nextRequestTimeMs, performance.now() + delayMs);
  }

  async function waitForRateLimit(signal: AbortSignal): Promise<void> {
    while (performance.now() < nextRequestTimeMs) {
      const delayMs = Math.ceil(nextRequestTimeMs - performance.now());
      if (delayMs >= SOURCE_TIMEOUT_MS) {
        throw new LookupError('unavailable', `${settings.baseUrl} is paused for ${delayMs} ms`);
      }
      await waitForDelay(delayMs, signal);
    }
    postponeRequests(settings.requestIntervalMs);
  }

  function getRetryDelay({ status, headers }: AxiosResponse, retryCount: number): number {
    const defaultDelayMs = status === 429 ? settings.rateLimitDelayMs : 0;
    const retryAfterMs = Number.parseInt(String(headers['retry-after']), 10) * 1000;
    return Math.max(
      Number.isNaN(retryAfterMs) ? defaultDelayMs : retryAfterMs,
      settings.retryDelayMs * 2 ** retryCount,
    );
  }

  async function sendRequest(
    method: 'GET' | 'HEAD',
    path: string,
    options: RequestOptions,
  ): Promise<AxiosResponse<unknown> | null> {
    for (let retryCount = 0; ; retryCount += 1) {
      await waitForRateLimit(options.signal);
      const response = await http.request<unknown>({ ...options, method, url: path }).catch(() => {
        throw new LookupError('unavailable', `${method} ${path} got no response`);
      });
      if (response.status === 200) return response;
      if (response.status === 404) return null;
      if (!RETRIED_STATUSES.includes(response.status)) {
        const reason = response.status === 401 ? 'unauthorized' : 'unavailable';
        throw new LookupError(reason, `${method} ${path} returned status ${response.status}`);
      }
      postponeRequests(getRetryDelay(response, retryCount));
    }
  }

  return {
    async getJson(path, schema, options) {
      const response = await sendRequest('GET', path, options);
      if (!response) return null;
      const body = schema.safeParse(response.data);
      if (body.success) return body.data;
      throw new LookupError('unavailable', `GET ${path} returned a body of an unexpected shape`);
    },
    hasResource: async (path, signal) => (await sendRequest('HEAD', path, { signal })) !== null,
  };
}

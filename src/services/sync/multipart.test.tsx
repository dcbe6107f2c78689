import type { InternalAxiosRequestConfig } from 'axios';
import ReactNativeBlob from 'react-native/Libraries/Blob/Blob';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';

import { createFakeNetwork } from '@test/fakes/network';

import { createSyncServer } from './serverAddress';
import { createSyncApi, type SyncApi } from './syncApi';

const HASH = 'a'.repeat(64);

/** Returns the request as React Native's XMLHttpRequest would pass it to the device. */
async function captureNativeRequest(upload: (api: SyncApi) => Promise<void>) {
  const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => ({
    status: 204,
    statusText: '',
    headers: {},
    data: '',
    config,
  }));
  const server = { ...createSyncServer('https://sync.invalid'), adapter };
  const credentials = { getToken: () => 'token', renewToken() {} };
  await upload(createSyncApi({ server, network: createFakeNetwork() }, credentials));
  const { data, headers } = adapter.mock.calls[0]![0];
  return { body: convertRequestBody(data), contentType: headers['Content-Type'] };
}

it('sends a cover through React Native as bytes', async () => {
  const bytes = Uint8Array.of(0xff, 0xd8, 0x00);
  const { body, contentType } = await captureNativeRequest((api) => api.uploadCover(HASH, bytes));
  expect(contentType).toBe(`multipart/form-data; boundary=${HASH}`);
  expect(Buffer.from(body.base64, 'base64').toString('latin1')).toContain(
    `\r\n\r\n\xff\xd8\0\r\n--${HASH}--`,
  );
});

it('sends a backup through React Native as a Blob', async () => {
  const nodeBlob = globalThis.Blob;
  globalThis.Blob = ReactNativeBlob;
  async function* createChunks() {
    yield Buffer.from('{}');
  }
  const { body, contentType } = await captureNativeRequest((api) =>
    api.uploadBackup(createChunks()),
  ).finally(() => (globalThis.Blob = nodeBlob));
  expect(body.blob.type).toBe(contentType);
});

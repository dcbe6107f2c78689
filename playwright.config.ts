import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { PHONE } from './e2e/devices';

const PREVIEW_PORT = 8099;

/** The address of a running `npm run dev`. Without it, the dev entry is exported and served. */
const previewUrl = process.env.PREVIEW_URL;

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: previewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 1.5 } },
    // The same screens and states again; see `captureScreen`.
    ...['languages', 'right-to-left', 'axe'].map((name) => ({ name, testDir: 'e2e/screenshots' })),
    { name: 'benchmarks', testDir: 'benchmarks/screens', timeout: 900_000, workers: 1 },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export:preview && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});

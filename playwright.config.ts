import { existsSync } from 'node:fs';
import path from 'node:path';
import { env } from 'node:process';

import { defineConfig } from '@playwright/test';

const { CHROMIUM_PATH, CI, E2E_PORT = '8082', PATH = '' }: Record<string, string | undefined> = env;
const CHROMIUM_EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** The first page load waits for Metro to bundle the app, which takes minutes on a busy machine with a cold cache. */
const BUNDLING_TIMEOUT_MS = 300_000;
const STEP_TIMEOUT_MS = 20_000;
const BASE_URL = `http://localhost:${E2E_PORT}`;

function findChromium(): string {
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : CHROMIUM_EXECUTABLE_NAMES.flatMap((name) =>
        PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(CI),
  reporter: 'list',
  workers: 1,
  timeout: BUNDLING_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 360, height: 800 },
    hasTouch: true,
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  webServer: {
    command: `npm start -w dev -- --port ${E2E_PORT}`,
    url: BASE_URL,
    // Without a server address, the dev entry point uses the fake place lookup.
    env: { DATABASE_URL: '', EXPO_PUBLIC_PLACE_API_URL: '' },
    reuseExistingServer: !CI,
    timeout: BUNDLING_TIMEOUT_MS,
  },
});

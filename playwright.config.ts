import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import which from 'which';
import { API_PORT, API_URL, APP_PORT, APP_URL, HOST, INBOX_PORT } from './e2e/support/addresses';

const MAX_WORKER_COUNT = 4;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
/** Playwright empties this directory before it starts the servers. */
const OUTPUT_DIRECTORY = path.join(__dirname, 'test-results');

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of ${CHROMIUM_COMMANDS.join(', ')}`);
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/scenes/scene-data.ts',
  outputDir: OUTPUT_DIRECTORY,
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: [
    {
      name: 'API',
      command: 'npx tsx dev/main.ts',
      cwd: 'server',
      url: `${API_URL}/health`,
      env: {
        HOST,
        PORT: String(API_PORT),
        INBOX_PORT: String(INBOX_PORT),
        PREVIEW_PORT: String(APP_PORT),
        DATA_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'server-data'),
        // All test users share one IP address.
        RATE_LIMIT_MULTIPLIER: '100',
      },
    },
    {
      name: 'App',
      command: 'npx expo export --platform web --no-minify && npx tsx ../../e2e/serve-app.ts',
      cwd: 'dev/app',
      url: APP_URL,
      timeout: 300_000,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_DEV_API_PORT: String(API_PORT),
      },
    },
  ],
});

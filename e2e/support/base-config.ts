import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const APP_PORT = 8392;

export const APP_ORIGIN = `http://localhost:${APP_PORT}`;

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const BASE_CONFIG: PlaywrightTestConfig = {
  fullyParallel: true,
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  use: {
    baseURL: APP_ORIGIN,
    actionTimeout: 15_000,
    timezoneId: 'Asia/Tokyo',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: { command: `npx expo serve --port ${APP_PORT} dev/dist`, cwd: ROOT_DIRECTORY, port: APP_PORT },
};

// Sample documents are created in Node and must use the browser's calendar days.
process.env.TZ = BASE_CONFIG.use?.timezoneId;

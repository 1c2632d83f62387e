import { join } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { PREVIEW_URL } from '../../dev/server/previewPort';
import { LAUNCH_OPTIONS, PHONE_CONTEXT } from './chromium';

const PROJECT_DIRECTORY = join(__dirname, '../..');

export const BASE_CONFIG = {
  fullyParallel: true,
  outputDir: join(PROJECT_DIRECTORY, 'output/playwright'),
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT,
    actionTimeout: 30_000,
    baseURL: PREVIEW_URL,
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: {
    command: 'npm run dev',
    cwd: PROJECT_DIRECTORY,
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
} satisfies PlaywrightTestConfig;

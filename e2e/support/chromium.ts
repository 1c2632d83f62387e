import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidatePaths = directories.flatMap(directory =>
    EXECUTABLE_NAMES.map(name => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!path) throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Set CHROMIUM_PATH.`);
  return path;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
} satisfies LaunchOptions;

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;

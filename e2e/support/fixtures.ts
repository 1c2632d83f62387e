import { expect, test as baseTest } from '@playwright/test';
import type { UrlParameters } from '../../dev/browser/urlParameters';
import { openPreview, START_TIME } from './previewActions';

/** Reanimated always logs this in development when Reduce Motion is on. */
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

export interface PreviewOptions {
  fontScale: number;
}

interface PreviewFixtures {
  /** Opens the app at `START_TIME`. The test fails if the console shows an error or a warning. */
  openApp: (parameters: Partial<UrlParameters>) => Promise<void>;
}

export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  fontScale: [1, { option: true }],

  openApp: async ({ page, fontScale }, provideFixture) => {
    const consoleErrors: string[] = [];
    page.on('pageerror', error => consoleErrors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.text().startsWith(REDUCED_MOTION_NOTICE)) return;
      if (['error', 'warning'].includes(message.type())) consoleErrors.push(message.text());
    });
    await page.clock.install({ time: START_TIME });

    await provideFixture(parameters => openPreview(page, { fontScale, ...parameters }));

    expect(consoleErrors).toEqual([]);
  },
});

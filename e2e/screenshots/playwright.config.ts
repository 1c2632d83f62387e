import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from '../support/baseConfig';
import type { PreviewOptions } from '../support/fixtures';

const DISPLAYS = {
  regular: { deviceScaleFactor: 2 },
  small: { viewport: { width: 320, height: 568 } },
  'large-text': { fontScale: 2 },
};

export default defineConfig<PreviewOptions>({
  ...BASE_CONFIG,
  projects: Object.entries(DISPLAYS).flatMap(([displayName, display]) =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${displayName}-${colorScheme}`,
      use: { ...display, colorScheme },
    })),
  ),
});

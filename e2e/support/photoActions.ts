import type { Page } from '@playwright/test';
import { pressButton } from './previewActions';

type PhotoFile = { name: string; mimeType: string; buffer: Buffer };

export function getGarmentPath(garmentName: string): string {
  return `dev/sampleData/garments/${garmentName}.jpg`;
}

/** Presses the library button or the shutter, and answers its file chooser with `files`. */
export async function providePhotos(
  page: Page,
  buttonName: string | RegExp,
  files: string[] | PhotoFile[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

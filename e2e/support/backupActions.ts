import type { FileChooser, Page } from '@playwright/test';
import { pressButton } from './previewActions';

/** Presses the button named `buttonName`, and resolves with the path of the file that it shares. */
export async function downloadSharedFile(page: Page, buttonName: string | RegExp): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  // Playwright's own copy has a random name. It removes the enclosing directory when it exits.
  const path = `${await download.path()}-named/${download.suggestedFilename()}`;
  await download.saveAs(path);
  return path;
}

/** Chooses `file`, a path or a name with contents, on the Restore screen. */
export async function chooseRestoreFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Choose (a|another) file$/),
  ]);
  await fileChooser.setFiles(file);
}

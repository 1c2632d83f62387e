import type { FileChooser, Page } from '@playwright/test';
import { pressButton } from './previewActions';

/** Paths, or names with contents. */
export type InputFiles = Parameters<FileChooser['setFiles']>[0];

/** Presses the button named `buttonName`, and answers its file chooser with `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: InputFiles,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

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

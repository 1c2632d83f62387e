import type { Page } from '@playwright/test';
import { chooseFiles, type InputFiles } from './fileActions';

export function chooseRestoreFile(page: Page, file: InputFiles): Promise<void> {
  return chooseFiles(page, /^Choose (a|another) file$/, file);
}

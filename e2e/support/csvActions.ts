import type { Page } from '@playwright/test';
import { chooseFiles } from './fileActions';
import { pressButton } from './previewActions';

export async function openCsvImport(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Import from a CSV file');
}

export async function chooseCsvFile(
  page: Page,
  content: string | Buffer,
  name = 'statement.csv',
): Promise<void> {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  await chooseFiles(page, /^Choose (a|another) file$/, file);
}

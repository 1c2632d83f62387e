import type { Page } from '@playwright/test';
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
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

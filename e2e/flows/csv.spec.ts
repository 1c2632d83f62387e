import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { chooseCsvFile, openCsvImport } from '../support/csvActions';
import { doubleTap } from '../support/doubleTap';
import { downloadSharedFile } from '../support/fileActions';
import { test } from '../support/fixtures';
import { pressButton, reloadPreview } from '../support/previewActions';

async function downloadExport(page: Page): Promise<string> {
  return readFile(await downloadSharedFile(page, 'Export expenses as CSV'), 'utf8');
}

test('an empty app that imports an export writes the same file', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await pressButton(page, 'Settings');
  const exportedText = await downloadExport(page);

  await openApp({ scenario: 'empty' });
  await openCsvImport(page);
  await chooseCsvFile(page, exportedText);
  await pressButton(page, /^Import [\d,]+ expenses$/);
  await pressButton(page, 'Open Ledger');
  await pressButton(page, 'Settings');

  expect(await downloadExport(page)).toBe(exportedText);
});

test('an import can be undone after a reload', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openCsvImport(page);
  await chooseCsvFile(page, 'Datum;Betrag\r\n15.01.2027;-1.234,50\r\n');
  await pressButton(page, 'Import 1 expense');
  await expect(page.getByText('1 expense imported')).toBeVisible();

  await reloadPreview(page);
  await openCsvImport(page);
  await expect(page.getByText('Today · 1 expense · $1,234.50')).toBeVisible();
  await pressButton(page, 'Undo import');
  await pressButton(page, 'Remove');

  await expect(page.getByText('Last import')).toBeHidden();
});

test('a double tap on Import does not press Undo, which takes its position', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'empty' });
  await openCsvImport(page);
  await chooseCsvFile(page, '2027-01-15,4.20');

  await doubleTap(page.getByRole('button', { name: 'Import 1 expense' }));

  await expect(page.getByText('1 expense imported')).toBeVisible();
  await expect(page.getByText('Undo this import?')).toBeHidden();
});

import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { chooseRestoreFile, downloadSharedFile } from '../support/backupActions';
import { test } from '../support/fixtures';
import { openTab, pressButton, reloadPreview } from '../support/previewActions';

async function deleteAllData(page: Page): Promise<void> {
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();
}

function countStoredFiles(page: Page): Promise<number> {
  return page.evaluate(() => window.previewServices.fileSystem.files.size);
}

test('downloads an export that is valid JSON', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await pressButton(page, 'Settings');

  const exportPath = await downloadSharedFile(page, 'Export all data');

  expect(JSON.parse(await readFile(exportPath, 'utf8')).tables.clothingItems).toHaveLength(13);
});

test('stays empty after Delete all and a reload', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await pressButton(page, 'Settings');

  await deleteAllData(page);
  await reloadPreview(page);

  await expect(page.getByRole('button', { name: 'Connect health data' })).toBeVisible();
  expect(await countStoredFiles(page)).toBe(0);
});

test('keeps the items and photos of a restored backup after a reload', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'sample' });
  await pressButton(page, 'Settings');
  const backupPath = await downloadSharedFile(page, /^Back up with photos/);
  await deleteAllData(page);

  await pressButton(page, 'Restore from a file');
  await chooseRestoreFile(page, backupPath);
  await pressButton(page, 'Restore');
  await expect(page.getByText('Your data is restored')).toBeVisible();
  await reloadPreview(page);

  await openTab(page, 'Wardrobe');
  await expect(page.getByText('13 items', { exact: true })).toBeVisible();
  expect(await countStoredFiles(page)).toBe(13);
});

import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { chooseRestoreFile } from '../support/backupActions';
import { downloadSharedFile } from '../support/fileActions';
import { test } from '../support/fixtures';
import { readCenter } from '../support/geometry';
import { openTab, pressButton, reloadPreview } from '../support/previewActions';

async function deleteAllData(page: Page): Promise<void> {
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Delete');
  await page.getByRole('button', { name: 'Body weight, Not set' }).waitFor();
}

async function getButtonCenter(page: Page, name: string): Promise<{ x: number; y: number }> {
  const button = page.getByRole('button', { name });
  // hover waits until the button has stopped moving and takes touches.
  await button.hover();
  return readCenter(button);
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

test('a late second tap on "Continue" cancels Delete all', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all data');
  const { x, y } = await getButtonCenter(page, 'Continue');

  await page.mouse.click(x, y);
  await page.getByRole('button', { name: 'Delete', exact: true }).hover();
  await page.mouse.click(x, y);

  await expect(page.getByRole('button', { name: 'Body weight, 60 kg' })).toBeVisible();
  expect(await countStoredFiles(page)).toBe(13);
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
  await pressButton(page, 'Replace');
  await page.getByRole('button', { name: 'Body weight, 60 kg' }).waitFor();
  await reloadPreview(page);

  await openTab(page, 'Wardrobe');
  await expect(page.getByText('13 items', { exact: true })).toBeVisible();
  expect(await countStoredFiles(page)).toBe(13);
});

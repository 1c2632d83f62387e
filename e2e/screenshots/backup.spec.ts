import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { chooseRestoreFile } from '../support/backupActions';
import { captureScreen, scrollToEnd } from '../support/captureScreen';
import { downloadSharedFile } from '../support/fileActions';
import { test } from '../support/fixtures';
import {
  openTab,
  pressButton,
  returnToForeground,
  setReadMode,
  skipToast,
} from '../support/previewActions';

const EXPORT_FIXTURE_PATH = 'src/features/backup/__tests__/fixtures/export-v1.json';
const LONGEST_FILE_NAME = `${'cloverpace_export_copy_2_'.repeat(10)}.json`;

test('Your data, a backup and Delete all', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await pressButton(page, 'Settings');
  await page.getByText(/^Your phone's own backup/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'backup-settings-never');
  await downloadSharedFile(page, /^Back up with photos/);
  await captureScreen(page, 'backup-settings-shared');

  await page.evaluate(() => {
    window.previewServices.fileSystem.getFileSizeBytes = async () => 100_000_001;
  });
  await pressButton(page, 'Export all data');
  await expect(page.getByText('Too large to restore')).toBeVisible();
  await captureScreen(page, 'backup-settings-oversized');
  await pressButton(page, 'Cancel');

  await page.evaluate(() => (window.previewServices.fileSystem.freeSpaceBytes = 0));
  await pressButton(page, 'Export all data');
  await captureScreen(page, 'backup-settings-error');
  await skipToast(page, "Couldn't make the file");

  await pressButton(page, 'Delete all data');
  await captureScreen(page, 'backup-delete-first');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeVisible();
  await captureScreen(page, 'backup-delete-second');
  await setReadMode(page, 'pending');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'backup-delete-progress');
});

test('Restore from Settings', async ({ page, openApp }) => {
  await openApp({ scenario: 'baseline' });
  await pressButton(page, 'Settings');
  const backupPath = await downloadSharedFile(page, /^Back up with photos/);
  await expect(page.getByText('Backup shared')).toBeHidden();
  await pressButton(page, 'Restore from a file');
  await captureScreen(page, 'backup-restore-intro');

  await chooseRestoreFile(page, {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('PK'),
  });
  await expect(page.getByText('Nothing was changed')).toBeVisible();
  await captureScreen(page, 'backup-restore-error');

  await chooseRestoreFile(page, backupPath);
  await expect(page.getByText('Backup with photos')).toBeVisible();
  await captureScreen(page, 'backup-restore-review');
  await scrollToEnd(page);
  await captureScreen(page, 'backup-restore-review-end');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'backup-restore-confirmation');

  await page.evaluate(() => {
    window.previewServices.imageProcessor.clearImageCaches = () => new Promise(() => {});
  });
  await pressButton(page, 'Replace');
  await captureScreen(page, 'backup-restore-progress');
});

test('Restore of an export at first launch', async ({ page, openApp }) => {
  await openApp({ scenario: 'first-launch' });
  await pressButton(page, 'Restore from a file');
  await chooseRestoreFile(page, {
    name: LONGEST_FILE_NAME,
    mimeType: 'application/json',
    buffer: await readFile(EXPORT_FIXTURE_PATH),
  });
  await expect(page.getByText('Export without photos')).toBeVisible();
  await captureScreen(page, 'backup-restore-review-export');
  await scrollToEnd(page);
  await captureScreen(page, 'backup-restore-review-export-end');
});

test('The overdue reminder', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await returnToForeground(page, 30);
  await openTab(page, 'Wardrobe');
  await expect(page.getByText('Back up now')).toBeVisible();
  await captureScreen(page, 'backup-reminder-due');
});

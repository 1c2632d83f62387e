import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, restartApp } from '../../../../dev/testing/renderApp';
import { pressButton, runDeviceEvent } from '../../../../dev/testing/userActions';
import { createServicesWithData, SAMPLE_DATA } from './backupTestData';

const THIRTY_DAYS_MS = 30 * 86_400_000;

async function openSettings() {
  const services = await createServicesWithData(SAMPLE_DATA);
  await launchApp(services);
  await pressButton('Settings');
  return services;
}

async function launchWithOverdueBackup() {
  const services = await createServicesWithData(SAMPLE_DATA);
  await launchApp(services);
  await restartApp(services, THIRTY_DAYS_MS);
  return services;
}

describe('Export all data', () => {
  it('shares one JSON file for a double tap', async () => {
    const { fileSharing } = await openSettings();
    const shareFile = jest.spyOn(fileSharing, 'shareFile');
    const row = screen.getByRole('button', { name: 'Export all data' });

    await runDeviceEvent(() => {
      fireEvent.press(row);
      fireEvent.press(row);
    });

    expect(shareFile.mock.calls).toEqual([
      ['/cache/cloverpace-export-2027-01-21.json', 'application/json'],
    ]);
  });

  it('shares nothing and shows a toast when the disk is full', async () => {
    const { fileSharing, fileSystem } = await openSettings();
    fileSystem.freeSpaceBytes = 1_000;

    await pressButton('Export all data');

    expect(screen.getByText(/Check your free space/)).toBeOnTheScreen();
    expect(fileSharing.lastSharedFile).toBeNull();
  });
});

describe('Back up with photos', () => {
  it.each([
    ['shared', 'Back up with photos, Today'],
    ['cancelled', 'Back up with photos, Never'],
  ] as const)('after a %s backup, reads "%s"', async (shareResult, expectedName) => {
    const { fileSharing } = await openSettings();
    fileSharing.shareResult = shareResult;

    await pressButton('Back up with photos, Never');

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    const { archiver } = await openSettings();
    archiver.createArchive = (_paths, _path, onProgress) => new Promise(() => onProgress(0.75));

    await pressButton('Back up with photos, Never');

    expect(
      screen.getByRole('progressbar', { name: 'Making your backup' }),
    ).toHaveAccessibilityValue({ now: 82 });
  });
});

describe('a file that is too large to restore', () => {
  async function createOversizedFile(buttonName: string) {
    const { fileSharing, fileSystem } = await openSettings();
    jest.spyOn(fileSystem, 'getFileSizeBytes').mockResolvedValue(4_000_000_001);
    await pressButton(buttonName);
    return fileSharing;
  }

  it('is not shared if the user cancels', async () => {
    const fileSharing = await createOversizedFile('Export all data');

    await pressButton('Cancel');

    expect(fileSharing.lastSharedFile).toBeNull();
  });

  it('is shared if the user confirms', async () => {
    const fileSharing = await createOversizedFile('Export all data');

    await pressButton('Share anyway');

    expect(fileSharing.lastSharedFile?.name).toBe('cloverpace-export-2027-01-21.json');
  });

  it('does not count as a backup', async () => {
    await createOversizedFile('Back up with photos, Never');

    await pressButton('Share anyway');

    expect(screen.getByRole('button', { name: 'Back up with photos, Never' })).toBeOnTheScreen();
  });
});

describe('the overdue reminder', () => {
  it('makes a backup and then disappears', async () => {
    const { fileSharing } = await launchWithOverdueBackup();

    await pressButton('Back up now, You have no backup yet');

    expect(fileSharing.lastSharedFile?.name).toBe('cloverpace-backup-2027-02-20.zip');
    expect(screen.queryByText('Back up now')).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const services = await launchWithOverdueBackup();

    await pressButton('Dismiss backup reminder');
    await restartApp(services);

    expect(screen.queryByText('Back up now')).toBeNull();
  });

  it('gives the age of the last backup', async () => {
    const services = await openSettings();
    await pressButton('Back up with photos, Never');

    await restartApp(services, THIRTY_DAYS_MS);

    expect(screen.getByText('Last backup 30 days ago')).toBeOnTheScreen();
  });
});

import { Platform } from 'react-native';
import { shareModule } from '../../../../dev/testing/nativeModules/fileTransferModules';
import { shareFile } from '../shareFile';

it('shares the file as an encoded URI with its MIME type', async () => {
  const expectedUri = 'file:///app/tmp/My%20backup.zip';

  expect(await shareFile('/app/tmp/My backup.zip', 'application/zip')).toBe('shared');
  expect(shareModule.open).toHaveBeenCalledWith({
    ...(Platform.OS === 'ios' ? { urls: [expectedUri] } : { url: expectedUri }),
    type: 'application/zip',
    failOnCancel: false,
  });
});

it('returns "cancelled" when the sheet is dismissed', async () => {
  shareModule.open.mockResolvedValue({ success: false, message: 'CANCELED' });

  expect(await shareFile('/app/tmp/backup.zip', 'application/zip')).toBe('cancelled');
});

it('rejects when sharing fails', async () => {
  shareModule.open.mockRejectedValue(new Error('activityError'));

  await expect(shareFile('/app/tmp/backup.zip', 'application/zip')).rejects.toThrow(
    'activityError',
  );
});

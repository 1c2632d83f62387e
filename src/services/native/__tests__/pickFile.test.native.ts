import { Platform } from 'react-native';
import {
  createFiles,
  filesByPath,
  fileSystemModule,
  listFilePaths,
} from '../../../../dev/testing/nativeModules/fileSystemModule';
import { documentPickerModule } from '../../../../dev/testing/nativeModules/fileTransferModules';
import { createNativeError } from '../../../../dev/testing/nativeModules/installNativeModule';
import { fileSystem } from '../fileSystem';
import { pickFile } from '../pickFile';

/** `nativePath` is the form in which the file library can open `uri`. */
const SOURCE = Platform.select({
  ios: { uri: 'file:///app/tmp/Inbox/My%20data.json', nativePath: '/app/tmp/Inbox/My data.json' },
  default: { uri: 'content://documents/msf%3A42', nativePath: 'content://documents/msf%3A42' },
});

function pickDocument(name: string, size: number | null = 2) {
  filesByPath.set(SOURCE.nativePath, Buffer.from('{}'));
  documentPickerModule.pick.mockResolvedValue([{ uri: SOURCE.uri, name, size, type: null }]);
  return pickFile();
}

it.each([2048, null])('reports the name and the size %s without copying', async size => {
  expect(await pickDocument('My data.json', size)).toMatchObject({
    name: 'My data.json',
    sizeBytes: size,
  });
  expect(fileSystemModule.copyFile).not.toHaveBeenCalled();
});

it('copies the contents of a percent-encoded URI', async () => {
  const file = await pickDocument('My data.json');

  const path = await file?.copyToCache();

  expect(await fileSystem.readText(String(path))).toBe('{}');
});

it('copies into cacheDirectory whatever the name of the file', async () => {
  const file = await pickDocument('../data/cloverpace.db');

  expect(await file?.copyToCache()).toMatch(
    new RegExp(`^${fileSystem.cacheDirectory}/import-[0-9a-f-]{36}$`),
  );
});

it("leaves one copy in the app's directories", async () => {
  const file = await pickDocument('My data.json');

  const path = await file?.copyToCache();

  expect(listFilePaths('/app')).toEqual([path]);
});

it('leaves no partial copy after a failure', async () => {
  const file = await pickDocument('My data.json');
  const methodName = Platform.OS === 'ios' ? 'moveFile' : 'copyFile';
  fileSystemModule[methodName].mockImplementation(async (_sourcePath, targetPath) => {
    createFiles(targetPath);
    throw new Error('No space left on device');
  });

  await expect(file?.copyToCache()).rejects.toThrow('No space left on device');
  expect(listFilePaths().filter(path => path.includes('import-'))).toEqual([]);
});

it('returns null when the user cancels', async () => {
  documentPickerModule.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED', 'Canceled'));

  expect(await pickFile()).toBeNull();
});

it('rejects for any other error', async () => {
  documentPickerModule.pick.mockRejectedValue(createNativeError('NULL_PRESENTER', 'No activity'));

  await expect(pickFile()).rejects.toThrow('No activity');
});

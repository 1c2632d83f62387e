import { DeviceEventEmitter } from 'react-native';
import { createFiles, listFilePaths } from '../../../../dev/testing/nativeModules/fileSystemModule';
import { zipModule } from '../../../../dev/testing/nativeModules/fileTransferModules';
import { createNativeError } from '../../../../dev/testing/nativeModules/installNativeModule';
import { archiver } from '../archiver';

function emitProgress(fractions: number[]) {
  for (const progress of fractions) {
    DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' });
  }
}

describe('createArchive', () => {
  it('compresses the files at the fastest level', async () => {
    await archiver.createArchive(['/a.json', '/b.jpg'], '/backup.zip', jest.fn());

    expect(zipModule.zipFiles).toHaveBeenCalledWith(['/a.json', '/b.jpg'], '/backup.zip', 1);
  });

  it('removes an earlier archive at the same path', async () => {
    createFiles('/backup.zip');

    await archiver.createArchive(['/a.json'], '/backup.zip', jest.fn());

    expect(listFilePaths()).toEqual([]);
  });

  it.each([
    ['iOS', [0, 0.25, 0.5, 0.75, 1, 1]],
    ['Android', [0, 1, 1, 1, 1, 1]],
  ])('reports even progress from the events of %s', async (_platformName, nativeFractions) => {
    zipModule.zipFiles.mockImplementation(async () => {
      emitProgress(nativeFractions);
      return '/backup.zip';
    });
    const onProgress = jest.fn();

    await archiver.createArchive(['/a', '/b', '/c', '/d'], '/backup.zip', onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1, 1]);
  });
});

describe('listEntries', () => {
  it('reports uncompressed sizes', async () => {
    zipModule.listContents.mockResolvedValue([
      { path: 'a.json', size: 900, compressedSize: 100, isDirectory: false, isEncrypted: false },
    ]);

    expect(await archiver.listEntries('/backup.zip')).toEqual([
      { path: 'a.json', uncompressedBytes: 900, isDirectory: false },
    ]);
  });

  it('rejects a truncated archive', async () => {
    zipModule.listContents.mockRejectedValue(createNativeError('ERR_CORRUPT_ARCHIVE', 'No header'));

    await expect(archiver.listEntries('/backup.zip')).rejects.toThrow('No header');
  });
});

describe('extractArchive', () => {
  it('extracts every entry', async () => {
    await archiver.extractArchive('/backup.zip', '/output', jest.fn());

    expect(zipModule.unzip).toHaveBeenCalledWith('/backup.zip', '/output', 'UTF-8', null);
  });

  it('reports only positive fractions', async () => {
    zipModule.unzip.mockImplementation(async () => {
      emitProgress([0, NaN, 0.4, 1]);
      return '/output';
    });
    const onProgress = jest.fn();

    await archiver.extractArchive('/backup.zip', '/output', onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.4, 1]);
  });

  it('stops reporting after a failure', async () => {
    zipModule.unzip.mockRejectedValue(createNativeError('ERR_UNSAFE_PATH', 'Unsafe path'));
    const onProgress = jest.fn();
    await expect(archiver.extractArchive('/a.zip', '/output', onProgress)).rejects.toThrow(
      'Unsafe',
    );

    emitProgress([0.5]);

    expect(onProgress).not.toHaveBeenCalled();
  });
});

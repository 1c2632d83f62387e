import { Platform } from 'react-native';
import {
  createFiles,
  filesByPath,
  fileSystemModule,
  listFilePaths,
} from '../../../../dev/testing/nativeModules/fileSystemModule';
import { fileSystem } from '../fileSystem';

it('names its directories without a trailing slash', () => {
  expect([fileSystem.dataDirectory, fileSystem.cacheDirectory]).toEqual(
    Platform.select({
      ios: ['/app/Documents/data', '/app/tmp'],
      android: ['/app/files/data', '/app/cache'],
    }),
  );
});

it('writes and appends UTF-8', async () => {
  await fileSystem.writeText('/app/export.json', 'é');
  await fileSystem.appendText('/app/export.json', '🍀');

  expect(filesByPath.get('/app/export.json')?.toString('hex')).toBe('c3a9f09f8d80');
});

it.each([
  ['keeps a byte order mark', 'efbbbf61', '\uFEFFa'],
  ['replaces an invalid byte', '61e962', 'a\uFFFDb'],
  ['accepts an empty file', '', ''],
])('readText %s', async (_title, hexBytes, expectedText) => {
  filesByPath.set('/app/import.csv', Buffer.from(hexBytes, 'hex'));

  expect(await fileSystem.readText('/app/import.csv')).toBe(expectedText);
});

it.each([0, 1, 2, 3])(
  'readText splits no 4-byte character after a prefix of %i bytes',
  async prefixLength => {
    const text = 'a'.repeat(prefixLength) + '🍀'.repeat(140_000);
    filesByPath.set('/app/export.json', Buffer.from(text));

    expect(await fileSystem.readText('/app/export.json')).toBe(text);
  },
);

it('readText requests a large file in chunks of 256 KiB', async () => {
  filesByPath.set('/app/export.json', Buffer.alloc(600_000, 'a'));

  await fileSystem.readText('/app/export.json');

  expect(Math.max(...fileSystemModule.read.mock.calls.map(([, length]) => length))).toBe(262_144);
});

it('reports the size of a file in bytes', async () => {
  await fileSystem.writeText('/app/export.json', '🍀');

  expect(await fileSystem.getFileSizeBytes('/app/export.json')).toBe(4);
});

it('reports the free space', async () => {
  fileSystemModule.getFSInfo.mockResolvedValue({ totalSpace: 5000, freeSpace: 1200 });

  expect(await fileSystem.getFreeSpaceBytes()).toBe(1200);
});

it('lists the names of direct children', async () => {
  createFiles('/app/photos/a.jpg', '/app/photos/nested/b.jpg');

  expect(await fileSystem.listDirectory('/app/photos')).toEqual(['a.jpg', 'nested']);
});

it('lists no names for a missing directory', async () => {
  expect(await fileSystem.listDirectory('/app/photos')).toEqual([]);
});

it('moves a file', async () => {
  createFiles('/app/a.jpg');

  await fileSystem.movePath('/app/a.jpg', '/app/b.jpg');

  expect(listFilePaths()).toEqual(['/app/b.jpg']);
});

it('resolves removePath for a missing path', async () => {
  await expect(fileSystem.removePath('/app/missing.jpg')).resolves.toBeUndefined();
});

it('rejects removePath when the file remains', async () => {
  createFiles('/app/a.jpg');
  fileSystemModule.unlink.mockRejectedValue(new Error('Permission denied'));

  await expect(fileSystem.removePath('/app/a.jpg')).rejects.toThrow('Permission denied');
});

it('removes every temporary file, and no data or system file', async () => {
  const uuid = '0A1B2C3D-0A1B-4C2D-8E3F-0A1B2C3D4E5F';
  const { temporaryPaths, expectedPaths } = Platform.select({
    ios: {
      temporaryPaths: [
        '/app/tmp/exports/backup.zip',
        '/app/tmp/com.cloverpace-Inbox/backup.zip',
        `/app/tmp/VisionCamera_${uuid}.jpg`,
        `/app/tmp/${uuid}.png`,
        `/app/Library/Caches/${uuid}.jpg`,
      ],
      expectedPaths: [
        `/app/Documents/data/photos/${uuid}.jpg`,
        '/app/Library/Caches/com.cloverpace/Cache.db',
        '/app/tmp/com.apple.dyld/Cloverpace.closure',
      ],
    },
    default: {
      temporaryPaths: [
        '/app/cache/exports/backup.zip',
        '/app/cache/VisionCamera_123.jpg',
        `/app/cache/rn_image_picker_lib_temp_${uuid}.jpg`,
        `/app/cache/${uuid}.JPEG`,
      ],
      expectedPaths: [`/app/files/data/photos/${uuid}.jpg`],
    },
  });
  createFiles(...temporaryPaths, ...expectedPaths);

  await fileSystem.removeTemporaryFiles();

  expect(listFilePaths()).toEqual(expectedPaths);
});

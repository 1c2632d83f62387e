import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { FileSystem } from '../FileSystem';
import { toFileUri } from './fileUris';
import { readTextInChunks } from './readTextInChunks';

export const DATA_DIRECTORY_NAME = 'data';

const DATA_DIRECTORY = `${DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`;

/** `tmp` on iOS and the cache directory on Android. The camera and both pickers write here too. */
const CACHE_DIRECTORY = TemporaryDirectoryPath.replace(/\/$/, '');

const IOS_SYSTEM_FILE_PREFIX = 'com.apple.';

/** On iOS the resizer writes `<UUID>.jpg` into Library/Caches, beside files of the system. */
const IOS_RESIZED_IMAGE_NAME = /^[0-9A-F-]{36}\.jpg$/;

/** Creates `dataDirectory` and excludes it from iCloud backups. Android's manifest does the same. */
export function prepareDataDirectory(): Promise<void> {
  return mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

async function listDirectory(directory: string): Promise<string[]> {
  return (await exists(directory)) ? readdir(directory) : [];
}

async function removePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // The error for a missing path differs between the platforms.
    if (await exists(path)) {
      throw error;
    }
  }
}

async function removeChildren(directory: string, shouldRemove: (name: string) => boolean) {
  const names = await listDirectory(directory);
  await Promise.all(names.filter(shouldRemove).map(name => removePath(`${directory}/${name}`)));
}

async function removeTemporaryFiles(): Promise<void> {
  if (Platform.OS === 'ios') {
    await removeChildren(CachesDirectoryPath, name => IOS_RESIZED_IMAGE_NAME.test(name));
  }
  await removeChildren(CACHE_DIRECTORY, name => !name.startsWith(IOS_SYSTEM_FILE_PREFIX));
}

export const fileSystem: FileSystem = {
  dataDirectory: DATA_DIRECTORY,
  cacheDirectory: CACHE_DIRECTORY,
  getFileUri: toFileUri,
  hasPath: path => exists(path),
  getFileSizeBytes: async path => (await stat(path)).size,
  getFreeSpaceBytes: async () => (await getFSInfo()).freeSpace,
  listDirectory,
  createDirectory: directory => mkdir(directory),
  movePath: (sourcePath, targetPath) => moveFile(sourcePath, targetPath),
  removePath,
  removeTemporaryFiles,
  readText: readTextInChunks,
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  appendText: (path, text) => appendFile(path, text, 'utf8'),
};

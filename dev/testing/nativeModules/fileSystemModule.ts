import { Platform } from 'react-native';
import { createMethodStub, createNativeError, installNativeModule } from './installNativeModule';

const DIRECTORY_CONSTANTS =
  Platform.OS === 'ios'
    ? {
        DocumentDirectoryPath: '/app/Documents',
        CachesDirectoryPath: '/app/Library/Caches',
        TemporaryDirectoryPath: '/app/tmp/',
      }
    : {
        DocumentDirectoryPath: '/app/files',
        CachesDirectoryPath: '/app/cache',
        TemporaryDirectoryPath: '/app/cache',
      };

/** The contents of each file. A directory exists while it holds a file. */
export const filesByPath = new Map<string, Buffer>();

beforeEach(() => filesByPath.clear());

export function createFiles(...paths: string[]): void {
  paths.forEach(path => filesByPath.set(path, Buffer.from('contents')));
}

export function listFilePaths(directory = ''): string[] {
  return [...filesByPath.keys()].filter(path => `${path}/`.startsWith(`${directory}/`));
}

function assertPathExists(path: string): void {
  if (listFilePaths(path).length === 0) {
    throw createNativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
  }
}

function readBytes(path: string): Buffer {
  assertPathExists(path);
  return filesByPath.get(path) ?? Buffer.alloc(0);
}

export const fileSystemModule = installNativeModule('ReactNativeFs', {
  getConstants: () => DIRECTORY_CONSTANTS,
  getFSInfo: createMethodStub(async () => ({ totalSpace: 64e9, freeSpace: 8e9 })),
  mkdir: createMethodStub(async () => null),
  exists: async (path: string) => listFilePaths(path).length > 0,
  stat: async (path: string) => ({ size: readBytes(path).length, ctime: 0, mtime: 0 }),
  read: createMethodStub(async (path: string, length: number, position: number) =>
    readBytes(path).toString('base64', position, position + length),
  ),
  async readDir(directory: string) {
    assertPathExists(directory);
    const names = listFilePaths(directory).map(path => path.slice(directory.length).split('/')[1]);
    return Array.from(new Set(names), name => ({ name, path: `${directory}/${name}` }));
  },
  writeFile: createMethodStub(async (path: string, base64: string) => {
    filesByPath.set(path, Buffer.from(base64, 'base64'));
  }),
  async appendFile(path: string, base64: string) {
    const existingBytes = filesByPath.get(path) ?? Buffer.alloc(0);
    filesByPath.set(path, Buffer.concat([existingBytes, Buffer.from(base64, 'base64')]));
  },
  copyFile: createMethodStub(async (sourcePath: string, targetPath: string) => {
    filesByPath.set(targetPath, readBytes(sourcePath));
  }),
  moveFile: createMethodStub(async (sourcePath: string, targetPath: string) => {
    filesByPath.set(targetPath, readBytes(sourcePath));
    filesByPath.delete(sourcePath);
  }),
  unlink: createMethodStub(async (path: string) => {
    assertPathExists(path);
    listFilePaths(path).forEach(filePath => filesByPath.delete(filePath));
  }),
});

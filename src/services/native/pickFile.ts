import { copyFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { PickedFile } from '../FileSharing';
import { fileSystem } from './fileSystem';
import { toFilePath } from './fileUris';
import { generateId } from './generateId';
import { hasErrorCode } from './hasErrorCode';

/**
 * `sourceUri` is a file URI on iOS and a content URI on Android. The picker's own `keepLocalCopy`
 * fails for an empty file on Android and writes outside `cacheDirectory` on iOS.
 */
async function copyToCache(sourceUri: string): Promise<string> {
  // The file's name is untrusted, so it is not part of the path.
  const targetPath = `${fileSystem.cacheDirectory}/import-${generateId()}`;
  try {
    // On iOS the picker has already made a private copy.
    if (Platform.OS === 'ios') await fileSystem.movePath(toFilePath(sourceUri), targetPath);
    else await copyFile(sourceUri, targetPath);
    return targetPath;
  } catch (error) {
    await fileSystem.removePath(targetPath);
    throw error;
  }
}

export async function pickFile(): Promise<PickedFile | null> {
  try {
    // No type filter: providers label JSON, CSV and ZIP files inconsistently.
    const [{ uri, name, size }] = await pick({ mode: 'import' });
    return { name: name ?? 'Selected file', sizeBytes: size, copyToCache: () => copyToCache(uri) };
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

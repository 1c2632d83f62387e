import type { FileSystem } from '../../../services/FileSystem';
import type { Services } from '../../../services/Services';
import { logError } from '../../../utils/logError';

const MAX_PHOTO_EDGE_PX = 1_280;

/** The image libraries give no error code for a full disk, so a failure below this counts as one. */
const LOW_FREE_SPACE_BYTES = 20_000_000;

interface DraftPhotos {
  /** Resized temporary files. The caller must store or discard each one. */
  draftPaths: string[];
  failedCount: number;
}

/** Never rejects: a temporary file that remains is removed at the next launch. */
export async function discardTemporaryPhotos(fileSystem: FileSystem, paths: readonly string[]) {
  try {
    await Promise.all(paths.map(path => fileSystem.removePath(path)));
  } catch (error) {
    logError('discardTemporaryPhotos', error);
  }
}

/** Resizes each of `sourcePaths` and removes it, because it may contain location metadata. */
export async function createDraftPhotos(
  { fileSystem, imageProcessor }: Services,
  sourcePaths: readonly string[],
): Promise<DraftPhotos> {
  const draftPaths: string[] = [];
  // Sequential, because each decoded original takes tens of megabytes of memory.
  for (const sourcePath of sourcePaths) {
    try {
      draftPaths.push(await imageProcessor.resizeToJpeg(sourcePath, MAX_PHOTO_EDGE_PX));
    } catch (error) {
      logError('resizeToJpeg', error);
    }
    await discardTemporaryPhotos(fileSystem, [sourcePath]);
  }
  return { draftPaths, failedCount: sourcePaths.length - draftPaths.length };
}

export async function isStorageFull(fileSystem: FileSystem): Promise<boolean> {
  return (await fileSystem.getFreeSpaceBytes()) < LOW_FREE_SPACE_BYTES;
}

import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archiver, ProgressListener } from '../Archiver';
import { fileSystem } from './fileSystem';

async function runWithProgress(operation: () => Promise<unknown>, onProgress: ProgressListener) {
  const subscription = subscribe(({ progress }) => {
    // The library sends 0 at the start and after a failure, and NaN for an archive of empty files.
    if (progress > 0) {
      onProgress(progress);
    }
  });
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const archiver: Archiver = {
  async createArchive(sourcePaths, archivePath, onProgress) {
    // Android would add to an existing archive, keeping entries that were since deleted.
    await fileSystem.removePath(archivePath);

    // Both platforms send one event per file, but on Android its fraction is always 1.
    let eventCount = 0;
    await runWithProgress(
      () => zip(sourcePaths, archivePath, BEST_SPEED),
      () => {
        eventCount += 1;
        onProgress(Math.min(eventCount / sourcePaths.length, 1));
      },
    );
  },
  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries.map(({ path, size, isDirectory }) => ({
      path,
      uncompressedBytes: size,
      isDirectory,
    }));
  },
  extractArchive: (archivePath, outputDirectory, onProgress) =>
    runWithProgress(() => unzip(archivePath, outputDirectory), onProgress),
};

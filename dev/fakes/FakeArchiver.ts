import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, Archiver, ProgressListener } from '../../src/services/Archiver';
import { getFileName, getParentPath, type FakeFileSystem } from './FakeFileSystem';

/** Reads and writes real ZIP files in a `FakeFileSystem`. */
export class FakeArchiver implements Archiver {
  constructor(private readonly fileSystem: FakeFileSystem) {}

  async createArchive(sourcePaths: string[], archivePath: string, onProgress: ProgressListener) {
    const entries = sourcePaths.map(
      path => [getFileName(path), this.fileSystem.readBytes(path)] as const,
    );
    this.fileSystem.writeBytes(archivePath, zipSync(Object.fromEntries(entries), { level: 0 }));
    onProgress(1);
  }

  async listEntries(archivePath: string) {
    const entries: ArchiveEntry[] = [];
    unzipSync(this.fileSystem.readBytes(archivePath), {
      filter: ({ name, originalSize }) => {
        entries.push({
          path: name,
          uncompressedBytes: originalSize,
          isDirectory: name.endsWith('/'),
        });
        return false;
      },
    });
    return entries;
  }

  async extractArchive(archivePath: string, outputDirectory: string, onProgress: ProgressListener) {
    for (const [entryPath, bytes] of Object.entries(
      unzipSync(this.fileSystem.readBytes(archivePath)),
    )) {
      if (entryPath.split('/').includes('..')) throw new Error(`ERR_UNSAFE_PATH: ${entryPath}`);
      const outputPath = `${outputDirectory}/${entryPath}`;
      await this.fileSystem.createDirectory(getParentPath(outputPath));
      if (!entryPath.endsWith('/')) this.fileSystem.writeBytes(outputPath, bytes);
    }
    onProgress(1);
  }
}

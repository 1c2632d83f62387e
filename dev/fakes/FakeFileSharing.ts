import type { FileSharing, PickedFile } from '../../src/services/FileSharing';
import { getFileName, type FakeFileSystem } from './FakeFileSystem';

export interface ExternalFile {
  name: string;
  bytes: Uint8Array;
}

export class FakeFileSharing implements FileSharing {
  /** What the user does in the share sheet. */
  shareResult: 'shared' | 'cancelled' = 'shared';
  lastSharedFile: (ExternalFile & { mimeType: string }) | null = null;
  /** What the user chooses in the picker. `sizeBytes` overrides the size that the picker reports. */
  fileToPick: (ExternalFile & { sizeBytes?: number | null }) | null = null;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async shareFile(path: string, mimeType: string) {
    if (!path.startsWith(`${this.fileSystem.cacheDirectory}/`)) {
      throw new Error(`path must be inside cacheDirectory, received ${path}`);
    }
    const file = { name: getFileName(path), bytes: this.fileSystem.readBytes(path), mimeType };
    if (this.shareResult === 'shared') this.lastSharedFile = file;
    return this.shareResult;
  }

  async pickFile(): Promise<PickedFile | null> {
    if (!this.fileToPick) return null;
    const { name, bytes, sizeBytes = bytes.length } = this.fileToPick;
    return {
      name,
      sizeBytes,
      copyToCache: async () => this.fileSystem.writeTemporaryFile(name, bytes),
    };
  }
}

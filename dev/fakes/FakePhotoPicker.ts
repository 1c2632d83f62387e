import type { PhotoPicker } from '../../src/services/PhotoPicker';
import type { FakeFileSystem } from './FakeFileSystem';

export class FakePhotoPicker implements PhotoPicker {
  /** The images that the user chooses. An empty list cancels. */
  photosToPick: Uint8Array[] | 'denied' = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async pickPhotos(selectionLimit: number) {
    if (this.photosToPick === 'denied') return 'denied';
    return this.photosToPick
      .slice(0, selectionLimit)
      .map(bytes => this.fileSystem.writeTemporaryFile('picked.jpg', bytes));
  }
}

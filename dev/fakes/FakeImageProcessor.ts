import type { ImageProcessor } from '../../src/services/ImageProcessor';
import type { FakeFileSystem } from './FakeFileSystem';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Returns bytes that `FakeImageProcessor` accepts. `contentId`, from 0 to 255, tells them apart. */
export function createFakeJpeg(contentId = 0): Uint8Array {
  return Uint8Array.of(...JPEG_SIGNATURE, contentId);
}

/** Copies a file that has the JPEG signature, and rejects any other as undecodable. */
export class FakeImageProcessor implements ImageProcessor {
  constructor(private readonly fileSystem: FakeFileSystem) {}

  async resizeToJpeg(sourcePath: string) {
    const bytes = this.fileSystem.readBytes(sourcePath);
    if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
      throw new Error(`Unable to decode sourcePath ${sourcePath}`);
    }
    return this.fileSystem.writeTemporaryFile('resized.jpg', bytes);
  }

  async clearImageCaches() {}
}

import type { ImageProcessor } from '../../src/services/ImageProcessor';
import type { FakeFileSystem } from '../fakes/FakeFileSystem';

/** Resizes on a canvas, which applies the EXIF orientation and drops all metadata. */
export class BrowserImageProcessor implements ImageProcessor {
  constructor(private readonly fileSystem: FakeFileSystem) {}

  async resizeToJpeg(sourcePath: string, maxEdgePx: number) {
    const bitmap = await createImageBitmap(
      new Blob([this.fileSystem.readBytes(sourcePath).slice()]),
    );
    const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale) || 1,
      Math.round(bitmap.height * scale) || 1,
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return this.fileSystem.writeTemporaryFile(
      'resized.jpg',
      new Uint8Array(await jpeg.arrayBuffer()),
    );
  }

  async clearImageCaches() {}
}

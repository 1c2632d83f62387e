export interface ImageProcessor {
  /**
   * Writes an upright JPEG without metadata, scaled down to `maxEdgePx`, and resolves with its
   * temporary path. Rejects if `sourcePath` cannot be decoded or the result cannot be written.
   */
  resizeToJpeg(sourcePath: string, maxEdgePx: number): Promise<string>;
  clearImageCaches(): Promise<void>;
}

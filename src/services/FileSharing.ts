export interface PickedFile {
  name: string;
  /** `null` if the file's provider does not report a size. */
  sizeBytes: number | null;
  /** Copies the file into `cacheDirectory` and resolves with the copy's path. Call it once. */
  copyToCache(): Promise<string>;
}

/** The only way for data to enter or leave the app. */
export interface FileSharing {
  /** Opens the share sheet. `path` must be inside `cacheDirectory` and must outlive the call. */
  shareFile(path: string, mimeType: string): Promise<'shared' | 'cancelled'>;
  /** Opens the system file picker. Resolves with `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

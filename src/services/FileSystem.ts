/** App-private storage. Paths are absolute, use `/` and carry no URI scheme. */
export interface FileSystem {
  /** Persistent, and excluded from the phone's own backups. */
  readonly dataDirectory: string;
  /** For temporary files. The system may empty it. */
  readonly cacheDirectory: string;
  /** Returns the URI with which an image view loads `path`. */
  getFileUri(path: string): string;
  hasPath(path: string): Promise<boolean>;
  getFileSizeBytes(path: string): Promise<number>;
  getFreeSpaceBytes(): Promise<number>;
  /** Lists the names of the direct children of `directory`, or none if it is missing. */
  listDirectory(directory: string): Promise<string[]>;
  /** Creates `directory` and its missing parents. */
  createDirectory(directory: string): Promise<void>;
  /** Moves a file or directory. The parent of `targetPath` must exist; `targetPath` must not. */
  movePath(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /** Removes every temporary file of the app and its libraries: exports, imports and images. */
  removeTemporaryFiles(): Promise<void>;
  /** Decodes the file as UTF-8. A byte order mark is kept, and invalid bytes become U+FFFD. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
}

export interface ArchiveEntry {
  /** The path inside the archive, as stored. It is untrusted input. */
  path: string;
  uncompressedBytes: number;
  isDirectory: boolean;
}

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Reads and writes ZIP files without passing their contents through JavaScript memory. */
export interface Archiver {
  /** Stores each file of `sourcePaths` at the archive's root, under its file name. */
  createArchive(
    sourcePaths: string[],
    archivePath: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Reads only the central directory. Rejects if the file is not a complete ZIP. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    onProgress: ProgressListener,
  ): Promise<void>;
}

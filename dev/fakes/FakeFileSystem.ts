import type { FileSystem } from '../../src/services/FileSystem';

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function isInsideTree(path: string, rootPath: string): boolean {
  return path === rootPath || path.startsWith(`${rootPath}/`);
}

/** An in-memory file system that is as strict as the phone's about missing and existing paths. */
export class FakeFileSystem implements FileSystem {
  dataDirectory = '/data';
  readonly cacheDirectory = '/cache';
  /** A write of more bytes than this fails. */
  freeSpaceBytes = 64_000_000_000;
  readonly files = new Map<string, Uint8Array>();
  private readonly directories = new Set([this.dataDirectory, this.cacheDirectory]);
  /** Spare capacity behind a file's bytes, so that an append need not copy the whole file. */
  private readonly appendBuffers = new WeakMap<Uint8Array, Uint8Array>();
  private temporaryFileCount = 0;

  getFileUri(path: string) {
    return `file://${path}`;
  }

  async hasPath(path: string) {
    return this.files.has(path) || this.directories.has(path);
  }

  async getFileSizeBytes(path: string) {
    return this.readBytes(path).length;
  }

  async getFreeSpaceBytes() {
    return this.freeSpaceBytes;
  }

  async listDirectory(directory: string) {
    return [...this.directories, ...this.files.keys()]
      .filter(path => getParentPath(path) === directory)
      .map(getFileName);
  }

  async createDirectory(directory: string) {
    for (let path = directory; path !== ''; path = getParentPath(path)) this.directories.add(path);
  }

  async movePath(sourcePath: string, targetPath: string) {
    if (!(await this.hasPath(sourcePath))) throw new Error(`ENOENT: ${sourcePath}`);
    if (await this.hasPath(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
    this.assertParentExists(targetPath);

    const getMovedPath = (path: string) => targetPath + path.slice(sourcePath.length);
    for (const path of [...this.directories]) {
      if (isInsideTree(path, sourcePath)) this.directories.add(getMovedPath(path));
    }
    for (const path of this.listFilePaths(sourcePath)) {
      this.setFile(getMovedPath(path), this.readBytes(path));
    }
    this.removeTree(sourcePath);
  }

  async removePath(path: string) {
    this.removeTree(path);
  }

  async removeTemporaryFiles() {
    this.removeTree(this.cacheDirectory);
    this.directories.add(this.cacheDirectory);
  }

  async readText(path: string) {
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(this.readBytes(path));
  }

  async writeText(path: string, text: string) {
    this.writeBytes(path, new TextEncoder().encode(text));
  }

  async appendText(path: string, text: string) {
    const existingBytes = this.files.get(path) ?? new Uint8Array();
    const appendedBytes = new TextEncoder().encode(text);
    const sizeBytes = existingBytes.length + appendedBytes.length;
    let buffer = this.appendBuffers.get(existingBytes);
    if (!buffer || buffer.length < sizeBytes) {
      buffer = new Uint8Array(2 * sizeBytes);
      buffer.set(existingBytes);
    }
    buffer.set(appendedBytes, existingBytes.length);

    const bytes = buffer.subarray(0, sizeBytes);
    this.appendBuffers.delete(existingBytes);
    this.appendBuffers.set(bytes, buffer);
    this.writeBytes(path, bytes);
  }

  readBytes(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  writeBytes(path: string, bytes: Uint8Array): void {
    this.assertParentExists(path);
    if (bytes.length > this.freeSpaceBytes) throw new Error(`ENOSPC: ${path}`);
    this.setFile(path, bytes);
  }

  /** Writes a new file in `cacheDirectory`, as a native library would, and returns its path. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): string {
    this.temporaryFileCount += 1;
    const path = `${this.cacheDirectory}/${this.temporaryFileCount}-${fileName}`;
    this.writeBytes(path, bytes);
    return path;
  }

  /** Every change to a file passes through here. `null` removes the file. */
  protected setFile(path: string, bytes: Uint8Array | null): void {
    if (bytes) this.files.set(path, bytes);
    else this.files.delete(path);
  }

  private removeTree(rootPath: string): void {
    for (const path of this.directories) {
      if (isInsideTree(path, rootPath)) this.directories.delete(path);
    }
    for (const path of this.listFilePaths(rootPath)) this.setFile(path, null);
  }

  private listFilePaths(rootPath: string): string[] {
    if (this.files.has(rootPath)) return [rootPath];
    return [...this.files.keys()].filter(path => isInsideTree(path, rootPath));
  }

  private assertParentExists(path: string): void {
    if (!this.directories.has(getParentPath(path))) throw new Error(`ENOENT: parent of ${path}`);
  }
}

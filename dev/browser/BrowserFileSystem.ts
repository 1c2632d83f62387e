import { clear, createStore, entries, promisifyRequest } from 'idb-keyval';
import { FakeFileSystem, getParentPath } from '../fakes/FakeFileSystem';

/** Not an image, so loading it fails as a missing file does, without a request. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,AAAA';

const fileStore = createStore('cloverpace-files', 'files');

export function clearStoredFiles(): Promise<void> {
  return clear(fileStore);
}

/** Keeps `dataDirectory` in IndexedDB, and serves files to image views as object URLs. */
export class BrowserFileSystem extends FakeFileSystem {
  private readonly objectUrlsByPath = new Map<string, string>();
  private readonly unsavedPaths = new Set<string>();

  async loadStoredFiles(): Promise<void> {
    for (const [path, bytes] of await entries<string, Uint8Array>(fileStore)) {
      await this.createDirectory(getParentPath(path));
      this.files.set(path, bytes);
    }
  }

  /** Stores every change since the last call, in one IndexedDB transaction. */
  async saveChanges(): Promise<void> {
    const paths = [...this.unsavedPaths];
    if (paths.length === 0) return;
    this.unsavedPaths.clear();
    await fileStore('readwrite', store => {
      for (const path of paths) {
        if (this.files.has(path)) store.put(this.files.get(path), path);
        else store.delete(path);
      }
      return promisifyRequest(store.transaction);
    });
  }

  override getFileUri(path: string): string {
    const bytes = this.files.get(path);
    if (!bytes) return MISSING_FILE_URI;
    const objectUrl =
      this.objectUrlsByPath.get(path) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  }

  protected override setFile(path: string, bytes: Uint8Array | null): void {
    super.setFile(path, bytes);
    this.objectUrlsByPath.delete(path);
    if (!path.startsWith(this.dataDirectory)) return;
    if (this.unsavedPaths.size === 0) setTimeout(() => this.saveChanges());
    this.unsavedPaths.add(path);
  }
}

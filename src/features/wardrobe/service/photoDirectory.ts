import type { SqlExecutor } from '../../../services/Database';
import type { FileSystem } from '../../../services/FileSystem';
import type { Services } from '../../../services/Services';

/** The directory does not exist until the first photo is stored. */
export function getPhotoDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/photos`;
}

/** Returns the absolute path for an item's `photoPath`, which is only a file name. */
export function resolvePhotoPath(fileSystem: FileSystem, photoName: string): string {
  return `${getPhotoDirectory(fileSystem)}/${photoName}`;
}

/** Lists the file names that items refer to. A listed file may be missing. */
export async function listReferencedPhotoNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.queryRows<{ photoPath: string }>(
    'SELECT photoPath FROM clothingItems',
  );
  return rows.map(row => row.photoPath);
}

/** Removes every photo that no item refers to. No item may be saved while it runs. */
export async function removeOrphanedPhotos({ database, fileSystem }: Services): Promise<void> {
  const referencedNames = new Set(await listReferencedPhotoNames(database));
  for (const photoName of await fileSystem.listDirectory(getPhotoDirectory(fileSystem))) {
    if (!referencedNames.has(photoName)) {
      await fileSystem.removePath(resolvePhotoPath(fileSystem, photoName));
    }
  }
}

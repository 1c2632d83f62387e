import type { SqlExecutor } from '../../../services/Database';
import type { FileSystem } from '../../../services/FileSystem';
import { getPhotoDirectory, listReferencedPhotoNames } from '../../wardrobe/service/photoDirectory';

/** Lists the photos that an item refers to and whose file is in `directory`. */
export async function listExistingPhotoNames(
  executor: SqlExecutor,
  fileSystem: FileSystem,
  directory = getPhotoDirectory(fileSystem),
): Promise<string[]> {
  const fileNames = new Set(await fileSystem.listDirectory(directory));
  const referencedNames = await listReferencedPhotoNames(executor);
  return referencedNames.filter(photoName => fileNames.has(photoName));
}

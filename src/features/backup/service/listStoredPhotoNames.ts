import type { Services } from '../../../services/Services';
import { getPhotoDirectory, listReferencedPhotoNames } from '../../wardrobe/service/photoDirectory';

/** Lists the photos that an item refers to and whose file exists. */
export async function listStoredPhotoNames({ database, fileSystem }: Services): Promise<string[]> {
  const fileNames = new Set(await fileSystem.listDirectory(getPhotoDirectory(fileSystem)));
  const referencedNames = await listReferencedPhotoNames(database);
  return referencedNames.filter(photoName => fileNames.has(photoName));
}

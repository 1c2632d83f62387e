import type { Services } from '../../../services/Services';
import {
  getPhotoDirectory,
  listReferencedPhotoNames,
  removeOrphanedPhotos,
  resolvePhotoPath,
} from '../../wardrobe/service/photoDirectory';
import { listExistingPhotoNames } from './listExistingPhotoNames';
import { getStagingDirectory, pendingReplacementState } from './pendingReplacement';
import { truncateWriteAheadLog } from './tableRepository';

/** A stored photo that the file lacks is kept if a restored item refers to it. */
async function finishRestore(services: Services): Promise<void> {
  const { database, fileSystem } = services;
  const photoDirectory = getPhotoDirectory(fileSystem);
  const stagingDirectory = getStagingDirectory(fileSystem);
  const storedNames = new Set(await fileSystem.listDirectory(photoDirectory));
  const stagedNames = await listExistingPhotoNames(database, fileSystem, stagingDirectory);

  await fileSystem.createDirectory(photoDirectory);
  for (const photoName of stagedNames) {
    const targetPath = resolvePhotoPath(fileSystem, photoName);
    if (storedNames.has(photoName)) await fileSystem.removePath(targetPath);
    await fileSystem.movePath(`${stagingDirectory}/${photoName}`, targetPath);
  }
  await removeOrphanedPhotos(services);
}

async function finishDeletion(services: Services): Promise<void> {
  const { database, fileSystem } = services;
  // The user can have added items since an earlier attempt failed.
  const hasNewPhotos = (await listReferencedPhotoNames(database)).length > 0;
  if (hasNewPhotos) await removeOrphanedPhotos(services);
  else await fileSystem.removePath(getPhotoDirectory(fileSystem));
  await database.executeStatement('VACUUM');
}

/** Makes the files match the rows of a committed restore or deletion, if any. Idempotent. */
export async function finishReplacement(services: Services): Promise<void> {
  const { database, fileSystem, imageProcessor } = services;
  const kind = await pendingReplacementState.readValue(database);
  if (kind === null) return;

  await (kind === 'restore' ? finishRestore(services) : finishDeletion(services));
  await fileSystem.removePath(getStagingDirectory(fileSystem));
  await imageProcessor.clearImageCaches();
  await truncateWriteAheadLog(database);
  await pendingReplacementState.writeValue(database, null);
}

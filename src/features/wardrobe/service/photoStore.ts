import { defineDeviceState } from '../../../database/deviceState';
import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import { logError } from '../../../utils/logError';
import { isPhotoReferenced } from './itemRepository';
import { getPhotoDirectory, resolvePhotoPath } from './photoDirectory';

/**
 * The photos that may have no item. A file operation and a commit are not atomic together, so this
 * list lets the next launch finish the cleanup without scanning the directory.
 */
const cleanupQueueState = defineDeviceState<string[]>('photoCleanupQueue', []);

export async function queuePhotoCleanup(transaction: SqlExecutor, photoName: string) {
  const queuedNames = await cleanupQueueState.readValue(transaction);
  await cleanupQueueState.writeValue(transaction, [...queuedNames, photoName]);
}

/** Removes the queued photos that no item refers to. Never rejects: a failure keeps the queue. */
export async function runPhotoCleanup({ database, fileSystem }: Services): Promise<void> {
  try {
    const queuedNames = await cleanupQueueState.readValue(database);
    if (queuedNames.length === 0) return;
    for (const photoName of queuedNames) {
      if (!(await isPhotoReferenced(database, photoName))) {
        await fileSystem.removePath(resolvePhotoPath(fileSystem, photoName));
      }
    }
    await cleanupQueueState.writeValue(database, []);
  } catch (error) {
    logError('runPhotoCleanup', error);
  }
}

/**
 * Moves `draftPath` into the photo directory under a new name, then runs `writeItem` in a
 * transaction. If that fails, the file returns to `draftPath`, so that the form can try again.
 */
export async function storePhoto(
  services: Services,
  draftPath: string,
  writeItem: (transaction: SqlExecutor, photoName: string) => Promise<void>,
): Promise<void> {
  const { database, fileSystem, generateId } = services;
  // Image caches are keyed by URI, so a replacement must not reuse the old name.
  const photoName = `${generateId()}.jpg`;
  const storedPath = resolvePhotoPath(fileSystem, photoName);

  await database.runTransaction(transaction => queuePhotoCleanup(transaction, photoName));
  await fileSystem.createDirectory(getPhotoDirectory(fileSystem));
  await fileSystem.movePath(draftPath, storedPath);
  try {
    await database.runTransaction(transaction => writeItem(transaction, photoName));
  } catch (error) {
    await fileSystem.movePath(storedPath, draftPath);
    throw error;
  } finally {
    await runPhotoCleanup(services);
  }
}

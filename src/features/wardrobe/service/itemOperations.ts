import type { Services } from '../../../services/Services';
import { getCurrentTimestamp } from '../../../utils/dates';
import type { ClothingItem, ItemAttributes } from '../types';
import { discardTemporaryPhotos } from './draftPhotos';
import { deleteItemRow, insertItems, updateItemRow } from './itemRepository';
import { queuePhotoCleanup, runPhotoCleanup, storePhoto } from './photoStore';

export interface NewItem {
  attributes: ItemAttributes;
  draftPath: string;
}

interface ItemUpdate {
  item: ClothingItem;
  /** The replacement photo, or `null` to keep `item.photoPath`. */
  draftPath: string | null;
}

export function addItem(services: Services, { attributes, draftPath }: NewItem): Promise<void> {
  const id = services.generateId();
  const createdAt = getCurrentTimestamp(services.clock);
  return storePhoto(services, draftPath, (transaction, photoPath) =>
    insertItems(transaction, [
      { ...attributes, id, photoPath, lastWornAt: null, wearCount: 0, createdAt },
    ]),
  );
}

export function updateItem(services: Services, { item, draftPath }: ItemUpdate): Promise<void> {
  if (draftPath === null) {
    return services.database.runTransaction(transaction => updateItemRow(transaction, item));
  }
  return storePhoto(services, draftPath, async (transaction, photoPath) => {
    await updateItemRow(transaction, { ...item, photoPath });
    await queuePhotoCleanup(transaction, item.photoPath);
  });
}

/** For a replacement outside a form, where nothing would try `draftPath` again after a failure. */
export async function replaceItemPhoto(
  services: Services,
  update: ItemUpdate & { draftPath: string },
): Promise<void> {
  try {
    await updateItem(services, update);
  } finally {
    await discardTemporaryPhotos(services.fileSystem, [update.draftPath]);
  }
}

export async function deleteItem(services: Services, item: ClothingItem): Promise<void> {
  await services.database.runTransaction(async transaction => {
    await deleteItemRow(transaction, item.id);
    await queuePhotoCleanup(transaction, item.photoPath);
  });
  await runPhotoCleanup(services);
}

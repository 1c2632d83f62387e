import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createFakeJpeg } from '../../../../dev/fakes/FakeImageProcessor';
import { createTestServices, type TestOptions } from '../../../../dev/testing/createTestServices';
import { insertItems } from '../service/itemRepository';
import { getPhotoDirectory, resolvePhotoPath } from '../service/photoDirectory';
import type { ClothingItem, ItemType, SuggestionRequest } from '../types';
import { EMPTY_HISTORY } from '../utils/suggestOutfit';

/** Creates a black, casual, all-season item of warmth 4, never worn. Its id is `name`. */
export function createItem(
  name: string,
  type: ItemType,
  overrides: Partial<ClothingItem> = {},
): ClothingItem {
  return {
    id: name,
    name,
    type,
    seasons: ['all-season'],
    color: 'black',
    warmth: 4,
    formality: 'casual',
    notes: '',
    photoPath: `${name}.jpg`,
    lastWornAt: null,
    wearCount: 0,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export const SHIRT = createItem('Shirt', 'top');
export const JEANS = createItem('Jeans', 'bottom');
export const BOOTS = createItem('Boots', 'shoes');

/** Creates a request for winter, whose target warmth is 4, on 21 January 2027. */
export function createRequest(
  items: ClothingItem[],
  overrides: Partial<SuggestionRequest> = {},
): SuggestionRequest {
  const history = EMPTY_HISTORY;
  return { items, season: 'winter', today: '2027-01-21', pinnedItemIds: [], history, ...overrides };
}

/** Creates fakes whose storage holds `items` and their photos. */
export async function createServicesWithItems(items: ClothingItem[], options?: TestOptions) {
  const services = await createTestServices(options);
  const { database, fileSystem } = services;
  await insertItems(database, items);
  await fileSystem.createDirectory(getPhotoDirectory(fileSystem));
  for (const item of items) {
    fileSystem.writeBytes(resolvePhotoPath(fileSystem, item.photoPath), createFakeJpeg());
  }
  return services;
}

/** Lists stored and temporary files alike. */
export function listFilePaths(services: FakeServices): string[] {
  return [...services.fileSystem.files.keys()];
}

import { createFakeJpeg } from '../../../../../dev/fakes/FakeImageProcessor';
import { queryRequiredRow } from '../../../../database/queries';
import { createDraftPhotos } from '../../../../features/wardrobe/service/draftPhotos';
import {
  addItem,
  deleteItem,
  replaceItemPhoto,
} from '../../../../features/wardrobe/service/itemOperations';
import {
  deleteSavedOutfit,
  markOutfitWorn,
  saveOutfit,
} from '../../../../features/wardrobe/service/outfitOperations';
import type { ClothingItem, ItemAttributes, Outfit } from '../../../../features/wardrobe/types';
import { getToday } from '../model/calendar';
import type { OperationKinds, Simulation } from '../types';
import { pickOptionalElement } from './randomInputs';

const DEFAULT_ATTRIBUTES: Omit<ItemAttributes, 'name'> = {
  type: 'top',
  seasons: ['winter'],
  color: 'green',
  warmth: 3,
  formality: 'casual',
  notes: '',
};

async function importRandomPhoto({ random, services }: Simulation) {
  const photoContentId = random.getInteger(0, 255);
  const path = services.fileSystem.writeTemporaryFile('photo.jpg', createFakeJpeg(photoContentId));
  const [draftPath] = (await createDraftPhotos(services, [path])).draftPaths;
  if (!draftPath) throw new Error(`createDraftPhotos returned no draft for path ${path}`);
  return { draftPath, photoContentId };
}

async function pickItem({ model, random, services }: Simulation) {
  const item = pickOptionalElement(random, model.data.items);
  if (!item) return null;
  const row = await queryRequiredRow<ClothingItem>(
    services.database,
    'SELECT * FROM clothingItems WHERE name = ?',
    [item.name],
  );
  return { item, row: { ...row, seasons: DEFAULT_ATTRIBUTES.seasons } };
}

async function pickOutfit(simulation: Simulation) {
  const first = await pickItem(simulation);
  const second = await pickItem(simulation);
  if (!first || !second || first.item === second.item) return null;
  const outfit: Outfit = { itemIds: [first.row.id, second.row.id], season: 'winter' };
  return { items: [first.item, second.item], outfit };
}

export const WARDROBE_OPERATIONS: OperationKinds = {
  addItem: {
    weight: 15,
    async createOperation(simulation) {
      const { model, operationIndex, services } = simulation;
      const { draftPath, photoContentId } = await importRandomPhoto(simulation);
      const name = String(operationIndex);
      const attributes = { ...DEFAULT_ATTRIBUTES, name };
      return {
        runInApp: () => addItem(services, { attributes, draftPath }),
        updateModel: () => model.data.items.push({ name, photoContentId, wornDates: [] }),
      };
    },
  },

  replacePhoto: {
    weight: 10,
    async createOperation(simulation) {
      const target = await pickItem(simulation);
      if (!target) return null;
      const { draftPath, photoContentId } = await importRandomPhoto(simulation);
      return {
        runInApp: () => replaceItemPhoto(simulation.services, { item: target.row, draftPath }),
        updateModel: () => Object.assign(target.item, { photoContentId }),
      };
    },
  },

  deleteItem: {
    weight: 10,
    async createOperation(simulation) {
      const { items } = simulation.model.data;
      const target = await pickItem(simulation);
      if (!target) return null;
      return {
        runInApp: () => deleteItem(simulation.services, target.row),
        updateModel: () => items.splice(items.indexOf(target.item), 1),
      };
    },
  },

  wearOutfit: {
    weight: 8,
    async createOperation(simulation) {
      const target = await pickOutfit(simulation);
      if (!target) return null;
      return {
        runInApp: () => markOutfitWorn(simulation.services, target.outfit),
        updateModel() {
          for (const { wornDates } of target.items) {
            if (!wornDates.includes(getToday())) wornDates.push(getToday());
          }
        },
      };
    },
  },

  saveOutfit: {
    weight: 8,
    async createOperation(simulation) {
      const { savedOutfitKeys } = simulation.model.data;
      const target = await pickOutfit(simulation);
      if (!target) return null;
      const key = JSON.stringify(target.outfit.itemIds.toSorted());
      return {
        runInApp: () => saveOutfit(simulation.services, target.outfit),
        updateModel() {
          if (!savedOutfitKeys.includes(key)) savedOutfitKeys.push(key);
        },
      };
    },
  },

  deleteOutfit: {
    weight: 5,
    async createOperation({ model, random, services }) {
      const { savedOutfitKeys } = model.data;
      const key = pickOptionalElement(random, savedOutfitKeys);
      if (!key) return null;
      const { id } = await queryRequiredRow<{ id: string }>(
        services.database,
        'SELECT id FROM outfits WHERE itemIds = ?',
        [key],
      );
      return {
        runInApp: () => deleteSavedOutfit(services, id),
        updateModel: () => savedOutfitKeys.splice(savedOutfitKeys.indexOf(key), 1),
      };
    },
  },
};

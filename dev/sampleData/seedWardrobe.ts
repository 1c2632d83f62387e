import { insertRows } from '../../src/database/queries';
import { insertItems } from '../../src/features/wardrobe/service/itemRepository';
import { serializeItemIds } from '../../src/features/wardrobe/service/outfitRepository';
import {
  getPhotoDirectory,
  resolvePhotoPath,
} from '../../src/features/wardrobe/service/photoDirectory';
import { SEASONS, type ClothingItem, type Season } from '../../src/features/wardrobe/types';
import { getSeason, isSuggestible } from '../../src/features/wardrobe/utils/seasons';
import type { LocalDate } from '../../src/types/calendar';
import { getCurrentDate, getTrailingRange, listDates, shiftDate } from '../../src/utils/dates';
import type { FakeServices } from '../fakes/createFakeServices';
import { createRandomSource } from './createRandomSource';
import { SAMPLE_GARMENTS } from './sampleGarments';
import type { SampleProfile } from './sampleProfiles';

const WEAR_PROBABILITY_PER_DAY = 0.4;
const OUTFITS_PER_SAVED_OUTFIT = 6;
const UNWORN_GARMENT_NAME = 'Cream knit';

const EXTREME_ATTRIBUTES = {
  name: 'Waterproof windbreak',
  notes:
    'Hand wash cold with a mild soap and rinse well. Dry flat in the shade, away from any radiator, and never iron. Spare buttons are in the inside pocket. Reproof the seams each autumn, before heavy rain.',
  seasons: [...SEASONS],
};

interface SampleOutfit {
  id: string;
  itemIds: string;
  season: Season;
  saved: number;
  savedAt: string | null;
  wornOn: LocalDate;
}

/** Creates the items and writes their photos. */
async function createItems(services: FakeServices, profile: SampleProfile) {
  const { clock, fileSystem, generateId } = services;
  const firstDate = shiftDate(getCurrentDate(clock), -profile.dayCount);
  const items: ClothingItem[] = [];
  await fileSystem.createDirectory(getPhotoDirectory(fileSystem));

  for (const [garmentIndex, { image, ...attributes }] of SAMPLE_GARMENTS.entries()) {
    const imageBytes = new Uint8Array(await (await fetch(image.uri)).arrayBuffer());
    for (let index = garmentIndex; index < profile.itemCount; index += SAMPLE_GARMENTS.length) {
      const copyNumber = Math.floor(index / SAMPLE_GARMENTS.length) + 1;
      const photoPath = `${generateId()}.jpg`;
      fileSystem.writeBytes(resolvePhotoPath(fileSystem, photoPath), imageBytes);
      items.push({
        ...attributes,
        id: generateId(),
        name: copyNumber === 1 ? attributes.name : `${attributes.name} ${copyNumber}`,
        notes: attributes.type === 'outer' ? 'Wool. Dry clean only.' : '',
        photoPath,
        lastWornAt: null,
        wearCount: 0,
        createdAt: new Date(Date.parse(firstDate) - index * 60_000).toISOString(),
        ...(profile.usesExtremeValues && EXTREME_ATTRIBUTES),
      });
    }
  }
  return items;
}

/** Returns the choices for each slot of an outfit. */
function listSlotChoices(items: readonly ClothingItem[], season: Season): ClothingItem[][] {
  const choices = items.filter(
    item => isSuggestible(item, season) && item.name !== UNWORN_GARMENT_NAME,
  );
  return ['outer', 'top', 'bottom', 'shoes']
    .map(type => choices.filter(item => item.type === type))
    .filter(slotChoices => slotChoices.length > 0);
}

/** Also updates the wear summary of each one of `items`. */
function createWearHistory(services: FakeServices, items: ClothingItem[], dayCount: number) {
  const random = createRandomSource(4);
  const slotsBySeason = new Map(SEASONS.map(season => [season, listSlotChoices(items, season)]));
  const outfitsByItemIds = new Map<string, SampleOutfit>();
  const wears: { itemId: string; date: LocalDate; outfitId: string }[] = [];

  const yesterday = shiftDate(getCurrentDate(services.clock), -1);
  for (const date of listDates(getTrailingRange(yesterday, dayCount - 1))) {
    if (random.getFraction() > WEAR_PROBABILITY_PER_DAY) continue;
    const season = getSeason(date, 'northern');
    const wornItems = slotsBySeason.get(season)?.map(random.pickElement) ?? [];
    const itemIds = serializeItemIds(wornItems.map(item => item.id));
    const isSaved = outfitsByItemIds.size % OUTFITS_PER_SAVED_OUTFIT === 0;
    const outfit = outfitsByItemIds.get(itemIds) ?? {
      id: services.generateId(),
      itemIds,
      season,
      saved: Number(isSaved),
      savedAt: isSaved ? `${date}T08:00:00.000Z` : null,
    };
    outfitsByItemIds.set(itemIds, { ...outfit, wornOn: date });
    for (const item of wornItems) {
      wears.push({ itemId: item.id, date, outfitId: outfit.id });
      item.lastWornAt = date;
      item.wearCount += 1;
    }
  }
  return { outfits: [...outfitsByItemIds.values()], wears };
}

export async function seedWardrobe(services: FakeServices, profile: SampleProfile): Promise<void> {
  const items = await createItems(services, profile);
  const { outfits, wears } = createWearHistory(services, items, profile.dayCount);
  await services.database.runTransaction(async transaction => {
    await insertItems(transaction, items);
    await insertRows(transaction, 'outfits', outfits);
    await insertRows(transaction, 'wears', wears);
  });
}

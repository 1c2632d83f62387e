import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import {
  BOOTS,
  createItem,
  createServicesWithItems,
  JEANS,
  SHIRT,
} from '../../__tests__/wardrobeFixtures';
import type { Outfit } from '../../types';
import { deleteItem } from '../itemOperations';
import { findItem } from '../itemRepository';
import {
  deleteSavedOutfit,
  markItemWorn,
  markOutfitWorn,
  saveOutfit,
  undoWear,
} from '../outfitOperations';
import { findOutfitRow, listSavedOutfits } from '../outfitRepository';

const SHIRT_OUTFIT: Outfit = { season: 'winter', itemIds: ['Shirt', 'Jeans', 'Boots'] };
const DRESS_OUTFIT: Outfit = { season: 'winter', itemIds: ['Dress', 'Boots'] };

let services: FakeServices;

beforeEach(async () => {
  services = await createServicesWithItems([SHIRT, JEANS, BOOTS, createItem('Dress', 'dress')]);
});

function readSavedOutfits() {
  return listSavedOutfits(services.database, { limit: 10, offset: 0 });
}

function readBoots() {
  return findItem(services.database, 'Boots');
}

describe('saved outfits', () => {
  it('keeps one for the same items in another order and season', async () => {
    await saveOutfit(services, SHIRT_OUTFIT);
    await saveOutfit(services, { season: 'spring', itemIds: ['Boots', 'Shirt', 'Jeans'] });
    expect(await readSavedOutfits()).toMatchObject([{ season: 'winter' }]);
  });

  it('does not list an outfit that was only worn', async () => {
    await markOutfitWorn(services, SHIRT_OUTFIT);
    expect(await readSavedOutfits()).toEqual([]);
  });

  it('marks the remaining items worn after one is deleted', async () => {
    await saveOutfit(services, SHIRT_OUTFIT);
    await deleteItem(services, JEANS);
    await markOutfitWorn(services, SHIRT_OUTFIT);
    expect(await readSavedOutfits()).toMatchObject([
      { wornOn: '2027-01-21', items: [{ name: 'Shirt', wearCount: 1 }, { name: 'Boots' }] },
    ]);
  });

  it('keeps the wear history when one is deleted', async () => {
    await saveOutfit(services, SHIRT_OUTFIT);
    const { outfitId } = await markOutfitWorn(services, SHIRT_OUTFIT);
    await deleteSavedOutfit(services, String(outfitId));
    expect(await readSavedOutfits()).toEqual([]);
    expect(await readBoots()).toMatchObject({ wearCount: 1 });
  });
});

describe('marking worn', () => {
  it('counts an item once a day', async () => {
    await markOutfitWorn(services, SHIRT_OUTFIT);
    await markOutfitWorn(services, SHIRT_OUTFIT);
    await markOutfitWorn(services, DRESS_OUTFIT);
    await markItemWorn(services, 'Boots');
    expect(await readBoots()).toMatchObject({ wearCount: 1, lastWornAt: '2027-01-21' });
  });

  it('counts again after local midnight', async () => {
    setTimeZone('Pacific/Auckland');
    await markOutfitWorn(services, SHIRT_OUTFIT);
    jest.setSystemTime(new Date('2027-01-22T00:02:00'));
    await markOutfitWorn(services, SHIRT_OUTFIT);
    expect(await readBoots()).toMatchObject({ wearCount: 2, lastWornAt: '2027-01-22' });
  });
});

describe('undoWear', () => {
  it('restores the earlier lastWornAt', async () => {
    await markOutfitWorn(services, SHIRT_OUTFIT);
    jest.setSystemTime(new Date('2027-01-25T09:00:00'));
    await undoWear(services, await markOutfitWorn(services, SHIRT_OUTFIT));
    expect(await readBoots()).toMatchObject({ wearCount: 1, lastWornAt: '2027-01-21' });
  });

  it('keeps the wear that another outfit gave a shared item', async () => {
    await markOutfitWorn(services, SHIRT_OUTFIT);
    await undoWear(services, await markOutfitWorn(services, DRESS_OUTFIT));
    expect(await readBoots()).toMatchObject({ wearCount: 1 });
  });

  it("clears a single item's date even if an outfit also marked it", async () => {
    await markOutfitWorn(services, SHIRT_OUTFIT);
    await undoWear(services, await markItemWorn(services, 'Boots'));
    expect(await readBoots()).toMatchObject({ wearCount: 0, lastWornAt: null });
  });

  it('deletes an outfit that is then neither saved nor worn', async () => {
    await undoWear(services, await markOutfitWorn(services, SHIRT_OUTFIT));
    expect(await findOutfitRow(services.database, SHIRT_OUTFIT.itemIds)).toBeNull();
  });
});

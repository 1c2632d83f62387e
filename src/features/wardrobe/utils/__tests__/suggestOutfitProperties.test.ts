import fc from 'fast-check';
import { createItem, createRequest } from '../../__tests__/wardrobeFixtures';
import {
  FORMALITIES,
  ITEM_TYPES,
  SEASONS,
  type ClothingItem,
  type SeasonTag,
  type SuggestionRequest,
} from '../../types';
import { isSuggestible } from '../seasons';
import {
  filterByTypes,
  findBestScore,
  getOutfitKey,
  listValidOutfits,
  scoreOutfit,
} from './exhaustiveSearch';
import { generateCycle } from './generateCycle';

/** The value ranges are narrow, so that ties reach the later criteria. */
const itemValuesArbitrary = fc.record({
  type: fc.constantFrom(...ITEM_TYPES, 'top', 'bottom', 'shoes', 'outer'),
  seasons: fc.oneof(
    fc.constant<SeasonTag[]>(['all-season']),
    fc.subarray([...SEASONS], { minLength: 1 }),
  ),
  color: fc.constantFrom('black', 'navy', 'green', 'red', 'pink', 'patterned'),
  warmth: fc.constantFrom(1, 3, 3, 3, 4, 5),
  formality: fc.constantFrom(...FORMALITIES),
  lastWornAt: fc.constantFrom(null, null, null, '2026-11-01', '2027-01-19', '2027-01-20'),
});

const requestArbitrary = fc
  .tuple(
    fc.array(itemValuesArbitrary, { minLength: 6, maxLength: 28, size: 'max' }),
    fc.constantFrom(...SEASONS),
    fc.constantFrom(0, 0, 1),
  )
  .map(([valuesList, season, pinCount]) => {
    const items = valuesList.map((values, index) =>
      createItem(`item${index}`, values.type, values),
    );
    const pinnedItems = items.filter(item => isSuggestible(item, season)).slice(0, pinCount);
    return createRequest(items, { season, pinnedItemIds: pinnedItems.map(item => item.id) });
  });

function assertForAllRequests(assertProperty: (request: SuggestionRequest) => void): void {
  fc.assert(fc.property(requestArbitrary, assertProperty), { seed: 20270121, numRuns: 400 });
}

/** A pinned dress is the only possible base, so it repeats with other shoes and outer layers. */
function hasPinnedDress({ items, pinnedItemIds }: SuggestionRequest): boolean {
  return filterByTypes(items, 'dress').some(dress => pinnedItemIds.includes(dress.id));
}

function getBaseKey(outfit: ClothingItem[]): string {
  return getOutfitKey(filterByTypes(outfit, 'top', 'bottom', 'dress'));
}

it('suggests only outfits that obey every hard rule', () => {
  assertForAllRequests(request => {
    const validKeys = listValidOutfits(request).map(getOutfitKey);
    for (const items of generateCycle(request)) {
      expect(validKeys).toContain(getOutfitKey(items));
    }
  });
});

it('shows every valid base exactly once before it starts over', () => {
  assertForAllRequests(request => {
    fc.pre(!hasPinnedDress(request));
    const shownKeys = [...generateCycle(request)].map(getBaseKey);
    const expectedKeys = [...new Set(listValidOutfits(request).map(getBaseKey))];
    expect(shownKeys.sort()).toEqual(expectedKeys.sort());
  });
});

it('ranks as well as an exhaustive search of the unshown outfits', () => {
  assertForAllRequests(request => {
    let unshownOutfits = listValidOutfits(request);
    for (const items of generateCycle(request)) {
      expect(scoreOutfit(items, request)).toEqual(findBestScore(unshownOutfits, request));
      unshownOutfits = unshownOutfits.filter(outfit => getBaseKey(outfit) !== getBaseKey(items));
      if (unshownOutfits.length === 0) break;
    }
  });
});

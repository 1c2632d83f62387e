import { BOOTS, createItem, createRequest, JEANS, SHIRT } from '../../__tests__/wardrobeFixtures';
import type { ClothingItem, SuggestedOutfit, SuggestionRequest } from '../../types';
import { suggestOutfit } from '../suggestOutfit';
import { getOutfitKey } from './exhaustiveSearch';
import { generateCycle } from './generateCycle';

function getOutfit(items: ClothingItem[], overrides?: Partial<SuggestionRequest>): SuggestedOutfit {
  const suggestion = suggestOutfit(createRequest(items, overrides));
  if (suggestion.status !== 'found') {
    throw new Error(`Expected status "found", received "${suggestion.status}"`);
  }
  return suggestion;
}

function suggestNames(items: ClothingItem[], overrides?: Partial<SuggestionRequest>): string[] {
  return getOutfit(items, overrides).items.map(item => item.name);
}

function suggestSecondNames(items: ClothingItem[]): string[] {
  return suggestNames(items, { history: getOutfit(items).nextHistory });
}

describe('an incomplete wardrobe', () => {
  it.each([
    ['top', []],
    ['top', [JEANS, BOOTS]],
    ['bottom', [SHIRT]],
    ['bottom', [SHIRT, BOOTS, createItem('Shorts', 'bottom', { seasons: ['summer'] })]],
    ['shoes', [SHIRT, JEANS]],
    ['shoes', [createItem('Dress', 'dress')]],
  ])('names %s as the first missing type (case %#)', (missingType, items) => {
    expect(suggestOutfit(createRequest(items))).toEqual({ status: 'missingType', missingType });
  });

  it('reports a clash between a formal top and casual shoes, despite a smart bottom', () => {
    const top = createItem('Tuxedo', 'top', { formality: 'formal' });
    const bottom = createItem('Chinos', 'bottom', { formality: 'smart' });
    expect(suggestOutfit(createRequest([top, bottom, BOOTS])).status).toBe('formalityClash');
  });
});

describe('the hard rules', () => {
  it.each([
    ['spring', ['Coat', 'Shirt', 'Jeans', 'Boots']],
    ['summer', ['Shirt', 'Jeans', 'Boots']],
  ] as const)('with an all-season coat, %s gives %j', (season, expectedNames) => {
    const items = [SHIRT, JEANS, BOOTS, createItem('Coat', 'outer')];
    expect(suggestNames(items, { season })).toEqual(expectedNames);
  });

  it('leaves out a formal coat over casual clothes', () => {
    const coat = createItem('Coat', 'outer', { formality: 'formal' });
    expect(suggestNames([SHIRT, JEANS, BOOTS, coat])).toEqual(['Shirt', 'Jeans', 'Boots']);
  });

  it('finds the casual outfit when the best-ranked top is formal and has no match', () => {
    const formalTop = createItem('Tuxedo', 'top', { formality: 'formal' });
    const tee = createItem('Tee', 'top', { warmth: 1 });
    expect(suggestNames([formalTop, tee, JEANS, BOOTS])).toEqual(['Tee', 'Jeans', 'Boots']);
  });

  it('uses a dress in place of a top and a bottom', () => {
    expect(suggestNames([createItem('Dress', 'dress'), SHIRT, BOOTS])).toEqual(['Dress', 'Boots']);
  });

  it("keeps another season's shown bases when it starts over", () => {
    const shownOutfits = [
      { itemIds: ['Sundress', 'Boots'], baseIds: ['Sundress'] },
      { itemIds: ['Shirt', 'Jeans', 'Boots'], baseIds: ['Shirt', 'Jeans'] },
    ];
    const history = { shownOutfits, shownCountsByItemId: new Map() };
    const sundress = createItem('Sundress', 'dress', { seasons: ['summer'] });
    const { nextHistory } = getOutfit([sundress, SHIRT, JEANS, BOOTS], { history });
    expect(nextHistory.shownOutfits).toEqual(shownOutfits);
  });
});

describe('a pinned base', () => {
  const dress = createItem('Dress', 'dress');
  const flats = createItem('Flats', 'shoes', { warmth: 2 });
  const outerLayers = [createItem('Coat', 'outer'), createItem('Jacket', 'outer', { warmth: 2 })];

  function listCycleNames(items: ClothingItem[], pinnedItemIds: string[]): string[] {
    return [...generateCycle(createRequest(items, { pinnedItemIds }))].map(getOutfitKey);
  }

  it('is shown with each pair of shoes before it starts over', () => {
    expect(listCycleNames([SHIRT, JEANS, flats, BOOTS], ['Shirt', 'Jeans'])).toEqual([
      'Shirt,Jeans,Boots',
      'Shirt,Jeans,Flats',
    ]);
  });

  it('is shown with each outer layer after the shoes', () => {
    expect(listCycleNames([dress, flats, BOOTS, ...outerLayers], ['Dress'])).toEqual([
      'Coat,Dress,Boots',
      'Coat,Dress,Flats',
      'Jacket,Dress,Boots',
    ]);
  });

  it.each([
    ['Flats', ['Coat,Dress,Flats', 'Jacket,Dress,Flats']],
    ['Jacket', ['Jacket,Dress,Boots', 'Jacket,Dress,Flats']],
  ])('keeps %s when that is pinned too', (pinnedId, expectedNames) => {
    const items = [dress, flats, BOOTS, ...outerLayers];
    expect(listCycleNames(items, ['Dress', pinnedId])).toEqual(expectedNames);
  });
});

describe('the ranking', () => {
  it.each<[string, Partial<ClothingItem>, Partial<ClothingItem>]>([
    ['nearer warmth to an older wear', { warmth: 4, lastWornAt: '2027-01-19' }, { warmth: 3 }],
    ['the older wear', { lastWornAt: '2026-12-01' }, { lastWornAt: '2026-12-02' }],
    ['a top that was never worn', { lastWornAt: null }, { lastWornAt: '2017-01-01' }],
    ['an older wear to a better color', { color: 'red' }, { lastWornAt: '2026-12-01' }],
    ['a color that goes with green', { color: 'yellow' }, { color: 'red' }],
    ['any top to one worn yesterday', { warmth: 1 }, { lastWornAt: '2027-01-20' }],
    ['any top to one worn today', { warmth: 1 }, { lastWornAt: '2027-01-21' }],
  ])('prefers %s', (_title, betterValues, worseValues) => {
    const tops = [
      createItem('Worse', 'top', worseValues),
      createItem('Better', 'top', betterValues),
    ];
    const skirt = createItem('Skirt', 'bottom', { color: 'green' });
    expect(suggestNames([...tops, skirt, BOOTS])).toEqual(['Better', 'Skirt', 'Boots']);
  });

  it('changes both the top and the bottom when all of them tie', () => {
    const items = [SHIRT, JEANS, BOOTS, createItem('Tee', 'top'), createItem('Skirt', 'bottom')];
    expect(suggestSecondNames(items)).toEqual(['Tee', 'Skirt', 'Boots']);
  });

  it('alternates shoes that tie on every criterion', () => {
    const items = [SHIRT, JEANS, BOOTS, createItem('Loafers', 'shoes')];
    expect(suggestSecondNames(items)).toContain('Loafers');
  });

  it.each<Partial<ClothingItem>>([{ warmth: 1 }, { lastWornAt: '2027-01-10' }, { color: 'red' }])(
    'keeps the best shoes rather than alternate with ones of %j',
    worseValues => {
      const skirt = createItem('Skirt', 'bottom', { color: 'green' });
      const loafers = createItem('Loafers', 'shoes', worseValues);
      expect(suggestSecondNames([SHIRT, skirt, loafers, BOOTS])).toContain('Boots');
    },
  );

  it('prefers shoes whose color goes with the only coat', () => {
    const coat = createItem('Coat', 'outer', { color: 'green' });
    const heels = createItem('Heels', 'shoes', { color: 'red' });
    expect(suggestNames([coat, SHIRT, JEANS, heels, BOOTS])).toContain('Boots');
  });

  it('prefers, in winter, an outfit that can take a coat', () => {
    const coat = createItem('Coat', 'outer', { formality: 'formal', lastWornAt: '2027-01-10' });
    const gown = createItem('Gown', 'dress', { formality: 'formal' });
    const flats = createItem('Flats', 'shoes', { formality: 'smart' });
    expect(suggestNames([SHIRT, JEANS, coat, gown, flats])).toEqual(['Coat', 'Gown', 'Flats']);
  });
});

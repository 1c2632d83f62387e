import { BOOTS, createItem, createRequest, JEANS, SHIRT } from '../../__tests__/wardrobeFixtures';
import type { ClothingItem } from '../../types';
import { explainOutfit } from '../explainOutfit';

function getSentence(items: ClothingItem[], pinnedItemIds: string[] = []): string {
  return explainOutfit(items, createRequest(items, { pinnedItemIds })).sentence;
}

it('names the mean warmth and the mix of formalities in the title', () => {
  const items = [createItem('Knit', 'top', { formality: 'smart' }), JEANS, BOOTS];
  expect(explainOutfit(items, createRequest(items)).title).toBe('Warm and smart casual');
});

it('names the warmth, then an item that was never worn', () => {
  const dress = createItem('Dress', 'dress', { lastWornAt: '2026-01-01' });
  expect(getSentence([dress, BOOTS])).toBe(
    "The warmth suits winter, and you haven't worn “Boots” yet.",
  );
});

it('does not claim that warmth 1 suits winter', () => {
  const dress = createItem('Dress', 'dress', { warmth: 1, lastWornAt: '2027-01-09' });
  const shoes = createItem('Flats', 'shoes', { lastWornAt: '2027-01-15' });
  expect(getSentence([dress, shoes])).toBe(
    'You last wore “Dress” 12 days ago, and the colours go together.',
  );
});

it('names a pinned item first', () => {
  expect(getSentence([SHIRT, JEANS, BOOTS], ['Jeans'])).toBe(
    "It's built around “Jeans”, and the warmth suits winter.",
  );
});

it('claims no criterion that the outfit fails', () => {
  const dress = createItem('Dress', 'dress', { warmth: 1, color: 'red', lastWornAt: '2027-01-20' });
  const shoes = createItem('Flats', 'shoes', { color: 'green', lastWornAt: '2027-01-21' });
  expect(getSentence([dress, shoes])).toBe("It's the best match left for winter.");
});

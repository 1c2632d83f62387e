import type { LocalDate } from '../../../types/calendar';
import { countDaysBetween } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import { capitalizeText } from '../../../utils/text';
import type { ClothingItem, Season, SuggestionRequest } from '../types';
import { countColorClashes } from './colorHarmony';
import { formatWearAge, getWarmthLabel } from './itemLabels';
import { TARGET_WARMTH } from './seasons';

const MAX_REASON_COUNT = 2;

interface OutfitExplanation {
  title: string;
  sentence: string;
}

function describeFormality(items: readonly ClothingItem[]): string {
  const formalities = new Set(items.map(item => item.formality));
  if (formalities.has('casual')) return formalities.has('smart') ? 'smart casual' : 'casual';
  return formalities.has('smart') ? 'smart' : 'formal';
}

function describeWarmth(items: readonly ClothingItem[], season: Season): string | null {
  const isNearTarget = items.every(item => Math.abs(item.warmth - TARGET_WARMTH[season]) <= 1);
  return isNearTarget ? `the warmth suits ${season}` : null;
}

function describeOldestWear(items: readonly ClothingItem[], today: LocalDate): string | null {
  const [item] = [...items].sort((first, second) =>
    (first.lastWornAt ?? '').localeCompare(second.lastWornAt ?? ''),
  );
  if (!item) return null;
  if (item.lastWornAt === null) return `you haven't worn “${item.name}” yet`;
  if (countDaysBetween(item.lastWornAt, today) <= 1) return null;
  return `you last wore “${item.name}” ${formatWearAge(item.lastWornAt, today)}`;
}

/** Names the criteria of the ranking that `outfitItems` satisfy, in their order of priority. */
export function explainOutfit(
  outfitItems: readonly ClothingItem[],
  { season, today, pinnedItemIds }: SuggestionRequest,
): OutfitExplanation {
  const pinnedItem = outfitItems.find(item => pinnedItemIds.includes(item.id));
  const rankedItems = outfitItems.filter(item => !pinnedItemIds.includes(item.id));
  const reasons = [
    pinnedItem && `it's built around “${pinnedItem.name}”`,
    describeWarmth(outfitItems, season),
    describeOldestWear(rankedItems, today),
    countColorClashes(outfitItems) === 0 && 'the colours go together',
  ].filter(Boolean);

  const clauses = reasons.slice(0, MAX_REASON_COUNT).join(', and ');
  const meanWarmth = sumNumbers(outfitItems.map(item => item.warmth)) / outfitItems.length;
  return {
    title: `${getWarmthLabel(Math.round(meanWarmth))} and ${describeFormality(outfitItems)}`,
    sentence: `${capitalizeText(clauses || `it's the best match left for ${season}`)}.`,
  };
}

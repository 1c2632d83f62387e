import type { ClothingItem, SuggestionRequest } from '../../types';
import { suggestOutfit } from '../suggestOutfit';

/** Repeats Another, and yields each outfit until the first restart. */
export function* generateCycle(request: SuggestionRequest): Generator<ClothingItem[]> {
  const suggestion = suggestOutfit(request);
  if (suggestion.status !== 'found' || suggestion.hasRestarted) return;
  yield suggestion.items;
  yield* generateCycle({ ...request, history: suggestion.nextHistory });
}

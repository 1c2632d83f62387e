import type { Category } from '../types';
import { normalizeSearchText } from './normalizeSearchText';
import { parseAmountCents } from './parseAmountCents';

/** One word of a search. An expense matches through its note, its category or its amount. */
export interface SearchTerm {
  text: string;
  categoryIds: string[];
  /** Both bounds are inclusive. `null` if the word is not an amount. */
  amountRange: { minCents: number; maxCents: number } | null;
}

const AMOUNT_PATTERN = /^\p{Sc}?([\d.,]*?)(?:[.,](\d{0,2}))?\p{Sc}?$/u;

/** Omitted decimals match any digit: "43" covers 43.00 to 43.99, and "43.9" covers 43.90 to 43.99. */
function parseAmountRange(word: string): SearchTerm['amountRange'] {
  const [, integerPart = '', fractionDigits = ''] = AMOUNT_PATTERN.exec(word) ?? [];
  const result = parseAmountCents(`${integerPart.replace(/\D/g, '')}.${fractionDigits}`);
  if ('error' in result) return null;
  const rangeSize = 10 ** (2 - fractionDigits.length);
  return { minCents: result.amountCents, maxCents: result.amountCents + rangeSize - 1 };
}

export function parseSearchTerms(
  searchText: string,
  categories: readonly Category[],
): SearchTerm[] {
  const words = normalizeSearchText(searchText).trim().split(/\s+/);
  return words.map(word => ({
    text: word,
    categoryIds: categories
      .filter(category => normalizeSearchText(category.name).includes(word))
      .map(category => category.id),
    amountRange: parseAmountRange(word),
  }));
}

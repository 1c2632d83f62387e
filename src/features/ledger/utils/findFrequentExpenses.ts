import type { ExpenseDetails, FrequentExpense } from '../types';
import { normalizeSearchText } from './normalizeSearchText';

const MAX_RESULT_COUNT = 6;
const MIN_REPEAT_COUNT = 2;

/** Only the latest amounts count, so that a new price soon replaces the old one. */
const AMOUNT_SAMPLE_SIZE = 3;

function findRepeatedAmount(amountsCents: readonly number[]): number | null {
  const sample = amountsCents.slice(0, AMOUNT_SAMPLE_SIZE);
  return sample.find((amountCents, index) => sample.includes(amountCents, index + 1)) ?? null;
}

/** Returns the most repeated pairs of note and category. `recentExpenses` is newest first. */
export function findFrequentExpenses(recentExpenses: readonly ExpenseDetails[]): FrequentExpense[] {
  const groups = new Map<string, { note: string; categoryId: string; amountsCents: number[] }>();
  for (const { note, categoryId, amountCents } of recentExpenses) {
    const key = `${categoryId} ${normalizeSearchText(note)}`;
    const group = groups.get(key) ?? { note, categoryId, amountsCents: [] };
    group.amountsCents.push(amountCents);
    groups.set(key, group);
  }

  return [...groups.values()]
    .filter(({ note, amountsCents }) => note !== '' && amountsCents.length >= MIN_REPEAT_COUNT)
    .sort((first, second) => second.amountsCents.length - first.amountsCents.length)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ amountsCents, ...group }) => ({
      ...group,
      amountCents: findRepeatedAmount(amountsCents),
    }));
}

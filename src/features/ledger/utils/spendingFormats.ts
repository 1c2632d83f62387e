import type { Region } from '../../../services/Region';
import type { LocalMonth } from '../../../types/calendar';
import { formatMonth } from '../../../utils/dateFormats';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun } from '../../../utils/text';
import type { BudgetScope } from '../types';

/** Returns "1 expense" or "1,204 expenses". */
export function formatExpenseCount(expenseCount: number, region: Region): string {
  return `${formatNumber(expenseCount, region)} ${pluralizeNoun(expenseCount, 'expense')}`;
}

/** Returns "30%", or "<1%" for a share that would round to 0. */
export function formatShare(partCents: number, totalCents: number): string {
  const percent = Math.round((partCents * 100) / totalCents);
  return percent === 0 ? '<1%' : `${percent}%`;
}

/** Returns "for January 2027" or "from January 2027 onwards". */
export function formatBudgetPeriod(month: LocalMonth, scope: BudgetScope): string {
  return scope === 'month' ? `for ${formatMonth(month)}` : `from ${formatMonth(month)} onwards`;
}

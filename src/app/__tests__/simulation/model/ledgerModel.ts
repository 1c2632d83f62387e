import { sumNumbers } from '../../../../utils/sumNumbers';
import { addDays, addMonths, getMonth, getToday } from './calendar';

export const DEFAULT_CATEGORY_NAMES = [
  'Food',
  'Transport',
  'Housing',
  'Utilities',
  'Shopping',
  'Health',
  'Kids',
  'Other',
];

interface ModelExpense {
  note: string;
  date: string;
  categoryName: string;
  amountCents: number;
}

/** `date` is the date of the first occurrence. */
interface ModelRecurringExpense extends ModelExpense {
  frequency: 'weekly' | 'monthly';
  postedCount: number;
}

interface ModelBudget {
  scope: 'month' | 'default';
  month: string;
  limitCents: number;
  alertPercent: number;
}

export interface LedgerModel {
  categories: Record<string, 'active' | 'archived' | 'deleted'>;
  expenses: ModelExpense[];
  recurringExpenses: ModelRecurringExpense[];
  /** In the order in which they were saved. */
  budgets: ModelBudget[];
}

export function createLedgerModel(): LedgerModel {
  return {
    categories: Object.fromEntries(DEFAULT_CATEGORY_NAMES.map(name => [name, 'active'])),
    expenses: [],
    recurringExpenses: [],
    budgets: [],
  };
}

export function listActiveCategoryNames({ categories }: LedgerModel): string[] {
  return Object.keys(categories).filter(name => categories[name] === 'active');
}

function getNextDueDate({ date, frequency, postedCount }: ModelRecurringExpense): string {
  return frequency === 'weekly' ? addDays(date, 7 * postedCount) : addMonths(date, postedCount);
}

export function postRecurringExpenses(ledger: LedgerModel): void {
  for (const recurringExpense of ledger.recurringExpenses) {
    const { note, categoryName, amountCents } = recurringExpense;
    while (getNextDueDate(recurringExpense) <= getToday()) {
      const date = getNextDueDate(recurringExpense);
      ledger.expenses.push({ note, date, categoryName, amountCents });
      recurringExpense.postedCount += 1;
    }
  }
}

function sumAmounts(expenses: ModelExpense[], getKey: (expense: ModelExpense) => string) {
  const totalCentsByKey: Record<string, number> = {};
  for (const expense of expenses) {
    const key = getKey(expense);
    totalCentsByKey[key] = (totalCentsByKey[key] ?? 0) + expense.amountCents;
  }
  return totalCentsByKey;
}

function getAlertLevel(totalCents: number, budget: ModelBudget | undefined) {
  if (!budget || budget.limitCents === 0) return 'none';
  if (totalCents > budget.limitCents) return 'over';
  return totalCents >= (budget.limitCents * budget.alertPercent) / 100 ? 'warn' : 'none';
}

export function summarizeLedger({ categories, expenses, recurringExpenses, budgets }: LedgerModel) {
  const currentMonth = getMonth(getToday());
  const totalCentsByMonth = sumAmounts(expenses, expense => getMonth(expense.date));
  const budget = budgets.findLast(
    ({ scope, month }) => scope === 'default' || month === currentMonth,
  );
  return {
    categories: Object.fromEntries(
      Object.entries(categories).filter(([, status]) => status !== 'deleted'),
    ),
    totalCentsByMonth,
    totalCentsByCategory: sumAmounts(expenses, expense => expense.categoryName),
    recurringCents: sumNumbers(recurringExpenses.map(expense => expense.amountCents)),
    limitCents: budget?.limitCents ?? 0,
    alertLevel: getAlertLevel(totalCentsByMonth[currentMonth] ?? 0, budget),
  };
}

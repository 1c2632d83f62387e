import type { LocalDate, Timestamp } from '../../types/calendar';

export interface CategoryDraft {
  name: string;
  color: string;
  icon: string;
}

export interface Category extends CategoryDraft {
  id: string;
  sortOrder: number;
  archived: 0 | 1;
}

/** The columns that a join with `categories` adds to a row. */
export interface CategoryColumns {
  categoryName: string;
  categoryColor: string;
  categoryIcon: string;
}

/** What an expense has in common with a recurring expense. */
export interface ExpenseDetails {
  amountCents: number;
  categoryId: string;
  note: string;
}

export interface ExpenseDraft extends ExpenseDetails {
  date: LocalDate;
  recurringExpenseId?: string | null;
}

export interface Expense extends Required<ExpenseDraft> {
  id: string;
  /** The result of `normalizeSearchText` for `note`. */
  searchText: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Budget {
  /** 0 means no budget. */
  limitCents: number;
  alertPercent: number;
}

/** `month` applies to one month. `default` applies from one month on. */
export type BudgetScope = 'month' | 'default';

export interface ScopedBudget extends Budget {
  scope: BudgetScope;
}

export type AlertLevel = 'none' | 'warn' | 'over';

export interface BudgetAlert {
  alertedLevel: AlertLevel;
  /** Whether the user closed the banner. */
  dismissed: 0 | 1;
}

export type ListedExpense = Expense & CategoryColumns;

/** `null` accepts every value. */
export interface ExpenseFilter {
  categoryId: string | null;
  date: LocalDate | null;
}

export interface SpendingTotal {
  totalCents: number;
  expenseCount: number;
}

/** The spending of one category on one date. */
export interface DailySpending extends SpendingTotal {
  date: LocalDate;
  categoryId: string;
}

export interface CategorySpending extends SpendingTotal {
  category: Category;
}

export interface FrequentExpense extends Omit<ExpenseDetails, 'amountCents'> {
  /** `null` if the amount varies. */
  amountCents: number | null;
}

export type Frequency = 'weekly' | 'monthly' | 'yearly';

export interface Schedule {
  frequency: Frequency;
  /** Every due date is a whole number of periods after this date. */
  anchorDate: LocalDate;
  /** The earliest due date that has not been posted. */
  nextDueDate: LocalDate;
}

export interface RecurringExpense extends ExpenseDetails, Schedule {
  id: string;
}

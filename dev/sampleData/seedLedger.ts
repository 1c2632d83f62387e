import { upsertBudget } from '../../src/features/ledger/service/budgetRepository';
import { createCategory } from '../../src/features/ledger/service/categoryOperations';
import { insertExpenses } from '../../src/features/ledger/service/expenseRepository';
import { insertDueExpenses } from '../../src/features/ledger/service/recurringExpenseOperations';
import { insertRecurringExpense } from '../../src/features/ledger/service/recurringExpenseRepository';
import { runTransactionWithBudgetAlerts } from '../../src/features/ledger/service/runTransactionWithBudgetAlerts';
import type { ExpenseDetails } from '../../src/features/ledger/types';
import { DEFAULT_CATEGORIES } from '../../src/features/ledger/utils/categoryRules';
import { MAX_AMOUNT_CENTS } from '../../src/features/ledger/utils/parseAmountCents';
import type { Services } from '../../src/services/Services';
import type { LocalDate } from '../../src/types/calendar';
import { getCurrentDate, shiftDate, shiftMonth, toLocalMonth } from '../../src/utils/dates';
import { createRandomSource } from './createRandomSource';
import { BILL_TEMPLATES, PURCHASE_TEMPLATES } from './expenseTemplates';
import type { SampleProfile } from './sampleProfiles';

const LONGEST_NOTE =
  'Replacement kitchen worktops, cupboard doors and handles, including delivery, fitting and recycling.';
const LONGEST_CATEGORY_NAMES: Record<string, string> = {
  Food: 'Supermarkets',
  Housing: 'Home & Decor',
  Shopping: 'Celebrations',
};

interface SampleExpense {
  note: string;
  categoryName: string;
  amountCents: number;
}

/** Spreads the purchases evenly over the history, oldest first. */
function createPurchases(purchaseCount: number, dayCount: number, today: LocalDate) {
  const random = createRandomSource(2);
  const weightedTemplates = PURCHASE_TEMPLATES.flatMap(template =>
    Array.from({ length: template.weight }, () => template),
  );
  // Generating from today backwards gives `baseline` and `large` the same latest purchases.
  return Array.from({ length: purchaseCount }, (_, index) => {
    const { note, categoryName, minCents, maxCents } = random.pickElement(weightedTemplates);
    const date = shiftDate(today, -Math.floor((index * dayCount) / purchaseCount));
    return { note, categoryName, date, amountCents: random.getInteger(minCents, maxCents) };
  }).reverse();
}

/** Covers the bills and the purchases of a month with a margin, in steps of 500.00. */
function calculateLimitCents({ dayCount, expenseCount, usesExtremeValues }: SampleProfile): number {
  const expectedCents = 70_000 + (expenseCount / dayCount) * 70_000;
  return usesExtremeValues ? MAX_AMOUNT_CENTS : Math.ceil(expectedCents / 50_000) * 50_000;
}

export async function seedLedger(services: Services, profile: SampleProfile): Promise<void> {
  const today = getCurrentDate(services.clock);
  const firstMonth = toLocalMonth(shiftDate(today, 1 - profile.dayCount));
  const categoryIdsByName = new Map<string, string>();

  function toExpenseDetails({ note, categoryName, amountCents }: SampleExpense): ExpenseDetails {
    const categoryId = categoryIdsByName.get(categoryName);
    if (!categoryId) throw new Error(`categoryName must be a default, received ${categoryName}`);
    return profile.usesExtremeValues
      ? { categoryId, note: LONGEST_NOTE, amountCents: MAX_AMOUNT_CENTS }
      : { categoryId, note, amountCents };
  }

  await runTransactionWithBudgetAlerts(services, async transaction => {
    for (const draft of DEFAULT_CATEGORIES) {
      const name = (profile.usesExtremeValues && LONGEST_CATEGORY_NAMES[draft.name]) || draft.name;
      const { id } = await createCategory(transaction, services, { ...draft, name });
      categoryIdsByName.set(draft.name, id);
    }

    for (const bill of BILL_TEMPLATES) {
      const anchorDate = shiftDate(`${shiftMonth(firstMonth, 1)}-01`, bill.startDay - 1);
      await insertRecurringExpense(transaction, {
        ...toExpenseDetails(bill),
        id: services.generateId(),
        frequency: bill.frequency,
        anchorDate,
        nextDueDate: anchorDate,
      });
    }
    const { length: billCount } = await insertDueExpenses(transaction, services);

    const purchases = createPurchases(profile.expenseCount - billCount, profile.dayCount, today);
    const drafts = purchases.map(purchase => ({
      ...toExpenseDetails(purchase),
      date: purchase.date,
    }));
    await insertExpenses(transaction, services, drafts);

    const limitCents = calculateLimitCents(profile);
    await upsertBudget(transaction, firstMonth, { scope: 'default', limitCents, alertPercent: 80 });
    return { changedMonths: [toLocalMonth(today)] };
  });
}

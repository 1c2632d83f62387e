import { defineDeviceState } from '../../../database/deviceState';
import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import type { LocalDate, LocalMonth } from '../../../types/calendar';
import { getCurrentDate, toLocalMonth } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import { createCategory } from '../../ledger/service/categoryOperations';
import {
  deleteCategory,
  isCategoryInUse,
  listCategories,
} from '../../ledger/service/categoryRepository';
import { deleteExpenses, insertExpenses } from '../../ledger/service/expenseRepository';
import { runTransactionWithBudgetAlerts } from '../../ledger/service/runTransactionWithBudgetAlerts';
import type { SpendingTotal } from '../../ledger/types';
import { findCategoryByName } from '../../ledger/utils/categoryRules';
import type { ImportPlan } from '../types';
import { splitIntoBatches } from '../utils/batches';
import { sumExpensesByMonth } from './csvRepository';

interface ImportRecord {
  fileName: string;
  importDate: LocalDate;
  expenseIds: string[];
  createdCategoryIds: string[];
}

export type LastImport = Pick<ImportRecord, 'fileName' | 'importDate'> & SpendingTotal;

/** A restore keeps this value. It holds ids, so Undo can never remove any other expense. */
const lastImportState = defineDeviceState<ImportRecord | null>('csv.lastImport', null);

async function createMissingCategories(
  transaction: SqlExecutor,
  services: Services,
  plan: ImportPlan,
) {
  const categories = await listCategories(transaction);
  const idsBySourceName = new Map<string, string>();
  const createdCategoryIds: string[] = [];
  for (const { sourceName, category: draft } of plan.categoryMappings) {
    let category = findCategoryByName(categories, draft.name);
    if (!category) {
      category = await createCategory(transaction, services, draft);
      categories.push(category);
      createdCategoryIds.push(category.id);
    }
    idsBySourceName.set(sourceName, category.id);
  }
  return { idsBySourceName, createdCategoryIds };
}

export async function importExpenses(services: Services, plan: ImportPlan): Promise<void> {
  if (plan.question) {
    throw new Error(`plan.question must be null, received one for ${plan.question.field}`);
  }
  await runTransactionWithBudgetAlerts(services, async transaction => {
    const { idsBySourceName, createdCategoryIds } = await createMissingCategories(
      transaction,
      services,
      plan,
    );
    const expenseIds: string[] = [];
    const changedMonths: LocalMonth[] = [];
    // insertExpenses prepares all of its drafts at once, which would block the UI for a large file.
    for (const batch of splitIntoBatches(plan.expenses)) {
      const drafts = batch.map(({ date, amountCents, note, sourceCategoryName }) => ({
        date,
        amountCents,
        note,
        categoryId: idsBySourceName.get(sourceCategoryName) ?? '',
      }));
      expenseIds.push(...(await insertExpenses(transaction, services, drafts)));
      changedMonths.push(...new Set(batch.map(expense => toLocalMonth(expense.date))));
    }
    await lastImportState.writeValue(transaction, {
      fileName: plan.file.name,
      importDate: getCurrentDate(services.clock),
      expenseIds,
      createdCategoryIds,
    });
    return { changedMonths };
  });
}

/** Totals the last import's expenses that still exist, or resolves with `null` if none does. */
export async function readLastImport(executor: SqlExecutor): Promise<LastImport | null> {
  const record = await lastImportState.readValue(executor);
  const monthTotals = await sumExpensesByMonth(executor, record?.expenseIds ?? []);
  if (!record || monthTotals.length === 0) return null;
  return {
    fileName: record.fileName,
    importDate: record.importDate,
    expenseCount: sumNumbers(monthTotals.map(total => total.expenseCount)),
    totalCents: sumNumbers(monthTotals.map(total => total.totalCents)),
  };
}

async function deleteUnusedCategories(transaction: SqlExecutor, ids: readonly string[]) {
  const categories = await listCategories(transaction);
  // The ledger needs one active category.
  if (categories.every(category => category.archived || ids.includes(category.id))) return;
  for (const id of ids) {
    if (!(await isCategoryInUse(transaction, id))) await deleteCategory(transaction, id);
  }
}

/** Deletes the last import's expenses, and the categories that it created and nothing else uses. */
export async function undoLastImport(services: Services): Promise<void> {
  await runTransactionWithBudgetAlerts(services, async transaction => {
    const record = await lastImportState.readValue(transaction);
    const monthTotals = await sumExpensesByMonth(transaction, record?.expenseIds ?? []);
    if (record && monthTotals.length > 0) {
      await deleteExpenses(transaction, record.expenseIds);
      await deleteUnusedCategories(transaction, record.createdCategoryIds);
    }
    await lastImportState.writeValue(transaction, null);
    return { changedMonths: monthTotals.map(total => total.month) };
  });
}

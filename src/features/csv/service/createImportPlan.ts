import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import type { DateRange } from '../../../types/calendar';
import { getCurrentDate } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import { listCategories } from '../../ledger/service/categoryRepository';
import type { CsvFile, ImportOptions, ImportPlan, ParsedExpense, SkippedRow } from '../types';
import { visitInBatches } from '../utils/batches';
import { classifyRows } from '../utils/classifyRows';
import { guessFormat } from '../utils/guessFormat';
import { mapCategories } from '../utils/mapCategories';
import { countExpensesByDateAndAmount } from './csvRepository';

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  formatOverrides: {},
  categoryOverrides: new Map(),
  includesRecorded: false,
  includesTransfers: false,
};

function getMatchKey({ date, amountCents }: Pick<ParsedExpense, 'date' | 'amountCents'>): string {
  return `${date} ${amountCents}`;
}

function getDateRange(expenses: readonly ParsedExpense[]): DateRange | null {
  const dates = [...new Set(expenses.map(expense => expense.date))].sort();
  const [startDate] = dates;
  const endDate = dates.at(-1);
  return startDate && endDate ? { startDate, endDate } : null;
}

/** Counts, by match key, the recorded expenses in the period that `expenses` cover. */
async function readRecordedCounts(executor: SqlExecutor, expenses: readonly ParsedExpense[]) {
  const dateRange = getDateRange(expenses);
  const groups = dateRange ? await countExpensesByDateAndAmount(executor, dateRange) : [];
  const counts = new Map<string, number>();
  await visitInBatches(groups, group => counts.set(getMatchKey(group), group.expenseCount));
  return counts;
}

/** Writes nothing. Each recorded expense matches at most one row of `file`. */
export async function createImportPlan(
  { clock, database }: Services,
  file: CsvFile,
  options: ImportOptions,
): Promise<ImportPlan> {
  const { format, question } = guessFormat(file.rows, options.formatOverrides);
  const results = await classifyRows(file.rows, {
    format,
    today: getCurrentDate(clock),
    includesTransfers: options.includesTransfers,
  });
  const expensesToMatch = options.includesRecorded
    ? []
    : results.filter(result => 'date' in result);
  const unmatchedCounts = await readRecordedCounts(database, expensesToMatch);

  function consumeMatch(expense: ParsedExpense): boolean {
    const matchKey = getMatchKey(expense);
    const unmatchedCount = unmatchedCounts.get(matchKey) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(matchKey, unmatchedCount - 1);
    return unmatchedCount > 0;
  }

  const expenses: ParsedExpense[] = [];
  const skippedRows: SkippedRow[] = [];
  await visitInBatches(results, result => {
    if ('reason' in result) skippedRows.push(result);
    else if (consumeMatch(result)) skippedRows.push({ row: result.row, reason: 'recorded' });
    else expenses.push(result);
  });

  const categories = await listCategories(database);
  return {
    file,
    options,
    format,
    question,
    expenses,
    totalCents: sumNumbers(expenses.map(expense => expense.amountCents)),
    dateRange: getDateRange(expenses),
    skippedRows,
    categoryMappings: await mapCategories(expenses, categories, options.categoryOverrides),
    categories,
  };
}

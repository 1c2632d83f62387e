import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { readEntryOptions } from '../service/readEntryOptions';
import { listRecurringExpenses } from '../service/recurringExpenseRepository';

export function useRecurringExpenses() {
  return useDatabaseQuery(['recurringExpenses'], async database => ({
    recurringExpenses: await listRecurringExpenses(database),
    entryOptions: await readEntryOptions(database),
  }));
}

import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listCategories } from '../service/categoryRepository';
import { listRecurringExpenses } from '../service/recurringExpenseRepository';

export function useRecurringExpenses() {
  return useDatabaseQuery(['recurringExpenses'], async database => ({
    recurringExpenses: await listRecurringExpenses(database),
    categories: await listCategories(database),
  }));
}

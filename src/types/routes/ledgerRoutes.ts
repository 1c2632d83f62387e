export type LedgerRoutes = {
  Categories: undefined;
  ExpenseSearch: undefined;
  RecurringExpenses: undefined;
};

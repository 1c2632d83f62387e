import { defineDeviceState } from '../../../database/deviceState';

/** The id of the category that the next new expense starts with. */
export const lastUsedCategoryState = defineDeviceState<string | null>('lastUsedCategoryId', null);

/** Distinguishes a ledger that the user emptied from one that never had an expense. */
export const hasRemovedExpenseState = defineDeviceState('hasRemovedExpense', false);

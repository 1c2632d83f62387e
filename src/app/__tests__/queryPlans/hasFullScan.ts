import type { QueryPlan } from './recordQueryPlans';

/** These hold a few dozen rows at most, however long the app is used. */
const SMALL_TABLE_NAMES = ['advice', 'categories', 'goals', 'recurringExpenses'];

/** Returns whether `plan` reads or sorts every row of a table that grows. */
export function hasFullScan({ sql, steps }: QueryPlan): boolean {
  const isSorted = steps.some(step => step.startsWith('USE TEMP B-TREE'));
  const stopsAtLimit = !isSorted && /ORDER BY [^()]+ LIMIT [^()]+$/.test(sql);

  return steps.some((step, stepIndex) => {
    const [, accessMethod, tableName] = /^(SCAN|SEARCH) ([a-z]\w*)/.exec(step) ?? [];
    if (!tableName || SMALL_TABLE_NAMES.includes(tableName)) return false;
    // json_each reads a parameter, not a table.
    if (tableName === 'json_each') return false;
    // Only the outermost loop ends at LIMIT.
    if (accessMethod === 'SCAN') return !(stopsAtLimit && stepIndex === 0);
    // SQLite also reports an unindexed min() or max(), and an automatic index, as a SEARCH.
    return !step.includes(' USING ') || step.includes(' AUTOMATIC ');
  });
}

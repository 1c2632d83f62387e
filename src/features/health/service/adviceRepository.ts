import { insertRows } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import type { Advice } from '../types';

/** Lists the advice in the order that `replaceAdvice` received it. */
export function listAdvice(executor: SqlExecutor): Promise<Advice[]> {
  return executor.queryRows('SELECT generatedOn, ruleId, title, text FROM advice ORDER BY rowid');
}

export async function replaceAdvice(
  transaction: SqlExecutor,
  { generateId }: Services,
  adviceList: readonly Advice[],
): Promise<void> {
  const rows = adviceList.map(advice => ({ id: generateId(), ...advice }));
  await transaction.executeStatement('DELETE FROM advice');
  await insertRows(transaction, 'advice', rows);
}

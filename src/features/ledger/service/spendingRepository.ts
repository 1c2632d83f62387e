import { queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { DateRange } from '../../../types/calendar';

export async function readTotalCents(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<number> {
  const { totalCents } = await queryRequiredRow<{ totalCents: number }>(
    executor,
    'SELECT coalesce(sum(amountCents), 0) AS totalCents FROM expenses WHERE date BETWEEN ? AND ?',
    [startDate, endDate],
  );
  return totalCents;
}

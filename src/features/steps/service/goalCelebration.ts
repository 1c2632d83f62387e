import { defineDeviceState } from '../../../database/deviceState';
import type { Database } from '../../../services/Database';
import type { LocalDate } from '../../../types/calendar';

const lastCelebrationDateState = defineDeviceState<LocalDate | null>(
  'lastGoalCelebrationDate',
  null,
);

/** Records the celebration of `date`. Resolves with `false` if it was already recorded. */
export function claimGoalCelebration(database: Database, date: LocalDate): Promise<boolean> {
  return database.runTransaction(async transaction => {
    if ((await lastCelebrationDateState.readValue(transaction)) === date) return false;
    await lastCelebrationDateState.writeValue(transaction, date);
    return true;
  });
}

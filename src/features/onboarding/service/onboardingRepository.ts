import { queryOptionalRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import { readSettings } from '../../preferences/service/settingsRepository';
import { healthAccessRequestedState } from '../../steps/service/healthSyncState';

const USER_RECORD_TABLES = [
  'goals',
  'readings',
  'expenses',
  'budgets',
  'clothingItems',
  'workouts',
];

/** Valid until first launch completes: before that, only a restore can have stored this data. */
export async function hasRestoredData(executor: SqlExecutor): Promise<boolean> {
  const canHaveSyncedSteps = await healthAccessRequestedState.readValue(executor);
  const tableNames = canHaveSyncedSteps
    ? USER_RECORD_TABLES
    : [...USER_RECORD_TABLES, 'dailySteps'];
  for (const tableName of tableNames) {
    if (await queryOptionalRow(executor, `SELECT 1 FROM ${tableName} LIMIT 1`)) return true;
  }
  return (await readSettings(executor)).weightKg !== null;
}

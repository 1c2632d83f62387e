import type { SqlExecutor } from '../../../services/Database';
import type { DailyStepTotal } from '../../../services/HealthStore';
import type { Services } from '../../../services/Services';
import type { LocalDate } from '../../../types/calendar';
import { clampNumber } from '../../../utils/clampNumber';
import { countDaysBetween, getCurrentDate } from '../../../utils/dates';
import type { HealthAccessStatus } from '../types';
import { findLastHealthDate } from './dailyStepsRepository';
import { applyStepTotals } from './dailyTotals';
import {
  healthAccessRequestedState,
  lastAccessStatusState,
  lastSyncDateState,
} from './healthSyncState';

const MIN_SYNC_DAY_COUNT = 30;
const MAX_SYNC_DAY_COUNT = 365;

interface HealthReadResult {
  readDate: LocalDate;
  status: HealthAccessStatus;
  /** `null` without access. */
  totals: DailyStepTotal[] | null;
}

async function countDaysToSync(executor: SqlExecutor, today: LocalDate): Promise<number> {
  const lastSyncDate = await lastSyncDateState.readValue(executor);
  // After a restore, the stored steps can end long before this phone's last sync.
  const lastHealthDate = await findLastHealthDate(executor, today);
  const elapsedDayCount = Math.max(
    countDaysBetween(lastSyncDate ?? today, today),
    countDaysBetween(lastHealthDate ?? today, today),
  );
  return clampNumber(elapsedDayCount + 1, MIN_SYNC_DAY_COUNT, MAX_SYNC_DAY_COUNT);
}

export async function readHealthStore({
  clock,
  database,
  healthStore,
}: Services): Promise<HealthReadResult> {
  const readDate = getCurrentDate(clock);
  const availability = await healthStore.getAvailability();
  if (availability !== 'available') return { readDate, status: availability, totals: null };

  const isRequested = await healthAccessRequestedState.readValue(database);
  if (!isRequested) return { readDate, status: 'not-requested', totals: null };

  const totals = await healthStore.getDailySteps(await countDaysToSync(database, readDate));
  if (totals === 'denied') return { readDate, status: 'denied', totals: null };
  return { readDate, status: totals.length > 0 ? 'granted' : 'no-steps', totals };
}

/** Writes only what differs. Resolves with whether any steps, points or the status changed. */
export async function saveHealthReadResult(
  transaction: SqlExecutor,
  services: Services,
  { readDate, status, totals }: HealthReadResult,
): Promise<boolean> {
  const hasNewStatus = status !== (await lastAccessStatusState.readValue(transaction));
  if (hasNewStatus) await lastAccessStatusState.writeValue(transaction, status);
  if (totals === null) return hasNewStatus;

  if (readDate !== (await lastSyncDateState.readValue(transaction))) {
    await lastSyncDateState.writeValue(transaction, readDate);
  }
  const hasNewTotals = await applyStepTotals(transaction, services, totals);
  return hasNewStatus || hasNewTotals;
}

import { defineDeviceState } from '../../../database/deviceState';
import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import type { LocalDate } from '../../../types/calendar';
import { countDaysBetween, getCurrentDate, toLocalDate } from '../../../utils/dates';
import type { RestorePlan } from '../types';
import { hasStoredRecords } from './tableRepository';

const REMINDER_INTERVAL_DAYS = 30;

export const lastBackupDateState = defineDeviceState<LocalDate | null>('lastBackupDate', null);

/** Counts the restores on this phone. First launch reads it to skip what a file has supplied. */
export const restoreCountState = defineDeviceState('restoreCount', 0);

/** The date of the first use, the last backup or the last dismissal, whichever happened last. */
const intervalStartDateState = defineDeviceState<LocalDate | null>('backupIntervalStartDate', null);

/** Hides the reminder for another interval. */
export function restartReminderInterval({ clock, database }: Services): Promise<void> {
  return intervalStartDateState.writeValue(database, getCurrentDate(clock));
}

/** Starts the interval on the first day of use, and again if the clock was set back before it. */
export async function ensureReminderInterval(services: Services): Promise<void> {
  const startDate = await intervalStartDateState.readValue(services.database);
  if (startDate === null || startDate > getCurrentDate(services.clock)) {
    await restartReminderInterval(services);
  }
}

export function recordBackup({ clock, database }: Services): Promise<void> {
  const today = getCurrentDate(clock);
  return database.runTransaction(async transaction => {
    await lastBackupDateState.writeValue(transaction, today);
    await intervalStartDateState.writeValue(transaction, today);
  });
}

/** On a phone that has made no backup, a restored one counts as the last. An export does not. */
export async function recordRestore(
  transaction: SqlExecutor,
  { exportedAt, extractedPhotos }: RestorePlan,
): Promise<void> {
  const restoreCount = await restoreCountState.readValue(transaction);
  await restoreCountState.writeValue(transaction, restoreCount + 1);
  if (!extractedPhotos || (await lastBackupDateState.readValue(transaction)) !== null) return;

  const backupDate = toLocalDate(new Date(exportedAt));
  const startDate = await intervalStartDateState.readValue(transaction);
  await lastBackupDateState.writeValue(transaction, backupDate);
  if (startDate !== null && startDate < backupDate) {
    await intervalStartDateState.writeValue(transaction, backupDate);
  }
}

export async function isReminderDue(executor: SqlExecutor, today: LocalDate): Promise<boolean> {
  const startDate = (await intervalStartDateState.readValue(executor)) ?? today;
  return countDaysBetween(startDate, today) >= REMINDER_INTERVAL_DAYS && hasStoredRecords(executor);
}

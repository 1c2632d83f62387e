import { defineDeviceState } from '../../../database/deviceState';
import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import type { LocalDate } from '../../../types/calendar';
import { countDaysBetween, getCurrentDate } from '../../../utils/dates';
import { hasStoredRecords } from './tableRepository';

const REMINDER_INTERVAL_DAYS = 30;

export const lastBackupDateState = defineDeviceState<LocalDate | null>('lastBackupDate', null);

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

/** On a phone that has made no backup, the one that it was restored from counts as the last. */
export async function recordRestoredBackup(
  transaction: SqlExecutor,
  backupDate: LocalDate,
): Promise<void> {
  if ((await lastBackupDateState.readValue(transaction)) === null) {
    await lastBackupDateState.writeValue(transaction, backupDate);
  }
}

export async function isReminderDue(executor: SqlExecutor, today: LocalDate): Promise<boolean> {
  const startDate = (await intervalStartDateState.readValue(executor)) ?? today;
  return countDaysBetween(startDate, today) >= REMINDER_INTERVAL_DAYS && hasStoredRecords(executor);
}

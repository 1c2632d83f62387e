import type { LocalDate } from '../../../types/calendar';
import { formatDate, formatRelativeDate } from '../../../utils/dateFormats';
import { countDaysBetween } from '../../../utils/dates';

/** Returns "Never", "Today", "Monday", "28 Dec" or "Dec 2025", which all fit beside a row's title. */
export function formatBackupDate(backupDate: LocalDate | null, today: LocalDate): string {
  if (backupDate === null) return 'Never';
  const ageDays = countDaysBetween(backupDate, today);
  if (ageDays < 7) return formatRelativeDate(backupDate, today);
  return formatDate(backupDate, ageDays < 365 ? 'd MMM' : 'MMM yyyy');
}

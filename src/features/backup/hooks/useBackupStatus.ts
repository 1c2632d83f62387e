import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { isReminderDue, lastBackupDateState } from '../service/backupHistory';

/** Returns `undefined` until the status has loaded. */
export function useBackupStatus() {
  const today = useCurrentDate();
  const { data } = useDatabaseQuery(
    ['backupStatus', today],
    async database => ({
      lastBackupDate: await lastBackupDateState.readValue(database),
      isReminderDue: await isReminderDue(database, today),
    }),
    { keepsPreviousData: true },
  );
  return data;
}

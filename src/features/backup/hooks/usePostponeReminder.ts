import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { restartReminderInterval } from '../service/backupHistory';

export function usePostponeReminder(): () => void {
  return useDatabaseMutation(restartReminderInterval).runMutation;
}

import { useBackupStatus } from '../hooks/useBackupStatus';
import { BackupReminderBar } from './BackupReminderBar';

/** Mounted at launch. The bar is a separate module so that its export code loads only when due. */
export function BackupReminder() {
  const backupStatus = useBackupStatus();
  if (!backupStatus?.isReminderDue) return null;
  return <BackupReminderBar lastBackupDate={backupStatus.lastBackupDate} />;
}

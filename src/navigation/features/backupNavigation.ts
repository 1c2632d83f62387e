import { BackupReminder } from '../../features/backup/components/BackupReminder';
import { RestoreScreen } from '../../features/backup/screens/RestoreScreen';
import type { FeatureNavigation } from '../types';

export const backupNavigation: FeatureNavigation = {
  TabBarAccessory: BackupReminder,
  stackScreens: [{ name: 'Restore', getComponent: () => RestoreScreen }],
};

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BackupRoutes } from './backupRoutes';
import type { CsvRoutes } from './csvRoutes';
import type { HealthRoutes } from './healthRoutes';
import type { LedgerRoutes } from './ledgerRoutes';
import type { ReadingsRoutes } from './readingsRoutes';
import type { SettingsRoutes } from './settingsRoutes';
import type { StepsRoutes } from './stepsRoutes';
import type { WardrobeRoutes } from './wardrobeRoutes';
import type { WorkoutRoutes } from './workoutRoutes';

export type TabRoutes = Record<'Steps' | 'Ledger' | 'Wardrobe' | 'Workout' | 'Health', undefined>;

/** The parameters of every route in the root stack. */
export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & BackupRoutes &
  CsvRoutes &
  HealthRoutes &
  LedgerRoutes &
  ReadingsRoutes &
  SettingsRoutes &
  StepsRoutes &
  WardrobeRoutes &
  WorkoutRoutes;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

import type { FeatureNavigation } from '../types';
import { backupNavigation } from './backupNavigation';
import { csvNavigation } from './csvNavigation';
import { healthNavigation } from './healthNavigation';
import { ledgerNavigation } from './ledgerNavigation';
import { readingsNavigation } from './readingsNavigation';
import { settingsNavigation } from './settingsNavigation';
import { stepsNavigation } from './stepsNavigation';
import { wardrobeNavigation } from './wardrobeNavigation';
import { workoutNavigation } from './workoutNavigation';

/** In the order of the tabs. */
const FEATURES: readonly FeatureNavigation[] = [
  stepsNavigation,
  ledgerNavigation,
  wardrobeNavigation,
  workoutNavigation,
  healthNavigation,
  readingsNavigation,
  csvNavigation,
  backupNavigation,
  settingsNavigation,
];

export const TABS = FEATURES.flatMap(feature => feature.tab ?? []);
export const TAB_BAR_ACCESSORIES = FEATURES.flatMap(feature => feature.TabBarAccessory ?? []);
export const STACK_SCREENS = FEATURES.flatMap(feature => feature.stackScreens);

import type { FeatureNavigation } from '../types';

export const backupNavigation: FeatureNavigation = { stackScreens: [] };

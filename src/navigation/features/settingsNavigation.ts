import type { FeatureNavigation } from '../types';

export const settingsNavigation: FeatureNavigation = { stackScreens: [] };

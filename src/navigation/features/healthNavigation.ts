import type { FeatureNavigation } from '../types';

export const healthNavigation: FeatureNavigation = { stackScreens: [] };

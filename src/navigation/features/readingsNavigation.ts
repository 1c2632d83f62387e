import type { FeatureNavigation } from '../types';

export const readingsNavigation: FeatureNavigation = { stackScreens: [] };

import type { FeatureNavigation } from '../types';

export const csvNavigation: FeatureNavigation = { stackScreens: [] };

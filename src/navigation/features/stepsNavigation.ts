import type { FeatureNavigation } from '../types';

export const stepsNavigation: FeatureNavigation = { stackScreens: [] };

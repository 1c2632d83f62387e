import type { FeatureNavigation } from '../types';

export const workoutNavigation: FeatureNavigation = { stackScreens: [] };

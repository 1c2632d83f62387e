import type { FeatureNavigation } from '../types';

export const wardrobeNavigation: FeatureNavigation = { stackScreens: [] };

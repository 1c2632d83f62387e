import type { FeatureNavigation } from '../types';

export const ledgerNavigation: FeatureNavigation = { stackScreens: [] };

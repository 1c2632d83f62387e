import { ReadingsHistoryScreen } from '../../features/readings/screens/ReadingsHistoryScreen';
import type { FeatureNavigation } from '../types';

export const readingsNavigation: FeatureNavigation = {
  stackScreens: [{ name: 'ReadingsHistory', getComponent: () => ReadingsHistoryScreen }],
};

import Footprints from 'lucide-react-native/icons/footprints';
import { BlessingsScreen } from '../../features/steps/screens/BlessingsScreen';
import { StepHistoryScreen } from '../../features/steps/screens/StepHistoryScreen';
import { StepsScreen } from '../../features/steps/screens/StepsScreen';
import type { FeatureNavigation } from '../types';

export const stepsNavigation: FeatureNavigation = {
  tab: { name: 'Steps', icon: Footprints, getComponent: () => StepsScreen },
  stackScreens: [
    { name: 'Blessings', getComponent: () => BlessingsScreen },
    { name: 'StepHistory', getComponent: () => StepHistoryScreen },
  ],
};

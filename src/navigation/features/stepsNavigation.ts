import Footprints from 'lucide-react-native/icons/footprints';
import { StepsScreen } from '../../features/steps/screens/StepsScreen';
import type { FeatureNavigation } from '../types';

export const stepsNavigation: FeatureNavigation = {
  tab: { name: 'Steps', icon: Footprints, getComponent: () => StepsScreen },
  stackScreens: [],
};

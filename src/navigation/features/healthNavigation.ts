import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { HealthScreen } from '../../features/health/screens/HealthScreen';
import { ReportScreen } from '../../features/health/screens/ReportScreen';
import { ReportsScreen } from '../../features/health/screens/ReportsScreen';
import type { FeatureNavigation } from '../types';

export const healthNavigation: FeatureNavigation = {
  tab: { name: 'Health', icon: HeartPulse, getComponent: () => HealthScreen },
  stackScreens: [
    { name: 'Reports', getComponent: () => ReportsScreen },
    { name: 'Report', getComponent: () => ReportScreen },
  ],
};

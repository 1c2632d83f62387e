import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import PersonRunning from 'lucide-react-native/icons/person-running';
import type { IconComponent } from '../types/icon';
import { ACCENT_COLORS } from './colors';

export type WorkoutMode = 'aerobic' | 'running' | 'cycling' | 'walking';

export const MODE_TITLES: Record<WorkoutMode, string> = {
  aerobic: 'Aerobic',
  running: 'Running',
  cycling: 'Cycling',
  walking: 'Walking',
};

export const MODE_ICONS: Record<WorkoutMode, { icon: IconComponent; color: string }> = {
  aerobic: { icon: Activity, color: ACCENT_COLORS.pink },
  running: { icon: PersonRunning, color: ACCENT_COLORS.orange },
  cycling: { icon: Bike, color: ACCENT_COLORS.green },
  walking: { icon: Footprints, color: ACCENT_COLORS.blue },
};

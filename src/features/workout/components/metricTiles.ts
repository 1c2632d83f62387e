import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import { ACCENT_COLORS } from '../../../constants/colors';

/** The fixed props of each metric's `FigureTile`. */
export const METRIC_TILES = {
  time: { label: 'Time', hasShortLabel: true, icon: Timer, iconColor: ACCENT_COLORS.violet },
  distance: {
    label: 'Distance',
    hasShortLabel: true,
    icon: MapPin,
    iconColor: ACCENT_COLORS.green,
  },
  pace: { label: 'Pace', hasShortLabel: true, icon: Gauge, iconColor: ACCENT_COLORS.violet },
  speed: { label: 'Speed', hasShortLabel: true, icon: Gauge, iconColor: ACCENT_COLORS.violet },
  steps: { label: 'Steps', hasShortLabel: true, icon: Footprints, iconColor: ACCENT_COLORS.blue },
  calories: {
    label: 'Calories',
    hasShortLabel: true,
    icon: Flame,
    iconColor: ACCENT_COLORS.orange,
  },
};

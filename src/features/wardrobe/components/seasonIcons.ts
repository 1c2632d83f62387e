import Flower2 from 'lucide-react-native/icons/flower-2';
import Leaf from 'lucide-react-native/icons/leaf';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import { ACCENT_COLORS } from '../../../constants/colors';
import type { IconComponent } from '../../../types/icon';
import type { Season } from '../types';

export const SEASON_ICONS: Record<Season, { icon: IconComponent; color: string }> = {
  spring: { icon: Flower2, color: ACCENT_COLORS.pink },
  summer: { icon: Sun, color: ACCENT_COLORS.amber },
  autumn: { icon: Leaf, color: ACCENT_COLORS.orange },
  winter: { icon: Snowflake, color: ACCENT_COLORS.cyan },
};

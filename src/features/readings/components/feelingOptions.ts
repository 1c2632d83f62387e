import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import { ACCENT_COLORS } from '../../../constants/colors';
import type { IconComponent } from '../../../types/icon';
import type { Feeling } from '../types';

interface FeelingOption {
  feeling: Feeling;
  label: string;
  icon: IconComponent;
  color: string;
}

export const FEELING_OPTIONS: readonly FeelingOption[] = [
  { feeling: 'great', label: 'Great', icon: FaceGrinning, color: ACCENT_COLORS.green },
  { feeling: 'ok', label: 'OK', icon: FaceSlightlySmiling, color: ACCENT_COLORS.blue },
  { feeling: 'tired', label: 'Tired', icon: FaceNeutral, color: ACCENT_COLORS.violet },
  { feeling: 'unwell', label: 'Unwell', icon: FaceSlightlyFrowning, color: ACCENT_COLORS.orange },
];

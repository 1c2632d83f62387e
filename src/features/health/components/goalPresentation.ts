import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Timer from 'lucide-react-native/icons/timer';
import { ACCENT_COLORS } from '../../../constants/colors';
import type { IconComponent } from '../../../types/icon';
import type { GoalKind } from '../../goals/types';

interface GoalPresentation {
  cardTitle: string;
  editorTitle: string;
  fieldLabel: string;
  icon: IconComponent;
  color: string;
  presetTargets: readonly number[];
}

export const GOAL_PRESENTATIONS: Record<GoalKind, GoalPresentation> = {
  daily_steps: {
    cardTitle: 'Steps today',
    editorTitle: 'Step goal',
    fieldLabel: 'Steps per day',
    icon: Footprints,
    color: ACCENT_COLORS.blue,
    presetTargets: [6_000, 8_000, 10_000, 12_000],
  },
  weekly_workouts: {
    cardTitle: 'Workouts this week',
    editorTitle: 'Workout goal',
    fieldLabel: 'Workouts per week',
    icon: Dumbbell,
    color: ACCENT_COLORS.orange,
    presetTargets: [2, 3, 4, 5],
  },
  weekly_active_min: {
    cardTitle: 'Active minutes',
    editorTitle: 'Active minutes goal',
    fieldLabel: 'Active minutes per week',
    icon: Timer,
    color: ACCENT_COLORS.violet,
    presetTargets: [75, 150, 225, 300],
  },
};

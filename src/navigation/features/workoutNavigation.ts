import Timer from 'lucide-react-native/icons/timer';
import { SessionBar } from '../../features/workout/components/SessionBar';
import { LiveWorkoutScreen } from '../../features/workout/screens/LiveWorkoutScreen';
import { WorkoutDetailScreen } from '../../features/workout/screens/WorkoutDetailScreen';
import { WorkoutHistoryScreen } from '../../features/workout/screens/WorkoutHistoryScreen';
import { WorkoutScreen } from '../../features/workout/screens/WorkoutScreen';
import { WorkoutSplitsScreen } from '../../features/workout/screens/WorkoutSplitsScreen';
import type { FeatureNavigation } from '../types';

export const workoutNavigation: FeatureNavigation = {
  tab: { name: 'Workout', icon: Timer, getComponent: () => WorkoutScreen },
  TabBarAccessory: SessionBar,
  stackScreens: [
    {
      name: 'LiveWorkout',
      getComponent: () => LiveWorkoutScreen,
      options: { animation: 'slide_from_bottom' },
    },
    { name: 'WorkoutHistory', getComponent: () => WorkoutHistoryScreen },
    { name: 'WorkoutDetail', getComponent: () => WorkoutDetailScreen },
    { name: 'WorkoutSplits', getComponent: () => WorkoutSplitsScreen },
  ],
};

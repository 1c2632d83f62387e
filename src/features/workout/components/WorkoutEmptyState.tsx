import Timer from 'lucide-react-native/icons/timer';
import { Button } from '../../../components/Button';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { EmptyState } from '../../../components/states/EmptyState';
import { MODE_ICONS } from '../../../constants/workoutModes';
import type { LabeledAction } from '../../../types/action';

interface WorkoutEmptyStateProps {
  title: string;
  message: string;
  action: LabeledAction;
}

export function WorkoutEmptyState({ action, ...texts }: WorkoutEmptyStateProps) {
  return (
    <ScreenScrollView>
      <EmptyState {...texts} icon={Timer} smallIcons={Object.values(MODE_ICONS)}>
        <Button {...action} />
      </EmptyState>
    </ScreenScrollView>
  );
}

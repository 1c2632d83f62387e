import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { TabHeader } from '../../../components/screen/TabHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import type { WorkoutMode } from '../../../constants/workoutModes';
import { useServices } from '../../../hooks/useServices';
import { RecentWorkouts } from '../components/RecentWorkouts';
import { SessionCard } from '../components/SessionCard';
import { StartPanel } from '../components/StartPanel';
import { WorkoutSheet } from '../components/WorkoutSheet';
import { useWorkoutOverview } from '../hooks/useWorkoutQueries';
import { useRecorderValue } from '../hooks/useWorkoutRecorder';
import { formatTotals } from '../utils/workoutFormats';
import { DEFAULT_MODE } from '../utils/workoutModes';

export function WorkoutScreen() {
  const { region } = useServices();
  const query = useWorkoutOverview();
  const hasSession = useRecorderValue(({ session }) => session !== null);
  const [chosenMode, setChosenMode] = useState<WorkoutMode | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedMode = chosenMode ?? query.data?.recentWorkouts[0]?.mode ?? DEFAULT_MODE;

  return (
    <Screen
      header={
        <TabHeader
          title="Workout"
          overline={
            query.data
              ? `${formatTotals(query.data.weekTotals, region)} this\u00A0week`
              : 'This week'
          }
          actions={
            <IconButton label="Add past workout" icon={Plus} onPress={() => setIsSheetOpen(true)} />
          }
        />
      }
    >
      <QueryContent query={query} skeletonHeights={[127, 127, 50, 250]}>
        {({ recentWorkouts }) => (
          <ScreenScrollView>
            {hasSession ? (
              <SessionCard />
            ) : (
              <StartPanel selectedMode={selectedMode} onSelectMode={setChosenMode} />
            )}
            <RecentWorkouts workouts={recentWorkouts} />
          </ScreenScrollView>
        )}
      </QueryContent>
      {isSheetOpen && (
        <WorkoutSheet initialMode={selectedMode} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

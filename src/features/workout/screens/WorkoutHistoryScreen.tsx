import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { WorkoutEmptyState } from '../components/WorkoutEmptyState';
import { WorkoutList } from '../components/WorkoutList';
import { WorkoutSheet } from '../components/WorkoutSheet';
import { useWorkoutHistory } from '../hooks/useWorkoutQueries';

export function WorkoutHistoryScreen() {
  const { query, loadNextPage } = useWorkoutHistory();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addAction = { label: 'Add past workout', onPress: () => setIsSheetOpen(true) };
  const hasWorkouts = Boolean(query.data?.length);

  return (
    <Screen
      header={
        <StackHeader
          title="History"
          actions={hasWorkouts && <IconButton {...addAction} icon={Plus} />}
        />
      }
    >
      <QueryContent query={query} skeletonHeights={[250, 310]}>
        {workouts =>
          hasWorkouts ? (
            <WorkoutList workouts={workouts} onEndReached={loadNextPage} />
          ) : (
            <WorkoutEmptyState
              title="No workouts yet"
              message="Every workout you save shows up here, month by month."
              action={addAction}
            />
          )
        }
      </QueryContent>
      {isSheetOpen && <WorkoutSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

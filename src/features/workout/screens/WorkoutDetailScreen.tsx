import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import type { StackScreenProps } from '../../../types/routes';
import { WorkoutDetails } from '../components/WorkoutDetails';
import { WorkoutEmptyState } from '../components/WorkoutEmptyState';
import { WorkoutSheet } from '../components/WorkoutSheet';
import { useWorkout } from '../hooks/useWorkoutQueries';
import { deleteWorkout } from '../service/workoutOperations';

export function WorkoutDetailScreen({ navigation, route }: StackScreenProps<'WorkoutDetail'>) {
  const query = useWorkout(route.params.workoutId);
  const workout = query.data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runMutation: runDelete } = useDatabaseMutation(deleteWorkout, {
    successMessage: 'Workout deleted',
    getErrorMessage: () => "Couldn't delete. Please try again.",
    onSuccess: () => navigation.goBack(),
  });

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this workout?',
      message: "Any blessings it earned go with it. That day's step count stays.",
      confirmLabel: 'Delete',
    });
    if (isConfirmed && workout) runDelete(workout);
  }

  const actions = (
    <>
      <IconButton label="Edit workout" icon={Pencil} onPress={() => setIsSheetOpen(true)} />
      <IconButton label="Delete workout" icon={Trash2} color="danger" onPress={confirmDelete} />
    </>
  );
  return (
    <Screen header={<StackHeader title="Workout" actions={workout && actions} />}>
      <QueryContent query={query} skeletonHeights={[150, 96, 96, 220]}>
        {loadedWorkout =>
          loadedWorkout ? (
            <WorkoutDetails workout={loadedWorkout} />
          ) : (
            <WorkoutEmptyState
              title="Workout not found"
              message="It's no longer in your history."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          )
        }
      </QueryContent>
      {isSheetOpen && workout && (
        <WorkoutSheet workout={workout} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

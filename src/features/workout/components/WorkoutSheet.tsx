import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import type { WorkoutMode } from '../../../constants/workoutModes';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../hooks/useServices';
import { addManualWorkout, correctWorkout } from '../service/workoutOperations';
import type { WorkoutWithSplits } from '../types';
import { createEmptyFormValues, createWorkoutFormSchema, toFormValues } from '../utils/workoutForm';
import { DEFAULT_MODE } from '../utils/workoutModes';
import type { WorkoutInput } from '../utils/workoutRecords';
import { DurationField, ModeField, StartTimeField } from './WorkoutFields';

interface WorkoutSheetProps {
  /** The workout to correct. Without one, the sheet adds a past workout. */
  workout?: WorkoutWithSplits;
  initialMode?: WorkoutMode;
  onClose: () => void;
}

export function WorkoutSheet({ workout, initialMode = DEFAULT_MODE, onClose }: WorkoutSheetProps) {
  const { clock, region } = useServices();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createWorkoutFormSchema(clock, workout)),
    defaultValues: workout ? toFormValues(workout, region) : createEmptyFormValues(initialMode),
  });
  const { runMutation: saveWorkout } = useDatabaseMutation(
    (services, input: WorkoutInput) =>
      workout ? correctWorkout(services, { workout, input }) : addManualWorkout(services, input),
    { successMessage: 'Workout saved', onSuccess: onClose },
  );
  // A recorded workout keeps its mode and start, so that its steps stay on the date they were taken.
  const isRecorded = workout?.source === 'recorded';

  return (
    <Sheet
      title={workout ? 'Edit workout' : 'Add past workout'}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={handleSubmit(saveWorkout)} />}
    >
      {!isRecorded && <ModeField control={control} />}
      <DurationField control={control} />
      {!isRecorded && <StartTimeField control={control} />}
      <FormTextField
        control={control}
        name="distanceKm"
        label="Distance"
        unit="km"
        placeholder="Optional"
        keyboardType="decimal-pad"
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        multiline
        returnKeyType="done"
      />
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormLargeNumberField } from '../../../components/forms/FormLargeNumberField';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/ThemedText';
import { createMissingTimeSchema } from '../utils/workoutForm';

interface MissingTimeSheetProps {
  maxMinutes: number;
  onSubmit: (minutes: number) => void;
  onClose: () => void;
}

export function MissingTimeSheet({ maxMinutes, onSubmit, onClose }: MissingTimeSheetProps) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createMissingTimeSchema(maxMinutes)),
    defaultValues: { minutes: String(maxMinutes) },
  });

  return (
    <Sheet
      title="Add missing time"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Add time" onPress={handleSubmit(({ minutes }) => onSubmit(minutes))} />
      }
    >
      <FormLargeNumberField
        control={control}
        name="minutes"
        label="Minutes"
        placeholder="0"
        suffix="min"
        keyboardType="number-pad"
      />
      <ThemedText variant="secondary" color="secondaryText" align="center">
        How long did you keep going after you left the app?
      </ThemedText>
    </Sheet>
  );
}

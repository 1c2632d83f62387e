import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../hooks/useServices';
import { recordReading, editReading } from '../service/readingOperations';
import type { Reading } from '../types';
import {
  createReadingSchema,
  getReadingFormValues,
  type ReadingFormValues,
  type ReadingInput,
} from '../utils/readingForm';

export type ReadingFormControl = Control<ReadingFormValues, unknown, ReadingInput>;

/** Edits `reading`, or adds a reading if it is `undefined`. */
export function useReadingForm(reading: Reading | undefined, onSaved: () => void) {
  const { clock, region } = useServices();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createReadingSchema(clock)),
    defaultValues: getReadingFormValues(reading, region),
  });
  const { runMutation } = useDatabaseMutation(
    (services, input: ReadingInput) =>
      reading ? editReading(services, reading, input) : recordReading(services, input),
    { successMessage: 'Reading saved', onSuccess: onSaved },
  );
  return { control, isDirty: formState.isDirty, submitForm: handleSubmit(runMutation) };
}

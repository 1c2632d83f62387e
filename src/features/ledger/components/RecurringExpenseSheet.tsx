import { useController, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { Sheet } from '../../../components/overlays/Sheet';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { shiftDate } from '../../../utils/dates';
import { useExpenseForm } from '../hooks/useExpenseForm';
import { editRecurringExpense, stopRecurringExpense } from '../service/recurringExpenseOperations';
import type { Category, RecurringExpense } from '../types';
import type { ExpenseInput } from '../utils/formSchemas';
import { changeSchedule, FREQUENCY_OPTIONS } from '../utils/recurrence';
import { ExpenseFields } from './ExpenseFields';
import { ScheduleHint } from './ScheduleHint';

interface RecurringExpenseSheetProps {
  recurringExpense: RecurringExpense;
  categories: readonly Category[];
  onClose: () => void;
}

export function RecurringExpenseSheet({
  recurringExpense,
  categories,
  onClose,
}: RecurringExpenseSheetProps) {
  const today = useCurrentDate();
  const { id, nextDueDate: initialDueDate } = recurringExpense;
  const { control, formState, handleSubmit } = useExpenseForm({
    ...recurringExpense,
    date: initialDueDate,
  });
  const date = useWatch({ control, name: 'date' });
  const { field: frequencyField } = useController({ control, name: 'frequency' });
  const scheduleChanges = {
    frequency: frequencyField.value ?? recurringExpense.frequency,
    nextDueDate: date === initialDueDate ? null : date,
  };

  const editMutation = useDatabaseMutation(editRecurringExpense, {
    successMessage: 'Recurring expense saved',
    onSuccess: onClose,
  });
  const stopMutation = useDatabaseMutation(stopRecurringExpense, {
    successMessage: 'Recurring expense stopped',
    onSuccess: onClose,
  });

  function saveChanges({ amountCents, categoryId, note }: ExpenseInput) {
    editMutation.runMutation({ id, amountCents, categoryId, note, ...scheduleChanges });
  }

  async function confirmStop() {
    const isConfirmed = await requestConfirmation({
      title: 'Stop repeating?',
      message: 'No more will be added. Past expenses stay in your ledger.',
      confirmLabel: 'Stop',
    });
    if (isConfirmed) stopMutation.runMutation(id);
  }

  return (
    <Sheet
      title="Recurring expense"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Stop repeating" variant="dangerText" onPress={confirmStop} />
          <Button label="Save" onPress={handleSubmit(saveChanges)} />
        </ButtonRow>
      }
    >
      <ExpenseFields
        control={control}
        categories={categories}
        dateLabel="Next date"
        minimumDate={shiftDate(today, 1)}
      />
      <SegmentedControl
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        value={scheduleChanges.frequency}
        onChange={frequencyField.onChange}
      />
      <ScheduleHint schedule={changeSchedule(recurringExpense, scheduleChanges)} />
    </Sheet>
  );
}

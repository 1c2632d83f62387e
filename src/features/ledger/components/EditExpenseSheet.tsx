import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useExpenseForm } from '../hooks/useExpenseForm';
import { useRemoveExpense } from '../hooks/useRemoveExpense';
import { editExpense } from '../service/expenseOperations';
import type { Category, Expense } from '../types';
import { createSchedule } from '../utils/recurrence';
import { ExpenseFields } from './ExpenseFields';
import { FormHint } from './FormHint';
import { RepeatField } from './RepeatField';
import { ScheduleHint } from './ScheduleHint';

interface EditExpenseSheetProps {
  expense: Expense;
  categories: readonly Category[];
  onSaved?: (expense: Expense) => void;
  onClose: () => void;
}

export function EditExpenseSheet({ expense, categories, onSaved, onClose }: EditExpenseSheetProps) {
  const today = useCurrentDate();
  const { control, formState, handleSubmit } = useExpenseForm(expense);
  const [date, frequency] = useWatch({ control, name: ['date', 'frequency'] });
  const removeExpense = useRemoveExpense(onClose);
  const { runMutation } = useDatabaseMutation(editExpense, {
    successMessage: 'Expense saved',
    onSuccess: result => {
      onSaved?.(result.expense);
      onClose();
    },
  });
  const isRecurring = expense.recurringExpenseId !== null;

  return (
    <Sheet
      title="Edit expense"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Delete"
            icon={Trash}
            variant="dangerText"
            onPress={() => removeExpense(expense.id)}
          />
          <Button
            label="Save"
            onPress={handleSubmit(input => runMutation({ ...input, id: expense.id }))}
          />
        </ButtonRow>
      }
    >
      <ExpenseFields
        control={control}
        categories={categories}
        // After travel to the west, the stored date can be later than today.
        maximumDate={expense.date > today ? expense.date : today}
        accessory={!isRecurring && <RepeatField control={control} />}
      />
      {isRecurring && <FormHint text="This expense repeats. Changes apply to this one only." />}
      {frequency && <ScheduleHint schedule={createSchedule(frequency, date ?? today, today)} />}
    </Sheet>
  );
}

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Sheet } from '../../../components/overlays/Sheet';
import { SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../hooks/useServices';
import { useExpenseForm } from '../hooks/useExpenseForm';
import { addExpense } from '../service/expenseOperations';
import type { EntryOptions } from '../service/readEntryOptions';
import type { ExpenseDraft, Frequency, FrequentExpense } from '../types';
import { formatAmountInput, type ExpenseInput } from '../utils/formSchemas';
import { createSchedule } from '../utils/recurrence';
import { ExpenseFields } from './ExpenseFields';
import { FrequentExpenseChips } from './FrequentExpenseChips';
import { RepeatField } from './RepeatField';
import { ScheduleHint } from './ScheduleHint';

interface Submission {
  input: ExpenseInput;
  addsAnother: boolean;
}

interface NewExpenseSheetProps {
  entryOptions: EntryOptions;
  initialFrequency?: Frequency;
  onSaved?: (expense: ExpenseDraft) => void;
  onClose: () => void;
}

export function NewExpenseSheet({
  entryOptions,
  initialFrequency,
  onSaved,
  onClose,
}: NewExpenseSheetProps) {
  const { region } = useServices();
  const today = useCurrentDate();
  const { control, formState, handleSubmit, reset, setFocus, setValue } = useExpenseForm({
    categoryId: entryOptions.defaultCategoryId,
    frequency: initialFrequency,
  });
  const [date, frequency] = useWatch({ control, name: ['date', 'frequency'] });
  const [savedCount, setSavedCount] = useState(0);

  const { runMutation } = useDatabaseMutation(
    (services, { input }: Submission) => addExpense(services, input),
    {
      successMessage: 'Expense saved',
      onSuccess: ({ expense }, { input, addsAnother }) => {
        onSaved?.(expense);
        if (addsAnother) startNextExpense(input);
        else onClose();
      },
    },
  );

  function startNextExpense(saved: ExpenseInput) {
    setSavedCount(count => count + 1);
    setFocus('amount');
    reset({
      amount: '',
      categoryId: saved.categoryId,
      date: saved.date,
      note: '',
      frequency: initialFrequency ?? null,
    });
  }

  function applyFrequentExpense({ note, categoryId, amountCents }: FrequentExpense) {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('note', note, options);
    setValue('categoryId', categoryId, options);
    if (amountCents === null) setFocus('amount');
    else setValue('amount', formatAmountInput(amountCents, region), options);
  }

  return (
    <Sheet
      title="New expense"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            label="Save & add another"
            variant="tinted"
            style={styles.addAnotherButton}
            onPress={handleSubmit(input => runMutation({ input, addsAnother: true }))}
          />
          <Button
            label="Save"
            style={styles.saveButton}
            onPress={handleSubmit(input => runMutation({ input, addsAnother: false }))}
          />
          <DoubleTapGuard key={savedCount} />
        </View>
      }
    >
      <ExpenseFields
        control={control}
        categories={entryOptions.categories}
        maximumDate={today}
        accessory={<RepeatField control={control} />}
      />
      {frequency ? (
        <ScheduleHint schedule={createSchedule(frequency, date ?? today)} />
      ) : (
        <FrequentExpenseChips
          frequentExpenses={entryOptions.frequentExpenses}
          onSelect={applyFrequentExpense}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Unlike ButtonRow, this never wraps: above the keyboard, a second row would cover the categories.
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  addAnotherButton: { flexShrink: 1 },
  saveButton: { flexGrow: 1 },
});

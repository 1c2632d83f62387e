import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormLargeNumberField } from '../../../components/forms/FormLargeNumberField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import type { LocalDate } from '../../../types/calendar';
import { toLocalDate } from '../../../utils/dates';
import { useSettings } from '../../preferences/hooks/useSettings';
import type { ExpenseFormControl } from '../hooks/useExpenseForm';
import type { Category } from '../types';
import { CategoryPicker } from './CategoryPicker';

const EARLIEST_DATE = '1971-01-01';

interface ExpenseFieldsProps {
  control: ExpenseFormControl;
  /** Archived categories are hidden, except the one that the form started with. */
  categories: readonly Category[];
  dateLabel?: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  /** A control that follows the date and the note. */
  accessory?: ReactNode;
}

export function ExpenseFields({
  control,
  categories,
  dateLabel = 'Date',
  minimumDate = EARLIEST_DATE,
  maximumDate,
  accessory,
}: ExpenseFieldsProps) {
  const { currency } = useSettings();
  const { isLargeText, isNarrow } = useResponsiveLayout();
  const today = useCurrentDate();
  const { field: categoryField, formState } = useController({ control, name: 'categoryId' });
  const { field: dateField } = useController({ control, name: 'date' });

  const { categoryId: initialCategoryId, note: initialNote = '' } = formState.defaultValues ?? {};
  const isNoteInline = initialNote === '' && !isLargeText && !isNarrow;
  const noteField = (
    <FormTextField
      control={control}
      name="note"
      label="Note"
      isLabelHidden
      placeholder="Add a note"
      // Lists truncate a long note, so the form is where it can be read in full.
      multiline={!isNoteInline}
      returnKeyType="done"
    />
  );

  return (
    <>
      <FormLargeNumberField
        control={control}
        name="amount"
        label="Amount"
        placeholder="0"
        prefix={currency}
      />
      <CategoryPicker
        categories={categories.filter(({ id, archived }) => !archived || id === initialCategoryId)}
        selectedId={categoryField.value}
        onSelect={categoryField.onChange}
      />
      {!isNoteInline && noteField}
      <View style={styles.row}>
        <View style={isNoteInline ? styles.inlineDate : styles.flexibleField}>
          <DateTimeField
            label={dateLabel}
            mode="date"
            value={parseISO(dateField.value ?? today)}
            minimumDate={parseISO(minimumDate)}
            maximumDate={maximumDate ? endOfDay(parseISO(maximumDate)) : undefined}
            onChange={time => dateField.onChange(toLocalDate(time))}
          />
        </View>
        {isNoteInline && <View style={styles.flexibleField}>{noteField}</View>}
        {accessory}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  inlineDate: { maxWidth: '47%' },
  flexibleField: { flex: 1 },
});

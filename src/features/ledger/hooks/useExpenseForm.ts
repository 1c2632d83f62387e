import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useServices } from '../../../hooks/useServices';
import {
  createExpenseSchema,
  formatAmountInput,
  type ExpenseFormValues,
  type ExpenseInput,
} from '../utils/formSchemas';

export type ExpenseFormControl = Control<ExpenseFormValues, unknown, ExpenseInput>;

/** The form of a new, an existing or a recurring expense. */
export function useExpenseForm({
  amountCents,
  categoryId,
  date = null,
  note = '',
  frequency = null,
}: Partial<ExpenseInput>) {
  const { region } = useServices();
  const amount = amountCents === undefined ? '' : formatAmountInput(amountCents, region);
  return useForm<ExpenseFormValues, unknown, ExpenseInput>({
    resolver: zodResolver(createExpenseSchema(region)),
    defaultValues: { amount, categoryId, date, note, frequency },
  });
}

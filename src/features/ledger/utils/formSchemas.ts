import { z } from 'zod/v3';
import type { Region } from '../../../services/Region';
import { createNumberSchema, createTextSchema } from '../../../utils/fieldSchemas';
import { formatMoney } from '../../../utils/money';
import type { Category } from '../types';
import { isCategoryNameAvailable, MAX_CATEGORY_NAME_LENGTH } from './categoryRules';
import { MAX_AMOUNT_CENTS, parseAmountCents, type AmountError } from './parseAmountCents';
import { FREQUENCIES } from './recurrence';

export const MAX_NOTE_LENGTH = 100;

const TWO_GROUPS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Formats the initial text of an amount field. It has no group separators, so it is easy to edit. */
export function formatAmountInput(amountCents: number, region: Region): string {
  return formatMoney(amountCents, '', { ...region, groupSeparator: '' });
}

/** Converts the text of an amount field to cents. */
function createAmountSchema(region: Region) {
  const messages: Record<AmountError, string> = {
    notANumber: `Enter a number, like ${formatAmountInput(1250, region)}`,
    tooManyDecimals: 'Max 2 decimals',
    tooLarge: `Max ${formatMoney(MAX_AMOUNT_CENTS, '', region)}`,
  };
  return z
    .string()
    .trim()
    .min(1, 'Enter an amount')
    .transform((text, context) => {
      const result = parseAmountCents(text);
      if ('amountCents' in result) return result.amountCents;
      context.addIssue({ code: 'custom', message: messages[result.error] });
      return z.NEVER;
    });
}

export function createExpenseSchema(region: Region) {
  return z
    .object({
      amount: createAmountSchema(region).pipe(z.number().positive('Enter an amount above 0')),
      categoryId: z.string(),
      /** `null` means today, so that a form that is open at midnight follows the new date. */
      date: z.string().nullable(),
      note: createTextSchema(MAX_NOTE_LENGTH),
      /** `null` means that the expense does not repeat. */
      frequency: z.enum(FREQUENCIES).nullable(),
    })
    .transform(({ amount, ...fields }) => ({ ...fields, amountCents: amount }));
}

export type ExpenseFormValues = z.input<ReturnType<typeof createExpenseSchema>>;
export type ExpenseInput = z.output<ReturnType<typeof createExpenseSchema>>;

/** A limit is usually a round number, so "1,000" is a thousand where `region` groups with a comma. */
function removeGroupSeparator(text: string, { groupSeparator }: Region): string {
  return TWO_GROUPS_PATTERN.test(text) ? text.replace(groupSeparator, '') : text;
}

export function createBudgetSchema(region: Region) {
  return z
    .object({
      limit: z
        .string()
        .trim()
        .transform(text => removeGroupSeparator(text, region))
        .pipe(createAmountSchema(region)),
      alertPercent: createNumberSchema({
        minimum: 50,
        maximum: 100,
        maxDecimalCount: 0,
        rangeMessage: 'Enter 50 to 100',
      }),
      scope: z.enum(['month', 'default']),
    })
    .transform(({ limit, ...fields }) => ({ ...fields, limitCents: limit }));
}

/** `otherCategories` excludes the category that the form edits. */
export function createCategorySchema(otherCategories: readonly Category[]) {
  return z.object({
    name: createTextSchema(MAX_CATEGORY_NAME_LENGTH, 'Enter a name').refine(
      name => isCategoryNameAvailable(otherCategories, name),
      'You already have this category',
    ),
    color: z.string(),
    icon: z.string(),
  });
}

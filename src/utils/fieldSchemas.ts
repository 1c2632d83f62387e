import { z } from 'zod/v3';
import { countCodePoints, pluralizeNoun, removeNulCharacters } from './text';

/** Validates a text field: trimmed, then at most `maxLength` code points. */
export function createTextSchema(maxLength: number, requiredMessage?: string) {
  const lengthSchema = z
    .string()
    .trim()
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .refine(text => countCodePoints(text) <= maxLength, `Max ${maxLength} characters`);
  return z.string().transform(removeNulCharacters).pipe(lengthSchema);
}

interface NumberRules {
  minimum: number;
  maximum: number;
  maxDecimalCount: number;
  /** Shown for an empty field, for text that is not a number, and for a value out of range. */
  rangeMessage: string;
}

const DECIMAL_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,\s]\d{3})+$/;

/**
 * Converts the text of a numeric field to a number. The decimal mark is `.` or `,`.
 * A field without decimals also takes group separators, as in "10,000".
 */
export function createNumberSchema({
  minimum,
  maximum,
  maxDecimalCount,
  rangeMessage,
}: NumberRules) {
  const decimalsMessage =
    maxDecimalCount === 0
      ? 'Enter a whole number'
      : `Max ${maxDecimalCount} ${pluralizeNoun(maxDecimalCount, 'decimal')}`;

  return z
    .string()
    .trim()
    .transform((text, context) => {
      const isGrouped = maxDecimalCount === 0 && GROUPED_INTEGER_PATTERN.test(text);
      const match = DECIMAL_PATTERN.exec(isGrouped ? text.replace(/\D/g, '') : text);
      const [, integerDigits = '', fractionDigits = ''] = match ?? [];
      const value = Number(`0${integerDigits}.${fractionDigits}`);

      if (!match || value < minimum || value > maximum) {
        context.addIssue({ code: 'custom', message: rangeMessage });
      } else if (fractionDigits.length > maxDecimalCount) {
        context.addIssue({ code: 'custom', message: decimalsMessage });
      }
      return value;
    });
}

/** Like `createNumberSchema`, but an empty field becomes `null`. */
export function createOptionalNumberSchema(rules: NumberRules) {
  return z
    .string()
    .trim()
    .transform(text => text || null)
    .pipe(createNumberSchema(rules).nullable());
}

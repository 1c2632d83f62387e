import { parseAmountCents, type AmountError } from '../../ledger/utils/parseAmountCents';
import type { AmountSign, DecimalMark } from '../types';
import { toHalfWidth } from './toHalfWidth';

export const DECIMAL_MARKS: readonly DecimalMark[] = ['.', ','];

const MAX_AMOUNT_LENGTH = 40;
const CURRENCY_PATTERN =
  /[A-Z]{3}|[A-Z]{0,2}[$£¥\u20A0-\u20C0฿円元원]|(kr|zł|Kč|Ft|Fr|lei|Rs|Rp|RM|\bR)\.?/;
const AMOUNT_PATTERN =
  /^([-−–+(\s]*)([.,]?\d(?:[\d.,'’\s]*\d)?(?:E[+-]\d+)?)([-−–+)\s]*(?:CR|DR)?)$/i;
/** A program that stores floats can write 16.90 as 16.899999999999999 or 1.69E+01. */
const FLOAT_PATTERN = /^\d+[.,]\d{10,}$|E/i;

function readSign(affixes: string): AmountSign {
  if (/[-−–(]|DR/i.test(affixes)) return 'minus';
  return /\+|CR/i.test(affixes) ? 'plus' : 'unsigned';
}

/** Reads an amount with an optional currency, and a sign, parentheses, "DR" or "CR". */
export function parseCsvAmount(
  cell: string,
  decimalMark: DecimalMark,
): { amountCents: number; sign: AmountSign } | { error: AmountError } {
  const match =
    cell.length <= MAX_AMOUNT_LENGTH &&
    AMOUNT_PATTERN.exec(toHalfWidth(cell).replace(CURRENCY_PATTERN, ''));
  if (!match) return { error: 'notANumber' };

  const [, prefix = '', digits = '', suffix = ''] = match;
  const [integerPart = '', fractionPart = '', extraPart] = FLOAT_PATTERN.test(digits)
    ? Number(digits.replace(',', '.')).toFixed(2).split('.')
    : digits.split(decimalMark);
  if (extraPart !== undefined) return { error: 'notANumber' };

  // With an explicit decimal mark, parseAmountCents reads "1,234" as a grouped integer.
  const result = parseAmountCents(
    integerPart + decimalMark + fractionPart.replace(/^(\d\d)0+$/, '$1'),
  );
  return 'error' in result
    ? result
    : { amountCents: result.amountCents, sign: readSign(prefix + suffix) };
}

export function isAmountCell(cell: string): boolean {
  return DECIMAL_MARKS.some(decimalMark => 'amountCents' in parseCsvAmount(cell, decimalMark));
}

export const MAX_AMOUNT_CENTS = 999_999_999;

export type AmountError = 'notANumber' | 'tooManyDecimals' | 'tooLarge';

type AmountResult = { amountCents: number } | { error: AmountError };

const UNGROUPED_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/** The groups share one separator, which differs from the decimal mark. Indian groups have 2 digits. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/** A single `.` or `,` is always the decimal mark, so "12,345" has three decimals. */
function splitDigits(text: string) {
  const ungroupedMatch = UNGROUPED_PATTERN.exec(text);
  if (ungroupedMatch) {
    const [, integerDigits = '', fractionDigits = ''] = ungroupedMatch;
    return { integerDigits, fractionDigits };
  }
  const groupedMatch = GROUPED_PATTERN.exec(text);
  if (groupedMatch) {
    const [, integerPart = '', , fractionDigits = ''] = groupedMatch;
    return { integerDigits: integerPart.replace(/\D/g, ''), fractionDigits };
  }
  return null;
}

/** Converts an unsigned amount without a currency symbol to cents, from its digits. 0 is valid. */
export function parseAmountCents(text: string): AmountResult {
  const digits = splitDigits(text.trim());
  if (!digits) return { error: 'notANumber' };
  if (digits.fractionDigits.length > 2) return { error: 'tooManyDecimals' };

  const amountCents = Number(digits.integerDigits + digits.fractionDigits.padEnd(2, '0'));
  return amountCents > MAX_AMOUNT_CENTS ? { error: 'tooLarge' } : { amountCents };
}

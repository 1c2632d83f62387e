import type { Region } from '../services/Region';
import { formatNumber, MINUS_SIGN } from './numberFormats';

/** Returns "$1,284.50", "−$50.00" or, for a `currency` that ends in a letter, "CHF 12.00". */
export function formatMoney(amountCents: number, currency: string, region: Region): string {
  const sign = amountCents < 0 ? MINUS_SIGN : '';
  const symbolGap = /[\p{L}.]$/u.test(currency) ? '\u00A0' : '';
  const absoluteCents = Math.abs(amountCents);
  const integerPart = formatNumber(Math.trunc(absoluteCents / 100), region);
  const fractionDigits = String(absoluteCents % 100).padStart(2, '0');
  return sign + currency + symbolGap + integerPart + region.decimalSeparator + fractionDigits;
}

import type { Region } from '../services/Region';

export const MINUS_SIGN = '−';

/** Formats `value` with the separators of `region` and exactly `decimalCount` decimals. */
export function formatNumber(value: number, region: Region, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const [integerDigits = '', fractionDigits] = digits.split('.');
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : '';
  const integerPart = integerDigits.replace(/\B(?=(\d{3})+$)/g, region.groupSeparator);
  const fractionPart = fractionDigits ? region.decimalSeparator + fractionDigits : '';
  return sign + integerPart + fractionPart;
}

/** Returns "840", "8.4k", "284k" or "1.2M", for chart labels. */
export function formatCompactNumber(value: number, region: Region): string {
  if (value < 999.5) return formatNumber(value, region);
  if (value < 99_950) return `${formatNumber(value / 1_000, region, 1)}k`;
  if (value < 999_500) return `${formatNumber(value / 1_000, region)}k`;
  return `${formatNumber(value / 1_000_000, region, 1)}M`;
}

/** Formats the initial text of a decimal field. It has no group separators, so it parses back. */
export function formatDecimalInput(value: number, region: Region, decimalCount?: number): string {
  const digits = decimalCount === undefined ? String(value) : value.toFixed(decimalCount);
  return digits.replace('.', region.decimalSeparator);
}

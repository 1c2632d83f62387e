import type { Region } from '../../src/services/Region';

/** Browsers do not report a currency. Any other country gets "$". */
const COUNTRY_CODES_BY_CURRENCY = {
  '€': ['AT', 'BE', 'DE', 'ES', 'FI', 'FR', 'GR', 'IE', 'IT', 'NL', 'PT'],
  '£': ['GB'],
  '¥': ['CN', 'JP'],
  '₹': ['IN'],
  R$: ['BR'],
  zł: ['PL'],
  CHF: ['CH'],
};

export function getBrowserRegion(): Region {
  const locale = navigator.language;
  const countryCode = new Intl.Locale(locale).maximize().region ?? null;
  const numberParts = new Intl.NumberFormat(locale).formatToParts(1_234_567.8);
  const currencyEntry = Object.entries(COUNTRY_CODES_BY_CURRENCY).find(([, countryCodes]) =>
    countryCodes.includes(countryCode ?? ''),
  );
  return {
    countryCode,
    currencySymbol: currencyEntry?.[0] ?? '$',
    decimalSeparator: numberParts.find(part => part.type === 'decimal')?.value ?? '.',
    groupSeparator: numberParts.find(part => part.type === 'group')?.value ?? ',',
    uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
  };
}

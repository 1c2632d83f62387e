import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from '../Region';

/** The system's symbol for a region that has no currency. */
const GENERIC_CURRENCY_SIGN = '¤';

export function readRegion(): Region {
  const [{ regionCode, currencySymbol, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();

  // The app writes and parses Latin digits, which do not go with separators such as Arabic "٫".
  const separators =
    decimalSeparator === '.' || decimalSeparator === ','
      ? { decimalSeparator, groupSeparator: digitGroupingSeparator ?? '' }
      : { decimalSeparator: '.', groupSeparator: ',' };

  return {
    ...separators,
    countryCode: regionCode || null,
    currencySymbol:
      currencySymbol && currencySymbol !== GENERIC_CURRENCY_SIGN ? currencySymbol : '$',
    uses24HourClock: uses24hourClock ?? false,
  };
}

export interface Region {
  /** ISO 3166-1 alpha-2, or `null` if unknown. */
  countryCode: string | null;
  currencySymbol: string;
  decimalSeparator: string;
  groupSeparator: string;
  uses24HourClock: boolean;
}

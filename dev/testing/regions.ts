import type { Region } from '../../src/services/Region';

export const US_REGION: Region = {
  countryCode: 'US',
  currencySymbol: '$',
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: true,
};

export const GERMAN_REGION: Region = {
  countryCode: 'DE',
  currencySymbol: '€',
  decimalSeparator: ',',
  groupSeparator: '.',
  uses24HourClock: true,
};

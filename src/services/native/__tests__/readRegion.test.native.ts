import { localizationModule } from '../../../../dev/testing/nativeModules/systemModules';
import { readRegion } from '../readRegion';

const GERMAN_LOCALE = {
  regionCode: 'DE',
  currencySymbol: '€',
  decimalSeparator: ',',
  digitGroupingSeparator: '.',
};

it('reads the first locale and calendar', () => {
  localizationModule.getLocales.mockReturnValue([GERMAN_LOCALE]);
  localizationModule.getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(readRegion()).toEqual({
    countryCode: 'DE',
    currencySymbol: '€',
    decimalSeparator: ',',
    groupSeparator: '.',
    uses24HourClock: true,
  });
});

it.each([null, '¤'])('replaces the currency symbol %s with "$"', currencySymbol => {
  localizationModule.getLocales.mockReturnValue([{ ...GERMAN_LOCALE, currencySymbol }]);

  expect(readRegion().currencySymbol).toBe('$');
});

it('replaces Arabic separators with those of Latin digits', () => {
  localizationModule.getLocales.mockReturnValue([
    { regionCode: 'EG', currencySymbol: 'E£', decimalSeparator: '٫', digitGroupingSeparator: '٬' },
  ]);

  expect(readRegion()).toMatchObject({ decimalSeparator: '.', groupSeparator: ',' });
});

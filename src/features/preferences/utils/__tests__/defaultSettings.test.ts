import { GERMAN_REGION, US_REGION } from '../../../../../dev/testing/regions';
import { getDefaultSettings } from '../defaultSettings';

it("uses the region's currency symbol", () => {
  expect(getDefaultSettings(GERMAN_REGION).currency).toBe('€');
});

it('truncates a currency symbol to 5 characters', () => {
  expect(getDefaultSettings({ ...US_REGION, currencySymbol: 'ABCDEF' }).currency).toBe('ABCDE');
});

it.each([
  ['US', 'northern'],
  [null, 'northern'],
  ['AU', 'southern'],
  ['BR', 'southern'],
  ['ZA', 'southern'],
])('maps countryCode %p to the %s hemisphere', (countryCode, expectedHemisphere) => {
  expect(getDefaultSettings({ ...US_REGION, countryCode }).hemisphere).toBe(expectedHemisphere);
});

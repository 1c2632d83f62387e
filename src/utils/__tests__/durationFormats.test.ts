import { formatElapsedTime, formatShortDuration } from '../durationFormats';

it.each([
  [0, '00:00'],
  [307, '05:07'],
  [3599, '59:59'],
  [3907, '1:05:07'],
])('formats %d elapsed seconds as %s', (seconds, expectedText) => {
  expect(formatElapsedTime(seconds)).toBe(expectedText);
});

it.each([
  [45, '45 s'],
  [599, '9 min'],
  [7200, '2 h'],
  [3907, '1 h 5 min'],
])('formats a duration of %d s as %s', (seconds, expectedText) => {
  expect(formatShortDuration(seconds)).toBe(expectedText);
});

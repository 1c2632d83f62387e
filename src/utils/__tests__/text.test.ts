import { capitalizeText, formatDayCount } from '../text';

describe('formatDayCount', () => {
  it.each([
    [0, '0 days'],
    [1, '1 day'],
    [12, '12 days'],
  ])('formats %i as "%s"', (dayCount, expectedText) => {
    expect(formatDayCount(dayCount)).toBe(expectedText);
  });
});

describe('capitalizeText', () => {
  it('changes only the first character', () => {
    expect(capitalizeText('all-season')).toBe('All-season');
  });
});

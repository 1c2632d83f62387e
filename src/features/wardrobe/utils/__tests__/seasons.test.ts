import { createItem } from '../../__tests__/wardrobeFixtures';
import { findSuggestibleSeason, getSeason, toggleSeasonTag } from '../seasons';

describe('getSeason', () => {
  it.each([
    ['2027-02-28', 'winter', 'summer'],
    ['2027-03-01', 'spring', 'autumn'],
    ['2027-05-31', 'spring', 'autumn'],
    ['2027-06-01', 'summer', 'winter'],
    ['2027-08-31', 'summer', 'winter'],
    ['2027-09-01', 'autumn', 'spring'],
    ['2027-11-30', 'autumn', 'spring'],
    ['2027-12-01', 'winter', 'summer'],
  ])('returns for %s northern %s and southern %s', (date, ...expectedSeasons) => {
    expect([getSeason(date, 'northern'), getSeason(date, 'southern')]).toEqual(expectedSeasons);
  });
});

describe('findSuggestibleSeason', () => {
  it.each([
    ['autumn', 'autumn'],
    ['summer', 'autumn'],
    ['winter', 'spring'],
  ] as const)('in %s returns %s for a spring and autumn top', (currentSeason, expectedSeason) => {
    const item = createItem('Cardigan', 'top', { seasons: ['spring', 'autumn'] });
    expect(findSuggestibleSeason(item, currentSeason)).toBe(expectedSeason);
  });

  it('returns undefined for a summer outer layer', () => {
    const item = createItem('Kimono', 'outer', { seasons: ['summer'] });
    expect(findSuggestibleSeason(item, 'summer')).toBeUndefined();
  });
});

describe('toggleSeasonTag', () => {
  it.each([
    [['all-season'], 'winter', ['winter']],
    [['winter'], 'spring', ['spring', 'winter']],
    [['spring', 'winter'], 'spring', ['winter']],
    [['spring', 'winter'], 'all-season', ['all-season']],
    [['winter'], 'winter', ['all-season']],
  ] as const)('changes %j with %s to %j', (tags, pressedTag, expectedTags) => {
    expect(toggleSeasonTag(tags, pressedTag)).toEqual(expectedTags);
  });
});

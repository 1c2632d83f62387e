import { calculateLevelProgress } from '../blessingLevels';

test.each([
  [100, 'Seed', 'Sprout'],
  [400, 'Sprout', 'Clover'],
  [1_000, 'Clover', 'Meadow'],
  [2_500, 'Meadow', 'Hillside'],
  [5_000, 'Hillside', 'Valley'],
  [10_000, 'Valley', 'Evergreen'],
])(
  'a balance of %i changes the level from %s to %s',
  (balance, expectedLevelBelow, expectedLevel) => {
    expect(calculateLevelProgress(balance - 1).levelName).toBe(expectedLevelBelow);
    expect(calculateLevelProgress(balance).levelName).toBe(expectedLevel);
  },
);

test('measures progress from the current level to the next', () => {
  expect(calculateLevelProgress(1_300)).toEqual({
    levelName: 'Meadow',
    nextLevel: { name: 'Hillside', remainingPoints: 1_200 },
    fraction: 0.2,
  });
});

test('has no next level at Evergreen', () => {
  expect(calculateLevelProgress(50_000)).toEqual({
    levelName: 'Evergreen',
    nextLevel: null,
    fraction: 1,
  });
});

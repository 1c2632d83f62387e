import { createSplitBars } from '../splitBars';

it.each([
  [300, 1],
  [303, 0.965],
  [330, 0.65],
  [900, 0.65],
])('gives a split of %d s after one of 300 s the fraction %d', (seconds, expectedFraction) => {
  expect(createSplitBars([300, seconds])[1]?.fraction).toBeCloseTo(expectedFraction, 3);
});

it('marks only the first of two equally fast splits as the fastest', () => {
  expect(createSplitBars([310, 300, 300]).map(bar => bar.isFastest)).toEqual([false, true, false]);
});

import { US_REGION } from '../../../../../dev/testing/regions';
import { createDailyBars, createMonthlyBars } from '../stepChartBars';

test.each([
  [0, '–'],
  [999, '999'],
  [9_999, '9.9k'],
  [10_000, '10.0k'],
])('the valueLabel of %i steps is "%s"', (steps, expectedLabel) => {
  const day = { date: '2027-01-21', steps, goalSteps: 12_000, isGoalMet: false, points: 0 };
  expect(createDailyBars([day], day.date, US_REGION)).toMatchObject([
    { valueLabel: expectedLabel },
  ]);
});

test.each([
  [9_999, false],
  [10_000, true],
])('a month that averages %i of 10,000 steps has isGoalMet %s', (steps, isGoalMet) => {
  const day = { date: '2027-01-21', steps, goalSteps: 10_000, isGoalMet, points: 0 };
  expect(createMonthlyBars([day], 10_000, day.date, US_REGION)).toMatchObject([{ isGoalMet }]);
});

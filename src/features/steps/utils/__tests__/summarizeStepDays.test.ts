import type { StepDay } from '../../types';
import { summarizeByMonth, summarizeStepDays } from '../summarizeStepDays';

function createDay(date: string, steps: number): StepDay {
  return { date, steps, goalSteps: 10_000, isGoalMet: steps >= 10_000, points: 0 };
}

test('averages over the days that have steps', () => {
  const days = [
    createDay('2027-01-01', 4_000),
    createDay('2027-01-02', 0),
    createDay('2027-01-03', 11_000),
  ];
  expect(summarizeStepDays(days).averageSteps).toBe(7_500);
});

test('has no best day without steps', () => {
  expect(summarizeStepDays([createDay('2027-01-01', 0)])).toEqual({
    totalSteps: 0,
    averageSteps: 0,
    bestDay: undefined,
    goalDayCount: 0,
  });
});

test('summarizeByMonth splits at the end of a month', () => {
  const days = [
    createDay('2027-01-30', 1_000),
    createDay('2027-01-31', 2_000),
    createDay('2027-02-01', 5_000),
  ];
  expect(summarizeByMonth(days)).toMatchObject([
    { month: '2027-01', totalSteps: 3_000 },
    { month: '2027-02', totalSteps: 5_000 },
  ]);
});

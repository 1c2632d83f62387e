import { listAdviceMatches } from '../adviceRules';
import { createAdviceInput } from './createAdviceInput';

const FEVERISH_READING = { date: '2027-01-20', tempC: 37.3, feeling: null };

function listMatches(options: Parameters<typeof createAdviceInput>[0]) {
  return listAdviceMatches(createAdviceInput(options));
}

describe('low_average', () => {
  test('holds for an average of 4,999', () => {
    expect(listMatches({ finishedSteps: [5_000, 4_998] })).toEqual([
      { ruleId: 'low_average', averageSteps: 4_999 },
    ]);
  });

  test('does not hold for an average of 5,000 over the days with data', () => {
    expect(listMatches({ finishedSteps: [4_000, 0, 0, 0, 0, 0, 6_000] })).toEqual([]);
  });

  test('ignores the unfinished day', () => {
    expect(listMatches({ finishedSteps: [5_000], todaySteps: 100 })).toEqual([]);
  });

  test('does not hold when no finished day has data', () => {
    expect(listMatches({ finishedSteps: [], todaySteps: 100 })).toEqual([]);
  });
});

describe('no_workout', () => {
  test('does not hold 4 days after a workout', () => {
    expect(listMatches({ latestWorkoutDate: '2027-01-17' })).toEqual([]);
  });

  test('holds 5 days after a workout', () => {
    expect(listMatches({ latestWorkoutDate: '2027-01-16' })).toEqual([
      { ruleId: 'no_workout', daysSinceWorkout: 5 },
    ]);
  });

  test('holds before the first workout', () => {
    expect(listMatches({ latestWorkoutDate: null })).toEqual([
      { ruleId: 'no_workout', daysSinceWorkout: null },
    ]);
  });
});

describe('goal_praise', () => {
  test('holds when today is the fifth of 7 days that met the goal', () => {
    const finishedSteps = [0, 10_000, 10_000, 10_000, 10_000];

    expect(listMatches({ finishedSteps, todaySteps: 10_000 })).toEqual([
      { ruleId: 'goal_praise', goalDayCount: 5 },
    ]);
  });

  test('does not hold for 4 of 7 days, although the eighth day met the goal', () => {
    expect(listMatches({ finishedSteps: [10_000, 10_000, 10_000, 10_000, 10_000] })).toEqual([]);
  });
});

describe('near_goal', () => {
  test.each([
    [8_000, 2_000],
    [9_999, 1],
  ])('holds at %i of 10,000 steps', (todaySteps, remainingSteps) => {
    expect(listMatches({ todaySteps })).toEqual([{ ruleId: 'near_goal', remainingSteps }]);
  });

  test.each([7_999, 10_000])('does not hold at %i of 10,000 steps', todaySteps => {
    expect(listMatches({ todaySteps })).toEqual([]);
  });
});

describe('rest', () => {
  test('does not hold for 37.2 °C and a tired feeling', () => {
    const reading = { date: '2027-01-21', tempC: 37.2, feeling: 'tired' } as const;

    expect(listMatches({ recentReadings: [reading] })).toEqual([]);
  });

  test('holds for 37.3 °C, even after a later normal reading', () => {
    const normalReading = { date: '2027-01-21', tempC: 36.6, feeling: null };

    expect(listMatches({ recentReadings: [normalReading, FEVERISH_READING] })).toEqual([
      { ruleId: 'rest', readingDate: '2027-01-20', feverTempC: 37.3 },
    ]);
  });

  test('holds for an unwell feeling, and quotes no normal temperature', () => {
    const reading = { date: '2027-01-21', tempC: 36.6, feeling: 'unwell' } as const;

    expect(listMatches({ recentReadings: [reading] })).toEqual([
      { ruleId: 'rest', readingDate: '2027-01-21', feverTempC: null },
    ]);
  });

  test('replaces every prompt to exercise', () => {
    const activity = { finishedSteps: [3_000], todaySteps: 9_000, latestWorkoutDate: null };

    expect(listMatches(activity)).toHaveLength(3);
    expect(listMatches({ ...activity, recentReadings: [FEVERISH_READING] })).toMatchObject([
      { ruleId: 'rest' },
    ]);
  });

  test('keeps the praise', () => {
    const finishedSteps = new Array<number>(7).fill(10_000);

    expect(listMatches({ finishedSteps, recentReadings: [FEVERISH_READING] })).toMatchObject([
      { ruleId: 'rest' },
      { ruleId: 'goal_praise' },
    ]);
  });
});

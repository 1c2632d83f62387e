import { GERMAN_REGION, US_REGION } from '../../../../../dev/testing/regions';
import type { AdviceMatch } from '../../types';
import { formatAdvice } from '../formatAdvice';

const CONTEXT = { today: '2027-01-21', region: US_REGION, streakDayCount: 0 };

test.each<[AdviceMatch, string]>([
  [{ ruleId: 'rest', readingDate: '2027-01-21', feverTempC: 38 }, '38.0\u00A0°C today'],
  [{ ruleId: 'rest', readingDate: '2027-01-20', feverTempC: null }, 'unwell yesterday'],
  [{ ruleId: 'rest', readingDate: '2027-01-19', feverTempC: null }, 'unwell on Tuesday'],
  [{ ruleId: 'near_goal', remainingSteps: 1 }, "1 step from today's goal."],
  [{ ruleId: 'low_average', averageSteps: 4_210 }, '4,210 steps a day'],
  [{ ruleId: 'no_workout', daysSinceWorkout: 6 }, '6 days ago'],
  [{ ruleId: 'goal_praise', goalDayCount: 5 }, '5 of the last 7 days'],
])('the text of %j quotes "%s"', (match, expectedText) => {
  expect(formatAdvice(match, CONTEXT).text).toContain(expectedText);
});

test.each([
  [1, 'A 5-minute walk gets you there'],
  [1_568, 'A 15-minute walk gets you there'],
  [2_000, 'A 20-minute walk gets you there'],
])('%i remaining steps have the title "%s"', (remainingSteps, expectedTitle) => {
  expect(formatAdvice({ ruleId: 'near_goal', remainingSteps }, CONTEXT).title).toBe(expectedTitle);
});

test('fever advice says when to seek care', () => {
  const match = { ruleId: 'rest', readingDate: '2027-01-21', feverTempC: 37.8 } as const;

  expect(formatAdvice(match, CONTEXT).text).toContain(
    'seek medical care if your temperature is high or lasts',
  );
});

test('rest mentions no streak when streakDayCount is 0', () => {
  const match = { ruleId: 'rest', readingDate: '2027-01-21', feverTempC: 37.8 } as const;

  expect(formatAdvice(match, CONTEXT).text).not.toContain('streak');
});

test('figures use the separators of the region', () => {
  const match = { ruleId: 'low_average', averageSteps: 4_210 } as const;

  expect(formatAdvice(match, { ...CONTEXT, region: GERMAN_REGION }).text).toContain('4.210 steps');
});

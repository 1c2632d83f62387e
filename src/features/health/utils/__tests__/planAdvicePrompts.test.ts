import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import type { AdviceInput } from '../../types';
import { planAdvicePrompts } from '../planAdvicePrompts';
import { createAdviceInput } from './createAdviceInput';

function planPrompts(input: AdviceInput, timeOfDay = '09:41:00') {
  return planAdvicePrompts(input, new Date(`${input.today}T${timeOfDay}`));
}

function findTodayPrompt(input: AdviceInput, timeOfDay: string) {
  return planPrompts(input, timeOfDay).find(prompt => prompt.date === input.today);
}

test.each([
  ['09:41:00', '2027-01-21T18:00:00.000Z'],
  ['17:59:59', '2027-01-21T18:00:00.000Z'],
  ['18:30:20', '2027-01-21T18:31:00.000Z'],
  ['19:59:59', '2027-01-21T20:00:00.000Z'],
  ['20:00:00', undefined],
])("at %s, the deliveryTime of today's prompt is %s", (timeOfDay, expectedTime) => {
  const input = createAdviceInput({ finishedSteps: [3_000] });

  expect(findTodayPrompt(input, timeOfDay)?.deliveryTime).toBe(expectedTime);
});

test.each([
  ['17:59:00', undefined],
  ['18:00:00', 'near_goal'],
])('at %s, the prompt for 9,000 of 10,000 steps is %s', (timeOfDay, expectedRuleId) => {
  const input = createAdviceInput({ todaySteps: 9_000 });

  expect(findTodayPrompt(input, timeOfDay)?.ruleId).toBe(expectedRuleId);
});

test('plans no_workout for the fifth day after the latest workout', () => {
  expect(planPrompts(createAdviceInput({ latestWorkoutDate: '2027-01-20' }))).toEqual([
    { date: '2027-01-25', ruleId: 'no_workout', deliveryTime: '2027-01-25T18:00:00.000Z' },
  ]);
});

test('plans one prompt per date when several rules hold', () => {
  const input = createAdviceInput({ finishedSteps: [3_000], latestWorkoutDate: '2027-01-02' });

  expect(planPrompts(input)).toMatchObject([
    { date: '2027-01-21', ruleId: 'low_average' },
    { date: '2027-01-22', ruleId: 'no_workout' },
  ]);
});

test('plans nothing while rest is advised', () => {
  const reading = { date: '2027-01-21', tempC: null, feeling: 'unwell' } as const;
  const input = createAdviceInput({ latestWorkoutDate: null, recentReadings: [reading] });

  expect(planPrompts(input)).toEqual([]);
});

test.each([
  ['America/Los_Angeles', '2027-03-15T01:00:00.000Z'],
  ['Asia/Kathmandu', '2027-03-14T12:15:00.000Z'],
  ['Pacific/Auckland', '2027-03-14T05:00:00.000Z'],
])('in %s, the prompt of 14 March is due at 18:00 local time', (timeZone, deliveryTime) => {
  setTimeZone(timeZone);
  const input = { ...createAdviceInput({ latestWorkoutDate: '2027-03-09' }), today: '2027-03-10' };

  expect(planPrompts(input)).toMatchObject([{ date: '2027-03-14', deliveryTime }]);
});

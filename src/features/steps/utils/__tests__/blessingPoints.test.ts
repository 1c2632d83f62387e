import {
  calculateAwards,
  calculateStepPoints,
  calculateWorkoutPoints,
  countStepsToNextAward,
} from '../blessingPoints';

test.each([
  [0, 0],
  [999, 0],
  [1_000, 1],
  [8_432, 8],
  [19_999, 19],
  [20_000, 20],
  [35_000, 20],
])('calculateStepPoints(%i) returns %i', (steps, expectedPoints) => {
  expect(calculateStepPoints(steps)).toBe(expectedPoints);
});

test.each([
  [599, 0],
  [600, 2],
  [7_200, 2],
])('calculateWorkoutPoints(%i) returns %i', (activeSeconds, expectedPoints) => {
  expect(calculateWorkoutPoints(activeSeconds)).toBe(expectedPoints);
});

describe('calculateAwards', () => {
  test.each([
    [9_999, 0],
    [10_000, 5],
  ])('gives %i of 10,000 steps %i goal points', (steps, points) => {
    expect(calculateAwards({ steps, goalSteps: 10_000, workouts: [] })).toContainEqual({
      reason: 'goal_met',
      points,
    });
  });

  test('applies the cap of 20 to step points alone', () => {
    const workouts = [{ activeSeconds: 600 }, { activeSeconds: 1_800 }];
    expect(calculateAwards({ steps: 30_000, goalSteps: 10_000, workouts })).toEqual([
      { reason: 'steps_tier', points: 20 },
      { reason: 'goal_met', points: 5 },
      { reason: 'workout', points: 4 },
    ]);
  });
});

test.each([
  { steps: 8_432, goalSteps: 10_000, expectedSteps: 568 },
  { steps: 9_000, goalSteps: 10_000, expectedSteps: 1_000 },
  { steps: 7_400, goalSteps: 7_500, expectedSteps: 100 },
  { steps: 21_000, goalSteps: 25_000, expectedSteps: 4_000 },
  { steps: 20_000, goalSteps: 10_000, expectedSteps: null },
])(
  'countStepsToNextAward($steps, $goalSteps) returns $expectedSteps',
  ({ steps, goalSteps, expectedSteps }) => {
    expect(countStepsToNextAward(steps, goalSteps)).toBe(expectedSteps);
  },
);

import { calculateKcal } from '../workoutModes';

it.each([
  ['aerobic', 420],
  ['running', 588],
  ['cycling', 450],
  ['walking', 210],
] as const)('calculates an hour of %s at 60 kg as %d kcal', (mode, expectedKcal) => {
  expect(calculateKcal(mode, 60, 3600)).toBe(expectedKcal);
});

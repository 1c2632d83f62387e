import { getLiveProgress } from '../liveProgress';
import { createTestSession } from './workoutFactories';

it('shows the current kilometre of a run', () => {
  expect(getLiveProgress(createTestSession({ routeDistanceM: 3180 }))).toEqual({
    fraction: 0.18,
    caption: '820 m to 4 km',
  });
});

it('shows a whole kilometre at the start of a run', () => {
  expect(getLiveProgress(createTestSession({ routeDistanceM: 0 })).caption).toBe('1 km to go');
});

it.each([
  ['aerobic', { mode: 'aerobic', steps: 500, strideSteps: 500 }],
  ['a ride without GPS', { mode: 'cycling' }],
] as const)('shows the way to ten minutes for %s', (_name, overrides) => {
  const session = createTestSession({ ...overrides, activeMs: 270_000 });
  expect(getLiveProgress(session)).toEqual({ fraction: 0.45, caption: '4 of 10 min' });
});

it('stays full after ten minutes', () => {
  const session = createTestSession({ mode: 'aerobic', activeMs: 900_000 });
  expect(getLiveProgress(session)).toEqual({ fraction: 1, caption: '10 min reached' });
});

import { addJitter, createStraightTrack, measureDistanceM } from './syntheticTracks';

const JITTER_M = 3;
const JITTER_SEED = 11;

/** `movingSpeedMps` is what the receiver reports at a true speed of 2.5 m/s. */
const RECEIVERS = [
  { speed: 'reported', movingSpeedMps: 2.5, stationarySpeedMps: 0.2 },
  { speed: 'null', movingSpeedMps: null, stationarySpeedMps: null },
  { speed: 'constantly 0', movingSpeedMps: 0, stationarySpeedMps: 0 },
];

function calculateErrorPercent(actualM: number, expectedM: number): number {
  return Math.abs(actualM / expectedM - 1) * 100;
}

describe.each(RECEIVERS)('with speed $speed', ({ movingSpeedMps, stationarySpeedMps }) => {
  const kilometreFixes = addJitter(
    createStraightTrack({ lengthM: 1000, durationS: 400 }, { speedMps: movingSpeedMps }),
    JITTER_M,
    JITTER_SEED,
  );

  it.each([1, 20])('measures a clean 100 m with one fix in %i s as 100 m', intervalS => {
    const track = { lengthM: 100, durationS: 40, intervalS };
    const fixes = createStraightTrack(track, { speedMps: movingSpeedMps });

    expect(measureDistanceM(fixes)).toBeCloseTo(100, 1);
  });

  it('adds under 10 m in 10 stationary minutes with jitter', () => {
    const track = { lengthM: 0, durationS: 600 };
    const fixes = createStraightTrack(track, { speedMps: stationarySpeedMps });

    expect(measureDistanceM(addJitter(fixes, JITTER_M, JITTER_SEED))).toBeLessThan(10);
  });

  it('measures 1 km with jitter within 5%', () => {
    expect(calculateErrorPercent(measureDistanceM(kilometreFixes), 1000)).toBeLessThan(5);
  });

  it.each([
    ['a fix at 0,0', 200, { lat: 0, lon: 0 }],
    ['a 500 m spike', 0, { lon: 30.0045 }],
    ['a 500 m spike', 200, { lon: 30.0045 }],
  ])('changes 1 km by under 3%% for %s at index %i', (_, outlierIndex, coordinates) => {
    const fixes = kilometreFixes.map((fix, index) =>
      index === outlierIndex ? { ...fix, ...coordinates } : fix,
    );

    expect(
      calculateErrorPercent(measureDistanceM(fixes), measureDistanceM(kilometreFixes)),
    ).toBeLessThan(3);
  });
});

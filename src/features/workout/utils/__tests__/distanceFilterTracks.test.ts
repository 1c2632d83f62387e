import { addJitter, createStraightTrack, measureDistanceM } from './syntheticTracks';

const SEEDS = [11, 222, 3333, 44_444, 555_555];

/** `movingSpeedMps` is what the receiver reports at a true speed of 2.5 m/s. */
const RECEIVERS = [
  { speed: 'reported', movingSpeedMps: 2.5, stationarySpeedMps: 0.2 },
  { speed: 'null', movingSpeedMps: null, stationarySpeedMps: null },
  { speed: 'constantly 0', movingSpeedMps: 0, stationarySpeedMps: 0 },
].flatMap(receiver => [3, 5, 10, 20].map(accuracyM => ({ ...receiver, accuracyM })));

function calculateErrorPercent(actualM: number, expectedM: number): number {
  return Math.abs(actualM / expectedM - 1) * 100;
}

describe.each(RECEIVERS)('with speed $speed and accuracyM $accuracyM', receiver => {
  const moving = { accuracyM: receiver.accuracyM, speedMps: receiver.movingSpeedMps };
  const stationary = { accuracyM: receiver.accuracyM, speedMps: receiver.stationarySpeedMps };

  it.each([1, 2, 5, 20, 40])('measures a clean 100 m with one fix in %i s as 100 m', intervalS => {
    const fixes = createStraightTrack({ lengthM: 100, durationS: 40, intervalS }, moving);

    expect(measureDistanceM(fixes)).toBeCloseTo(100, 1);
  });

  describe.each(SEEDS)('and 3 m of jitter from seed %i', seed => {
    const kilometreFixes = addJitter(
      createStraightTrack({ lengthM: 1000, durationS: 400 }, moving),
      3,
      seed,
    );

    it('adds under 10 m in 10 stationary minutes', () => {
      const fixes = createStraightTrack({ lengthM: 0, durationS: 600 }, stationary);

      expect(measureDistanceM(addJitter(fixes, 3, seed))).toBeLessThan(10);
    });

    it('measures 1 km within 5%', () => {
      expect(calculateErrorPercent(measureDistanceM(kilometreFixes), 1000)).toBeLessThan(5);
    });

    it.each([
      ['a fix at 0,0', 0, { lat: 0, lon: 0 }],
      ['a fix at 0,0', 200, { lat: 0, lon: 0 }],
      ['a 500 m spike', 0, { lon: 30.0045 }],
      ['a 500 m spike', 1, { lon: 30.0045 }],
      ['a 500 m spike', 200, { lon: 30.0045 }],
      ['a 500 m spike', 400, { lon: 30.0045 }],
    ])('changes 1 km by under 3%% for %s at index %i', (_, outlierIndex, coordinates) => {
      const fixes = kilometreFixes.map((fix, index) =>
        index === outlierIndex ? { ...fix, ...coordinates } : fix,
      );

      expect(
        calculateErrorPercent(measureDistanceM(fixes), measureDistanceM(kilometreFixes)),
      ).toBeLessThan(3);
    });
  });
});

import fc from 'fast-check';
import {
  addJitter,
  createFix,
  createStraightTrack,
  filterFixes,
  measureDistanceM,
} from './syntheticTracks';

describe('fix validation', () => {
  it.each([0, 5, 30])('returns 0 for a first fix with accuracyM %i', accuracyM => {
    expect(filterFixes([createFix(0, 0, { accuracyM })])).toEqual([0]);
  });

  it.each([{ accuracyM: -1 }, { accuracyM: 31 }, { lat: 0, lon: 0 }])('rejects %j', overrides => {
    expect(filterFixes([createFix(0, 0, overrides)])).toEqual([null]);
  });

  it.each([10, 9])('rejects a fix at %i s after a fix at 10 s', timeS => {
    expect(filterFixes([createFix(10, 0), createFix(timeS, 1)])).toEqual([0, null]);
  });

  it.each([
    ['running', 0],
    ['cycling', 1000],
  ] as const)('measures 1 km at 25 m/s in %s mode as %i m', (mode, expectedDistanceM) => {
    const fixes = createStraightTrack({ lengthM: 1000, durationS: 40 });

    expect(measureDistanceM(fixes, mode)).toBeCloseTo(expectedDistanceM);
  });

  it('returns null or a finite, non-negative distance for any sequence', () => {
    const fixArbitrary = fc
      .tuple(
        fc.nat(60),
        fc.nat(200),
        fc.record({
          accuracyM: fc.integer({ min: -1, max: 40 }),
          speedMps: fc.option(fc.integer({ min: -1, max: 10 })),
        }),
      )
      .map(args => createFix(...args));

    fc.assert(
      fc.property(fc.array(fixArbitrary, { minLength: 20 }), fixes => {
        const invalidResults = filterFixes(fixes).filter(
          addedM => addedM !== null && !(Number.isFinite(addedM) && addedM >= 0),
        );
        expect(invalidResults).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('discontinuities', () => {
  it('measures the whole track after a first fix that is 500 m off', () => {
    const fixes = [
      createFix(0, -500),
      ...createStraightTrack({ lengthM: 300, durationS: 100, startTimeS: 1 }),
    ];

    expect(measureDistanceM(fixes)).toBeCloseTo(300);
  });

  it('does not count a permanent 500 m position jump', () => {
    const fixes = [
      ...createStraightTrack({ lengthM: 300, durationS: 100 }),
      ...createStraightTrack({ lengthM: 300, durationS: 100, startTimeS: 101, startNorthM: 800 }),
    ];

    expect(measureDistanceM(fixes)).toBeCloseTo(600);
  });

  it('rejects a repeated outlier when an accepted fix lies between', () => {
    const fixes = [createFix(0, 0), createFix(1, 500), createFix(2, 0), createFix(3, 500)];

    expect(filterFixes(fixes)).toEqual([0, null, 0, null]);
  });

  it('continues after the clock is set back', () => {
    const fixes = [
      ...createStraightTrack({ lengthM: 100, durationS: 40, startTimeS: 3600 }),
      ...createStraightTrack({ lengthM: 100, durationS: 40, startNorthM: 100 }),
    ];

    expect(measureDistanceM(fixes)).toBeCloseTo(200);
  });

  it.each([8, 0, null])('counts a 600 m gap as a straight line when speedMps is %p', speedMps => {
    const section = { lengthM: 200, durationS: 25 };
    const fixes = [
      ...createStraightTrack(section, { speedMps }),
      ...createStraightTrack({ ...section, startTimeS: 145, startNorthM: 800 }, { speedMps }),
    ];

    expect(measureDistanceM(fixes, 'cycling')).toBeCloseTo(1000);
  });
});

describe('with a reported speed', () => {
  it.each([
    { displacementM: 1, expectedDistanceM: 3 },
    { displacementM: 3.3, expectedDistanceM: 3.3 },
    { displacementM: 8, expectedDistanceM: 3 },
  ])(
    'adds $expectedDistanceM m for a displacement of $displacementM m in 1 s at 3 m/s',
    ({ displacementM, expectedDistanceM }) => {
      const fixes = createStraightTrack({ lengthM: displacementM, durationS: 1 }, { speedMps: 3 });

      expect(measureDistanceM(fixes)).toBeCloseTo(expectedDistanceM);
    },
  );

  it.each([0, null])('adds only the displacement after a fix with speedMps %p', speedMps => {
    const fixes = [createFix(0, 0, { speedMps }), createFix(8, 2, { speedMps: 3 })];

    expect(measureDistanceM(fixes)).toBeCloseTo(2);
  });

  it('does not integrate the speed over a 60 s stop without fixes', () => {
    const fixes = [createFix(0, 0, { speedMps: 3 }), createFix(60, 1, { speedMps: 3 })];

    expect(measureDistanceM(fixes)).toBe(0);
  });

  it('uses positions when speedMps exceeds the maximum of the mode', () => {
    const fixes = createStraightTrack({ lengthM: 100, durationS: 40 }, { speedMps: 500 });

    expect(measureDistanceM(fixes)).toBeCloseTo(100);
  });

  it('counts 12 m once when the smoothed position detects it after the stop', () => {
    const fixes = [
      ...createStraightTrack({ lengthM: 12, durationS: 4 }, { speedMps: 3 }),
      ...createStraightTrack({ lengthM: 0, durationS: 60, startTimeS: 5, startNorthM: 12 }),
    ];

    expect(measureDistanceM(fixes)).toBeCloseTo(12);
  });
});

describe('without a reported speed', () => {
  it('adds nothing for 60 m of drift in 10 minutes', () => {
    expect(measureDistanceM(createStraightTrack({ lengthM: 60, durationS: 600 }))).toBe(0);
  });

  it('measures a walk at 0.8 m/s', () => {
    expect(measureDistanceM(createStraightTrack({ lengthM: 80, durationS: 100 }))).toBeCloseTo(80);
  });

  it('adds no jitter from 30 s after a stop', () => {
    const fixes = [
      ...createStraightTrack({ lengthM: 100, durationS: 40 }),
      ...createStraightTrack({ lengthM: 0, durationS: 600, startTimeS: 41, startNorthM: 100 }),
    ];

    expect(new Set(filterFixes(addJitter(fixes, 3, 11)).slice(70))).toEqual(new Set([0]));
  });

  it('adds nothing for 12 m of jitter when accuracyM is 25', () => {
    const fixes = createStraightTrack({ lengthM: 0, durationS: 600 }, { accuracyM: 25 });

    expect(measureDistanceM(addJitter(fixes, 12, 11))).toBe(0);
  });
});

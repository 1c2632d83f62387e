import type { LocationFix } from '../../../../services/LocationSource';
import { createDistanceFilter, type GpsMode } from '../distanceFilter';

const METRES_PER_DEGREE = 111_195.08;

type FixOverrides = Partial<LocationFix>;

/** A fix `northM` from a point on the equator, where both axes have the same scale. */
export function createFix(timeS: number, northM: number, overrides?: FixOverrides): LocationFix {
  return {
    t: timeS * 1000,
    lat: northM / METRES_PER_DEGREE,
    lon: 30,
    accuracyM: 5,
    speedMps: null,
    ...overrides,
  };
}

interface StraightTrack {
  lengthM: number;
  durationS: number;
  intervalS?: number;
  startTimeS?: number;
  startNorthM?: number;
}

/** Fixes along a northward line at constant speed, including both ends. */
export function createStraightTrack(
  { lengthM, durationS, intervalS = 1, startTimeS = 0, startNorthM = 0 }: StraightTrack,
  overrides?: FixOverrides,
): LocationFix[] {
  return Array.from({ length: durationS / intervalS + 1 }, (_, index) => {
    const elapsedS = index * intervalS;
    const northM = startNorthM + (lengthM * elapsedS) / durationS;
    return createFix(startTimeS + elapsedS, northM, overrides);
  });
}

/** Adds independent Gaussian position errors whose root mean square length is `jitterM`. */
export function addJitter(fixes: LocationFix[], jitterM: number, seed: number): LocationFix[] {
  const getRandom = createRandomGenerator(seed);
  return fixes.map(fix => {
    const angle = 2 * Math.PI * getRandom();
    const offsetDegrees = (jitterM * Math.sqrt(-Math.log(getRandom()))) / METRES_PER_DEGREE;
    return {
      ...fix,
      lat: fix.lat + offsetDegrees * Math.cos(angle),
      lon: fix.lon + offsetDegrees * Math.sin(angle),
    };
  });
}

/** The filter's result for each fix. */
export function filterFixes(fixes: LocationFix[], mode: GpsMode = 'running'): (number | null)[] {
  const filter = createDistanceFilter(mode);
  return fixes.map(fix => filter.addFix(fix));
}

export function measureDistanceM(fixes: LocationFix[], mode?: GpsMode): number {
  return filterFixes(fixes, mode).reduce<number>((totalM, addedM) => totalM + (addedM ?? 0), 0);
}

/** The Park-Miller generator: values strictly between 0 and 1 for a positive `seed`. */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

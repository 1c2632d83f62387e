import type { LocationFix } from '../../../services/LocationSource';
import { calculateDistanceM, interpolateCoordinates } from './geometry';

/** Below any walking pace: a lower speed is receiver drift, not travel. */
export const MIN_MOVING_SPEED_MPS = 0.5;
/** Twice a phone's usual 5 m error, so that jitter stays inside it. */
const MIN_STATIONARY_RADIUS_M = 10;
/** Reduces uncorrelated jitter to a third at one fix a second. */
const SMOOTHING_TIME_CONSTANT_S = 4;

export interface PositionOdometer {
  /** Metres (>= 0) to add for `fix`, which must be later than the previous fix. */
  addFix(fix: LocationFix): number;
  /** Measures from `fix` onwards, discarding any distance before it that is not yet returned. */
  startChord(fix: LocationFix): void;
}

/**
 * Measures distance from positions alone, as a sum of straight chords. The smoothed position
 * detects movement and ends each chord. Lengths use raw fixes, so the total has no smoothing lag.
 */
export function createPositionOdometer(firstFix: LocationFix): PositionOdometer {
  let smoothedFix = firstFix;
  let anchorFix = firstFix;
  let isMoving = false;
  let chordStartFix = firstFix;
  let countedChordM = 0;

  function startChord(fix: LocationFix): void {
    chordStartFix = fix;
    countedChordM = 0;
  }

  function extendChord(fix: LocationFix): number {
    const addedM = Math.max(0, calculateDistanceM(chordStartFix, fix) - countedChordM);
    countedChordM += addedM;
    return addedM;
  }

  /** Jitter can make the counted length exceed the final length; the next chord absorbs that. */
  function finishChord(fix: LocationFix): void {
    countedChordM = Math.max(0, countedChordM - calculateDistanceM(chordStartFix, fix));
    chordStartFix = fix;
  }

  function addFix(fix: LocationFix): number {
    smoothedFix = smoothFix(smoothedFix, fix);
    const radiusM = Math.max(MIN_STATIONARY_RADIUS_M, anchorFix.accuracyM, fix.accuracyM);
    const isOutsideRadius = calculateDistanceM(anchorFix, smoothedFix) >= radiusM;
    const hasTimedOut = calculateIntervalS(anchorFix, fix) > radiusM / MIN_MOVING_SPEED_MPS;

    const addedM = isMoving || isOutsideRadius ? extendChord(fix) : 0;
    if (isOutsideRadius || hasTimedOut) {
      isMoving = isOutsideRadius;
      anchorFix = smoothedFix;
      finishChord(fix);
    }
    return addedM;
  }

  return { addFix, startChord };
}

export function calculateIntervalS(from: LocationFix, to: LocationFix): number {
  return (to.t - from.t) / 1000;
}

function smoothFix(smoothedFix: LocationFix, fix: LocationFix): LocationFix {
  const intervalS = calculateIntervalS(smoothedFix, fix);
  const weight = intervalS / (intervalS + SMOOTHING_TIME_CONSTANT_S);
  return { ...fix, ...interpolateCoordinates(smoothedFix, fix, weight) };
}

import type { LocationFix } from '../../../services/LocationSource';
import { calculateDistanceM } from './geometry';
import {
  calculateIntervalS,
  createPositionOdometer,
  MIN_MOVING_SPEED_MPS,
  type PositionOdometer,
} from './positionOdometer';

export type GpsMode = 'running' | 'cycling';

interface DistanceFilter {
  /** Metres (>= 0) to add for `fix`, or null if the fix was rejected. The first accepted fix returns 0. */
  addFix(fix: LocationFix): number | null;
}

/** A sequence of accepted fixes, each reachable from the one before it. */
interface Track {
  lastFix: LocationFix;
  odometer: PositionOdometer;
}

/** A larger error indicates a Wi-Fi or cell position, or a blocked sky. */
const MAX_ACCURACY_M = 30;
/** A record sprint and a fast descent. */
const MAX_SPEED_MPS: Record<GpsMode, number> = { running: 12, cycling: 30 };
/** A longer interval can contain a stop that the speeds at its ends do not show. */
const MAX_SPEED_INTERVAL_S = 10;
/** The error of a phone's reported speed. A larger disagreement is position noise. */
const SPEED_TOLERANCE_MPS = 0.5;

/** Turns one segment's fixes into distance, in constant time and memory. See docs/distance.md. */
export function createDistanceFilter(mode: GpsMode): DistanceFilter {
  let track: Track | null = null;
  let outlierFix: LocationFix | null = null;

  function addFix(fix: LocationFix): number | null {
    if (!isValidFix(fix)) {
      return null;
    }
    if (track === null) {
      track = createTrack(fix);
      return 0;
    }
    if (!isReachable(track.lastFix, fix, mode)) {
      if (outlierFix === null || !isReachable(outlierFix, fix, mode)) {
        outlierFix = fix;
        return null;
      }
      // Two consecutive outliers agree, so continue from them without counting the jump.
      track = createTrack(outlierFix);
    }
    outlierFix = null;
    return extendTrack(track, fix, mode);
  }

  return { addFix };
}

function isValidFix({ lat, lon, accuracyM }: LocationFix): boolean {
  // Some receivers report 0,0 when they have no position.
  const hasPosition = lat !== 0 || lon !== 0;
  return hasPosition && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

function isReachable(from: LocationFix, to: LocationFix, mode: GpsMode): boolean {
  const intervalS = calculateIntervalS(from, to);
  const maxDistanceM = MAX_SPEED_MPS[mode] * intervalS + from.accuracyM + to.accuracyM;
  return intervalS > 0 && calculateDistanceM(from, to) <= maxDistanceM;
}

function createTrack(firstFix: LocationFix): Track {
  return { lastFix: firstFix, odometer: createPositionOdometer(firstFix) };
}

/** Appends `fix` to `track` and returns the metres that it adds. */
function extendTrack(track: Track, fix: LocationFix, mode: GpsMode): number {
  const speedDistanceM = measureWithSpeed(track.lastFix, fix, mode);
  // The odometer receives every fix, so its movement state is current when the speed is missing.
  const positionDistanceM = track.odometer.addFix(fix);
  if (speedDistanceM !== null) {
    track.odometer.startChord(fix);
  }
  track.lastFix = fix;
  return speedDistanceM ?? positionDistanceM;
}

/** Metres between consecutive fixes, or null if their speeds do not show continuous movement. */
function measureWithSpeed(from: LocationFix, to: LocationFix, mode: GpsMode): number | null {
  const intervalS = calculateIntervalS(from, to);
  const endSpeedMps = to.speedMps ?? 0;
  // A start speed of 0 may mean unknown, as on Android's first fix.
  const startSpeedMps = from.speedMps || endSpeedMps;
  const areSpeedsInRange = [startSpeedMps, endSpeedMps].every(
    speedMps => speedMps >= MIN_MOVING_SPEED_MPS && speedMps <= MAX_SPEED_MPS[mode],
  );
  if (!areSpeedsInRange || intervalS > MAX_SPEED_INTERVAL_S) {
    return null;
  }

  const displacementM = calculateDistanceM(from, to);
  const speedIntegralM = ((startSpeedMps + endSpeedMps) / 2) * intervalS;
  if (displacementM > speedIntegralM + SPEED_TOLERANCE_MPS * intervalS) {
    return speedIntegralM;
  }
  // Reported speed tends to read low, so it is a lower bound, unless the start may be a standstill.
  return from.speedMps ? Math.max(displacementM, speedIntegralM) : displacementM;
}

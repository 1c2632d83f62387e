import type { LocationFix } from '../../../services/LocationSource';
import { calculateDistanceM } from './geometry';

export type GpsMode = 'running' | 'cycling';

export interface DistanceFilter {
  /** Metres (>= 0) to add for `fix`, or null if the fix was rejected. The first accepted fix returns 0. */
  addFix(fix: LocationFix): number | null;
}

const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS: Record<GpsMode, number> = { running: 12, cycling: 30 };

export function createDistanceFilter(mode: GpsMode): DistanceFilter {
  let anchor: LocationFix | null = null;

  return {
    addFix(fix) {
      if (fix.accuracyM < 0 || fix.accuracyM > MAX_ACCURACY_M || (fix.lat === 0 && fix.lon === 0)) {
        return null;
      }
      if (anchor === null) {
        anchor = fix;
        return 0;
      }
      const distanceM = calculateDistanceM(anchor, fix);
      if (distanceM > (MAX_SPEED_MPS[mode] * (fix.t - anchor.t)) / 1000 + fix.accuracyM) {
        return null;
      }
      if (!fix.speedMps && distanceM < 2 * fix.accuracyM) {
        return 0;
      }
      anchor = fix;
      return distanceM;
    },
  };
}

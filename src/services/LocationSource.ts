import type { PermissionControl } from './Permission';

export interface LocationFix {
  lat: number;
  lon: number;
  /** Epoch milliseconds. */
  t: number;
  /** Horizontal error radius. Negative for an invalid fix; kilometres for approximate location. */
  accuracyM: number;
  /** `null` if unknown. Android also reports an unknown speed as 0. */
  speedMps: number | null;
}

export interface LocationListener {
  onFix(fix: LocationFix): void;
  /** The watch continues after `unavailable`, which can be temporary. */
  onError(reason: 'denied' | 'unavailable'): void;
}

export interface LocationSource extends PermissionControl {
  /** Starts the single watch, replacing any earlier one. It never times out. */
  start(listener: LocationListener): void;
  stop(): void;
}

import type { Unsubscribe } from '../types/subscription';
import type { PermissionControl } from './Permission';

export interface Pedometer extends PermissionControl {
  /** Reports the steps taken since the previous event. Subscribe only with permission granted. */
  subscribeToSteps(listener: (stepIncrement: number) => void): Unsubscribe;
  /** Reads the system's step history. Resolves with `null` where there is none (Android). */
  getStepCount(startTime: Date, endTime: Date): Promise<number | null>;
}

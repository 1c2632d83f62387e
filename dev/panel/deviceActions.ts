import { getCurrentDate } from '../../src/utils/dates';
import type { FakeServices } from '../fakes/createFakeServices';

export const MOVEMENTS = {
  Still: { stepsPerSecond: 0, speedMps: 0 },
  Walking: { stepsPerSecond: 2, speedMps: 1.4 },
  Running: { stepsPerSecond: 3, speedMps: 2.9 },
  Cycling: { stepsPerSecond: 0, speedMps: 6.5 },
};

export type MovementName = keyof typeof MOVEMENTS;

/** Reports `stepCount` to the pedometer, and adds it to today's total in the health store. */
export function walkSteps(
  { clock, healthStore, pedometer }: FakeServices,
  stepCount: number,
): void {
  pedometer.emitSteps(stepCount);
  healthStore.setTodaySteps((healthStore.stepsByDate[getCurrentDate(clock)] ?? 0) + stepCount);
}

/** Emits the steps and the location fix of one second. */
export function emitMovement(services: FakeServices, movementName: MovementName): void {
  const { stepsPerSecond, speedMps } = MOVEMENTS[movementName];
  if (stepsPerSecond > 0) walkSteps(services, stepsPerSecond);
  services.locationSource.moveNorth(speedMps, { speedMps });
}

/** Runs `changeDevice` as if the user had left the app and come back. */
export function runInBackground({ appVisibility }: FakeServices, changeDevice: () => void): void {
  appVisibility.setForeground(false);
  changeDevice();
  appVisibility.setForeground(true);
}

export function moveClock(services: FakeServices, durationMs: number): void {
  runInBackground(services, () => {
    services.clock.offsetMs += durationMs;
    services.notifications.deliverDueNotifications();
  });
}

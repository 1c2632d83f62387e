import { expect, type Page } from '@playwright/test';
import { openTab, pressButton, pressControl } from './previewActions';

export async function startWorkout(page: Page, modeName: string): Promise<void> {
  await openTab(page, 'Workout');
  await pressControl(page, 'radio', modeName);
  await pressButton(page, 'Start');
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
}

/** Moves the clock through `durationSeconds` at once, with each second's fix and steps. */
export function emitRun(page: Page, durationSeconds: number, speedMps: number): Promise<void> {
  return page.evaluate(
    async run => {
      const { clock, database, locationSource, pedometer } = window.previewServices;
      for (let second = 0; second < run.durationSeconds; second += 1) {
        clock.offsetMs += 1000;
        locationSource.moveNorth(run.speedMps, { speedMps: run.speedMps });
        pedometer.emitSteps(3);
      }
      // This read is queued behind the run's snapshots.
      await database.queryRows('SELECT 1');
    },
    { durationSeconds, speedMps },
  );
}

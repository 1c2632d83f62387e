import { captureScreen, scrollToEnd } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  enterText,
  openTab,
  pressButton,
  READ_STATES,
  reloadPreview,
  setReadMode,
  skipToast,
} from '../support/previewActions';
import { emitRun, startWorkout } from '../support/workoutActions';

test('a run from Start to its summary', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await startWorkout(page, 'Running');
  await captureScreen(page, 'workout-live-start');
  await emitRun(page, 1122, 2.84);
  await captureScreen(page, 'workout-live-running');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'workout-live-paused');
  await pressButton(page, 'Minimise');
  await captureScreen(page, 'workout-tab-session');
  await pressButton(page, /^Return to workout/);
  await pressButton(page, 'Resume');
  await emitRun(page, 1100, 3.3);
  await pressButton(page, 'Finish');
  await captureScreen(page, 'workout-summary-full');
  await scrollToEnd(page);
  await captureScreen(page, 'workout-summary-end');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'workout-summary-discard');
  await pressButton(page, 'Keep');
  await pressButton(page, 'Minimise');
  await captureScreen(page, 'workout-tab-unsaved');
});

for (const [scenario, stateName] of [
  ['sample', 'full'],
  ['extreme', 'extreme'],
] as const) {
  test(`saved workouts in the ${scenario} scenario`, async ({ page, openApp }) => {
    await openApp({ scenario });
    await openTab(page, 'Workout');
    await captureScreen(page, `workout-tab-${stateName}`);
    await scrollToEnd(page);
    await captureScreen(page, `workout-tab-${stateName}-end`);
    await pressButton(page, 'See all');
    await captureScreen(page, `workout-history-${stateName}`);
    await pressButton(page, /^Running, Yesterday/);
    await captureScreen(page, `workout-detail-${stateName}`);
    await scrollToEnd(page);
    await captureScreen(page, `workout-detail-${stateName}-end`);
    await pressButton(page, 'Edit workout');
    await captureScreen(page, `workout-edit-${stateName}`);
  });
}

test('no workouts', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openTab(page, 'Workout');
  await captureScreen(page, 'workout-tab-empty');
  await scrollToEnd(page);
  await captureScreen(page, 'workout-tab-empty-end');
  await page.evaluate(() => window.previewServices.notifications.pressNotification('workout'));
  await captureScreen(page, 'workout-live-empty');
  await pressButton(page, 'Back to workouts');
  await pressButton(page, 'Add past workout');
  await captureScreen(page, 'workout-add-empty');
  await pressButton(page, 'Save');
  await captureScreen(page, 'workout-add-no-time');
  await enterText(page, 'Distance', '1000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'workout-add-invalid');
});

test('a manual workout and its deletion', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await openTab(page, 'Workout');
  await pressButton(page, 'Add past workout');
  await enterText(page, 'Minutes', '40');
  await pressButton(page, 'Save');
  await skipToast(page, 'Workout saved');
  await pressButton(page, 'See all');
  await pressButton(page, /^Running, Today/);
  await captureScreen(page, 'workout-detail-manual');
  await pressButton(page, 'Delete workout');
  await captureScreen(page, 'workout-detail-delete');
  await pressButton(page, 'Delete');
  await skipToast(page, 'Workout deleted');
  await captureScreen(page, 'workout-history-empty');
});

test('a missing workout', async ({ page, openApp }) => {
  await openApp({ scenario: 'sample' });
  await openTab(page, 'Workout');
  await page.getByText('See all').waitFor();
  await page.evaluate(() =>
    window.previewServices.database.executeStatement('DELETE FROM workouts'),
  );
  await pressButton(page, /^Running, Yesterday/);
  await captureScreen(page, 'workout-detail-missing');
});

test('a ride', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await startWorkout(page, 'Cycling');
  await emitRun(page, 250, 6.5);
  await captureScreen(page, 'workout-live-cycling');
});

test('a run of more than a day with a note that is too long', async ({ page, openApp }) => {
  await openApp({ scenario: 'extreme' });
  await startWorkout(page, 'Running');
  await page.evaluate(() => {
    const { clock, pedometer } = window.previewServices;
    clock.offsetMs += 28 * 3_600_000;
    pedometer.emitSteps(188_888);
  });
  await captureScreen(page, 'workout-live-extreme');
  await pressButton(page, 'Finish');
  await enterText(page, 'Note', 'Windy all the way. '.repeat(11));
  await captureScreen(page, 'workout-summary-extreme');
  await pressButton(page, /^Show all \d+ splits$/);
  await captureScreen(page, 'workout-splits-extreme');
  await scrollToEnd(page);
  await captureScreen(page, 'workout-splits-extreme-end');
  await pressButton(page, 'Back');
  await pressButton(page, 'Minimise');
  await captureScreen(page, 'workout-tab-unsaved-extreme');
});

test('aerobic exercise under a minute', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty' });
  await startWorkout(page, 'Aerobic');
  await captureScreen(page, 'workout-live-aerobic');
  await pressButton(page, 'Finish');
  await captureScreen(page, 'workout-summary-short');
});

test('denied sensors and a kill in the background', async ({ page, openApp }) => {
  await openApp({ scenario: 'empty', locationPermission: 'denied', motionPermission: 'denied' });
  await startWorkout(page, 'Running');
  await emitRun(page, 4000, 3);
  await page.getByText('10 min reached').waitFor();
  await captureScreen(page, 'workout-live-denied');
  await scrollToEnd(page);
  await captureScreen(page, 'workout-live-denied-end');
  await page.evaluate(async () => {
    const { appVisibility, clock, database } = window.previewServices;
    appVisibility.setForeground(false);
    await database.queryRows('SELECT 1');
    // A suspended app stores nothing more.
    database.onCommit = () => new Promise(() => {});
    clock.offsetMs += 25 * 60_000;
  });
  await reloadPreview(page);
  await pressButton(page, /^Return to workout/);
  await captureScreen(page, 'workout-live-restored');
  await pressButton(page, 'Add missing time');
  await captureScreen(page, 'workout-missing-time');
  await pressButton(page, 'Add time');
  await pressButton(page, 'Finish');
  await captureScreen(page, 'workout-summary-denied');
});

for (const [readMode, stateName] of READ_STATES) {
  test(`${stateName} states`, async ({ page, openApp }) => {
    await openApp({ scenario: 'sample' });
    await setReadMode(page, readMode);
    await openTab(page, 'Workout');
    await captureScreen(page, `workout-tab-${stateName}`);
    await reloadPreview(page);
    await openTab(page, 'Workout');
    await page.getByText('See all').waitFor();
    await setReadMode(page, readMode);
    await pressButton(page, 'See all');
    await captureScreen(page, `workout-history-${stateName}`);
    await pressButton(page, 'Back');
    await pressButton(page, /^Running, Yesterday/);
    await captureScreen(page, `workout-detail-${stateName}`);
  });
}

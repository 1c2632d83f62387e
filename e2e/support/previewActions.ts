import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import type { UrlParameters } from '../../dev/browser/urlParameters';
import type { FakeDatabase } from '../../dev/fakes/FakeDatabase';

/** Thursday 21 January 2027, 09:41. The browser's clock starts here and runs on. */
export const START_TIME = new Date('2027-01-21T09:41:00Z');

const LAUNCH_TIMEOUT_MS = 240_000;
const MAX_TOAST_DURATION_MS = 7_000;

async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForFunction(() => window.previewLaunchTimes?.endMs !== undefined, null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** Opens the preview with these URL `parameters`, and waits until the first screen has its data. */
export async function openPreview(page: Page, parameters: Partial<UrlParameters>): Promise<void> {
  const query = new URLSearchParams(
    Object.entries(parameters).map(([name, value]) => [name, String(value)]),
  );
  await page.goto(`/?${query}`, { timeout: LAUNCH_TIMEOUT_MS });
  await waitForLaunch(page);
}

/** Restarts the app as after a kill. */
export async function reloadPreview(page: Page): Promise<void> {
  await page.reload({ timeout: LAUNCH_TIMEOUT_MS });
  await waitForLaunch(page);
}

export function pressControl(
  page: Page,
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return pressControl(page, 'button', name);
}

export function openTab(page: Page, name: string): Promise<void> {
  return pressControl(page, 'tab', name);
}

export function enterText(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Each mode for `setReadMode`, with the name of the state that it produces. */
export const READ_STATES = [
  ['pending', 'loading'],
  ['failing', 'error'],
] as const;

/** Makes later reads hang or fail, so that the next screen shows its loading or error state. */
export function setReadMode(page: Page, readMode: FakeDatabase['readMode']): Promise<void> {
  return page.evaluate(mode => {
    window.previewServices.database.readMode = mode;
  }, readMode);
}

/** Sends the app to the background, and brings it back `elapsedDayCount` days later. */
export function returnToForeground(page: Page, elapsedDayCount = 0): Promise<void> {
  return page.evaluate(offsetMs => {
    const { appVisibility, clock } = window.previewServices;
    appVisibility.setForeground(false);
    clock.offsetMs += offsetMs;
    appVisibility.setForeground(true);
  }, elapsedDayCount * millisecondsInDay);
}

/** Waits for the toast with `message`, and moves the clock past the time for which it shows. */
export async function skipToast(page: Page, message: string | RegExp): Promise<void> {
  await page.getByText(message).waitFor();
  await page.clock.fastForward(MAX_TOAST_DURATION_MS);
}

import type { Locator } from '@playwright/test';

const TAP_INTERVAL_MS = 150;
/** `pauseAt` rejects a past time, so it jumps this far ahead of the running clock. */
const PAUSE_LEAD_MS = 30_000;

/**
 * Taps the center of `target` twice, whichever control the first tap reveals there. The page's clock
 * is paused meanwhile, so the interval is the same on a slow machine.
 */
export async function doubleTap(target: Locator): Promise<void> {
  const page = target.page();
  await target.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(TAP_INTERVAL_MS);
  }
  await page.clock.resume();
}

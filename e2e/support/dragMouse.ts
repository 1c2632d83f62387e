import type { Locator } from '@playwright/test';
import { readCenter } from './geometry';

const STEP_DISTANCE = 10;
const STEP_INTERVAL_MS = 30;

/** Drags from the center of `target`, slowly enough that only the distance decides the result. */
export async function dragMouse(target: Locator, { deltaX = 0, deltaY = 0 }): Promise<void> {
  const page = target.page();
  await target.hover();
  const start = await readCenter(target);
  const stepCount = Math.ceil(Math.hypot(deltaX, deltaY) / STEP_DISTANCE);

  await page.mouse.down();
  for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
    const fraction = stepNumber / stepCount;
    await page.mouse.move(start.x + deltaX * fraction, start.y + deltaY * fraction);
    await page.waitForTimeout(STEP_INTERVAL_MS);
  }
  await page.mouse.up();
}

import type { Locator, Page } from '@playwright/test';
import { readRect } from './geometry';

export function getChartSelector(page: Page): Locator {
  return page.getByRole('slider', { name: 'Chart value' });
}

/** Taps the center of a bar. `barNumber` starts at 1. */
export async function tapChartBar(page: Page, barNumber: number, barCount: number): Promise<void> {
  const selector = getChartSelector(page);
  const { width, height } = await readRect(selector);
  await selector.click({ position: { x: (width * (barNumber - 0.5)) / barCount, y: height / 2 } });
}

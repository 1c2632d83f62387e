import type { Locator } from '@playwright/test';

export function readRect(locator: Locator): Promise<DOMRect> {
  return locator.evaluate(element => element.getBoundingClientRect());
}

export async function readCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = await readRect(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Longer than every entrance animation. */
const ANIMATION_DURATION_MS = 800;

async function finishAnimations(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

/** Writes output/screenshots/PROJECT/`name`.png, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await finishAnimations(page);
  await page.screenshot({ path: `output/screenshots/${test.info().project.name}/${name}.png` });
  expect.soft(await listAccessibilityViolations(page), `axe-core on ${name}`).toEqual([]);
}

/** Scrolls every vertical scroll view to its end. */
export async function scrollToEnd(page: Page): Promise<void> {
  await finishAnimations(page);
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

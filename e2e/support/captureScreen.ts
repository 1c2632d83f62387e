import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/constants/spacing';

/** Longer than every entrance animation. */
const ANIMATION_DURATION_MS = 800;

/** Leaves out the switch, whose touch target is its whole row. */
const CONTROL_SELECTOR = [
  'input:not([role="switch"])',
  'textarea',
  ...['button', 'checkbox', 'link', 'radio', 'slider', 'tab'].map(role => `[role="${role}"]`),
].join();

async function waitForAnimations(page: Page): Promise<void> {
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

/** Uses layout sizes, so a control that is scaled or partly scrolled away counts in full. */
function listSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(control => control.offsetParent && !control.closest('[aria-hidden="true"]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(control => `${control.ariaLabel}: ${control.offsetWidth} × ${control.offsetHeight}`),
    MIN_TOUCH_SIZE,
  );
}

/**
 * Writes output/screenshots/PROJECT/`name`.png. Fails on a serious accessibility violation, and on
 * a control smaller than `MIN_TOUCH_SIZE`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitForAnimations(page);
  await page.screenshot({ path: `output/screenshots/${test.info().project.name}/${name}.png` });
  expect.soft(await listAccessibilityViolations(page), `axe-core on ${name}`).toEqual([]);
  expect.soft(await listSmallTouchTargets(page), `touch targets on ${name}`).toEqual([]);
}

/** Scrolls every vertical scroll view to its end. */
export async function scrollToEnd(page: Page): Promise<void> {
  await waitForAnimations(page);
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

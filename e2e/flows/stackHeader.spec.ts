import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { readCenter } from '../support/geometry';
import { pressButton } from '../support/previewActions';

test('the title of a pushed screen is centered in a window of 390 points', async ({
  page,
  openApp,
}) => {
  await openApp({ scenario: 'empty' });

  await pressButton(page, 'Settings');

  const title = page.getByRole('heading', { name: 'Settings' });
  await expect.poll(async () => Math.round((await readCenter(title)).x)).toBe(195);
});

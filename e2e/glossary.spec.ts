import { expect, test } from '@playwright/test';

import { AppPage } from './support/app-page';

test('a search typed after scrolling shows its first result', async ({ page }) => {
  const app = new AppPage(page, 'en');
  await app.launchWith(app.createSample('full-history'));
  await app.openTab('Glossary');
  const firstRow = page.getByTestId('term-row').first();
  await firstRow.hover();
  await page.mouse.wheel(0, 600);
  await expect(firstRow).not.toBeInViewport();

  await page.getByRole('textbox').fill('k');
  await page.getByTestId('results-for-k').waitFor();

  await expect(firstRow).toBeInViewport();
});

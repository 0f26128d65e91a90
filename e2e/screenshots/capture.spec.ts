import path from 'node:path';

import { test } from '@playwright/test';

import { DURATION_MS } from '@/theme/tokens';

import { SCENARIOS } from '../scenarios';
import { createFontScaleCss } from './font-scale';
import { AppPage } from '../support/app-page';
import { ROOT_DIRECTORY } from '../support/base-config';

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`captures ${scenarioName}`, async ({ page }, { project }) => {
    const { language, fontScale } = project.metadata;
    await page.addInitScript((css) => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets = [styleSheet];
    }, createFontScaleCss(fontScale));

    await runScenario(new AppPage(page, language, { fontScale }), async (stateName) => {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(DURATION_MS.transition * 2);
        await page.screenshot({
          path: path.join(ROOT_DIRECTORY, 'screenshots', `${project.name}-${colorScheme}`, `${stateName}.png`),
        });
      }
    });
  });
}

import path from 'node:path';

import { test } from '@playwright/test';

import { DURATION_MS } from '@/theme/tokens';

import { SCENARIOS } from '../scenarios';
import { AppPage } from '../support/app-page';
import { ROOT_DIRECTORY } from '../support/base-config';
import { emulateFontScale } from '../support/font-scale';

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`captures ${scenarioName}`, async ({ page }, { project }) => {
    const { language, fontScale } = project.metadata;
    const app = new AppPage(page, language, await emulateFontScale(page, fontScale));

    await runScenario(app, async (stateName) => {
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

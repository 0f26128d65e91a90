import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { SCENARIOS } from './scenarios';
import { AppPage } from './support/app-page';

/** The calendar is the stand-in for the native date picker. */
const CONTROL_SELECTOR =
  ':is([role=button], [role=radio], [role=switch], [role=tab], input, textarea):not([data-testid=calendar] *)';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`${scenarioName}: axe reports no serious violation in either theme`, async ({ page }) => {
    await runScenario(new AppPage(page, 'en'), async (stateName) => {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        const { violations } = await new AxeBuilder({ page }).analyze();
        const seriousViolations = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(seriousViolations, `${stateName}, ${colorScheme}`).toEqual([]);
      }
    });
  });

  test(`${scenarioName}: every control has a 48-point target`, async ({ page }) => {
    await runScenario(new AppPage(page, 'en'), async (stateName) => {
      // Visibility is checked in the callback: a list can unmount a row between the selector match and the callback.
      const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((nodes) =>
        nodes
          .filter((node) => node.checkVisibility({ visibilityProperty: true }))
          .map((node) => ({
            label: node.ariaLabel ?? node.textContent,
            size: Math.min(node.offsetWidth, node.offsetHeight),
          })),
      );
      expect(controls, stateName).not.toEqual([]);
      expect
        .soft(
          controls.filter(({ size }) => size < TOUCH_TARGET_SIZE),
          stateName,
        )
        .toEqual([]);
    });
  });
}

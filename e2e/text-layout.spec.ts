import { expect, test } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import { getPlainText } from '@/content/ruby';

import { AppPage } from './support/app-page';
import { emulateFontScale } from './support/font-scale';
import { getItem, studyItems } from '../tests/support/fixtures';

const VIEWPORT_WIDTH = 320;
const LONG_QUESTION_ID = 'Q-044';

test.use({ viewport: { width: VIEWPORT_WIDTH, height: 568 } });

async function openDueItem(page, itemId, language = 'vi', fontScale = 1) {
  const app = new AppPage(page, language, await emulateFontScale(page, fontScale));
  await app.launchWith({
    ...app.createSample('new'),
    progress: studyItems([itemId], { now: Date.now() - millisecondsInDay }),
  });
  await app.tapControl(app.t('home.startStudy'));
  return app;
}

/** Returns the box of each base text in the long stem, with the box of its reading if it has one. */
async function measureStemSegments(page) {
  await openDueItem(page, LONG_QUESTION_ID);
  const bases = page.getByLabel(getPlainText(getItem(LONG_QUESTION_ID).stem)).locator('[style*="font-size: 21px"]');
  await bases.first().waitFor();
  return bases.evaluateAll((nodes) =>
    nodes.map((node) => ({
      base: node.getBoundingClientRect().toJSON(),
      reading:
        node.previousElementSibling?.style.fontSize === '11px' &&
        node.previousElementSibling.getBoundingClientRect().toJSON(),
    })),
  );
}

test('each line of a 60-character stem has one baseline', async ({ page }) => {
  const baselines = [...new Set((await measureStemSegments(page)).map(({ base }) => base.bottom))];
  const lineDistances = baselines.slice(1).map((baseline, index) => baseline - baselines[index]);

  expect(new Set(lineDistances).size).toBe(1);
});

test('each reading is centred over its base', async ({ page }) => {
  const annotations = (await measureStemSegments(page)).filter(({ reading }) => reading);
  const centerOffsets = annotations.map(({ base, reading }) =>
    Math.round(Math.abs(base.left + base.right - reading.left - reading.right) / 2),
  );

  expect(new Set(centerOffsets)).toEqual(new Set([0]));
});

test('a 60-character stem stays inside the screen', async ({ page }) => {
  expect((await measureStemSegments(page)).filter(({ base }) => base.right > VIEWPORT_WIDTH)).toEqual([]);
});

test('the furigana toggle does not move the choices', async ({ page }) => {
  const app = await openDueItem(page, LONG_QUESTION_ID);
  const expectedBox = await page.getByTestId('choice').last().boundingBox();
  await app.tapControl(app.t('settings.furigana'), 'switch');

  expect(await page.getByTestId('choice').last().boundingBox()).toEqual(expectedBox);
});

test('the search input draws kanji in the bundled Japanese font', async ({ page }) => {
  const app = new AppPage(page, 'vi');
  await app.launchWith(app.createSample('mid-course'));
  await app.openTab('Glossary');
  await page.getByRole('textbox').fill('鉄骨 直角');

  await expect(page.getByRole('textbox')).toHaveCSS('font-family', 'NotoSansJP-500');
});

for (const language of ['vi', 'fil']) {
  test(`${language} at font scale 2 shows four whole grade labels`, async ({ page }) => {
    const app = await openDueItem(page, 'T-118', language, 2);
    await app.tapControl(app.t('study.showAnswer'));

    for (const grade of ['again', 'hard', 'good', 'easy']) {
      const label = page.getByText(app.t(`grades.${grade}`), { exact: true });
      await expect(label).toBeInViewport({ ratio: 1 });
      await expect(label).toHaveCSS('height', '38px');
    }
  });

  test(`${language} at font scale 2 can reach the last choice and Next`, async ({ page }) => {
    const app = await openDueItem(page, LONG_QUESTION_ID, language, 2);
    await app.tapLocator(page.getByTestId('choice').last());

    await expect(app.findControl(app.t('common.next'))).toBeInViewport({ ratio: 1 });
  });
}

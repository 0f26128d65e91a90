import { expect } from '@playwright/test';

import { openReportSheet } from './scenarios/settings';
import { AppPage } from './support/app-page';
import { test } from './support/report-server';

test('a report written offline reaches PostgreSQL once after reconnecting', async ({ page, context, reportServer }) => {
  const note = `Điện giật 👷 <b>足場</b> '; DROP TABLE reports; --`;
  const app = new AppPage(page, 'en');
  await app.launchWith(app.createSample('new'), { api: reportServer.url });
  await context.setOffline(true);
  await openReportSheet(app);
  await app.tapControl('Translation', 'radio');
  await page.getByRole('textbox').fill(note);
  await app.tapControl('Send');
  await expect.poll(() => app.readDocument('reports')).toMatchObject([{ status: 'queued' }]);

  await context.setOffline(false);

  await expect.poll(() => app.readDocument('reports')).toMatchObject([{ status: 'sent' }]);
  const [{ id }] = await app.readDocument('reports');
  const { rows } = await reportServer.database.query('SELECT id, item_id, category, note, lang FROM reports');
  expect(rows).toEqual([{ id, item_id: 'Q-038', category: 'translation', note, lang: 'en' }]);
});

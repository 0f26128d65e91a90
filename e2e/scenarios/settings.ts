import type { Scenario } from './scenario';
import { openScaffoldingChapter } from './study';
import type { AppPage } from '../support/app-page';

export async function openReportSheet(app: AppPage): Promise<void> {
  await openScaffoldingChapter(app);
  await app.tap(app.t('modes.mc'));
  await app.tap(app.t('report.open'));
}

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  async settings(app, inspectState) {
    await app.launchWith(app.createSample('mid-course'), { notifications: 'denied' });
    await app.openTab('Settings');
    await inspectState('settings');
    await app.tap(app.t('settings.reminder'), 'switch');
    await app.expectText(app.t('settings.allowNotifications'));
    await inspectState('settings-notifications-denied');
    await app.tap(app.t('settings.language'));
    await inspectState('settings-language');
    await app.tap(app.t('common.close'));
    await app.tap(app.t('reset.open'));
    await inspectState('settings-reset');
    await app.tap(app.t('reset.confirm'));
    await inspectState('settings-reset-done');
    await app.tap(app.t('settings.reports'));
    await inspectState('reports-empty');
    await app.tap(app.t('common.back'));
    await app.tap(app.t('settings.about'));
    await inspectState('about');
    await app.tap('Nunito');
    await inspectState('about-license');
  },

  async reports(app, inspectState) {
    await app.launchWith(app.createSample('new'), { server: 'ok' });
    await openReportSheet(app);
    await app.page.context().setOffline(true);
    await app.tap(app.t('reportCategories.translation'), 'radio');
    await inspectState('report');
    await app.page.getByRole('textbox').fill('足場 '.repeat(170));
    await inspectState('report-too-long');
    await app.page.getByRole('textbox').fill('建地 = たてじ?');
    await app.tap(app.t('report.send'));
    await inspectState('report-queued');
    await app.page.context().setOffline(false);
    await app.expectText(app.t('reportStatus.sent'));
    await inspectState('report-sent');

    for (const [server, status] of [
      ['400', 'failed'],
      ['delay', 'sending'],
    ] as const) {
      await app.launch({ server });
      await openReportSheet(app);
      await app.tap(app.t('report.send'));
      await app.expectText(app.t(`reportStatus.${status}`));
      await inspectState(`report-${status}`);
    }

    await app.launch({ server: 'drop' });
    await app.openTab('Settings');
    await inspectState('settings-failed-report');
    await app.tap(app.t('settings.reports'));
    await inspectState('reports');
  },
};

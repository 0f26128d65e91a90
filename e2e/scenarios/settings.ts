import type { Scenario } from './scenario';
import { openScaffoldingChapter } from './study';
import type { AppPage } from '../support/app-page';

export async function openReportSheet(app: AppPage): Promise<void> {
  await openScaffoldingChapter(app);
  await app.tapControl(app.t('modes.mc'));
  await app.tapControl(app.t('report.open'));
}

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  async settings(app, inspectState) {
    await app.launchWith(app.createSample('mid-course'), { notifications: 'denied' });
    await app.openTab('Settings');
    await inspectState('settings');
    await app.tapControl(app.t('settings.reminder'), 'switch');
    await app.expectText(app.t('settings.allowNotifications'));
    await inspectState('settings-notifications-denied');
    await app.tapControl(app.t('settings.language'));
    await inspectState('settings-language');
    await app.tapControl(app.t('common.close'));
    await app.tapControl(app.t('reset.open'));
    await inspectState('settings-reset');
    await app.tapControl(app.t('reset.confirm'));
    await app.expectText(app.t('reset.done'));
    await inspectState('settings-reset-done');
    await app.tapControl(app.t('settings.reports'));
    await inspectState('reports-empty');
    await app.tapControl(app.t('common.back'));
    await app.tapControl(app.t('settings.about'));
    await inspectState('about');
    await app.tapControl('Nunito');
    await inspectState('about-license');
  },

  async reports(app, inspectState) {
    await app.launchWith(app.createSample('new'), { server: 'ok' });
    await openReportSheet(app);
    await app.page.context().setOffline(true);
    await app.tapControl(app.t('reportCategories.translation'), 'radio');
    await inspectState('report');
    await app.page.getByRole('textbox').fill('足場 '.repeat(170));
    await inspectState('report-too-long');
    await app.page.getByRole('textbox').fill('建地 = たてじ?');
    await app.tapControl(app.t('common.close'));
    await inspectState('report-discard');
    await app.tapControl(app.t('report.keepWriting'));
    await app.tapControl(app.t('report.send'));
    await app.expectText(app.t('reportStatus.offline'));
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
      await app.tapControl(app.t('report.send'));
      await app.expectText(app.t(`reportStatus.${status}`));
      await inspectState(`report-${status}`);
    }

    await app.launch({ server: 'drop' });
    await app.openTab('Settings');
    await inspectState('settings-failed-report');
    await app.tapControl(app.t('settings.reports'));
    await inspectState('reports');
  },
};

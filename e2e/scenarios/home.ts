import { ITEMS } from '@/content/catalog';
import { toLocalDate } from '@/domain/local-date';
import { listTodayItems } from '@/domain/review-queue';
import { getStorageKey } from '@/storage/documents';

import type { Scenario } from './scenario';
import { studyItem } from '../../dev/sample-progress';

export const HOME_SCENARIOS: Record<string, Scenario> = {
  async 'first run'(app, inspectState) {
    await app.launch();
    await inspectState('first-run-disclaimer');
    await app.tapControl(app.t('onboarding.accept'));
    await inspectState('first-run-language');
    await app.tapControl(app.t('common.start'));
    await app.expectText(app.t('home.nothingDue'));
    await inspectState('home-empty');
    await app.openTab('Review');
    await inspectState('review-empty');
    await app.openTab('MockStart');
    await inspectState('mock-start-empty');
    await app.openTab('Glossary');
    await inspectState('glossary-empty');
  },

  async 'exam plan'(app, inspectState) {
    await app.launchWith(app.createSample('mid-course'));
    await inspectState('home');
    await app.tapControl(app.t('plan.daysToExam', { count: 18 }));
    await inspectState('exam-date');
    const calendarButtons = app.page.getByTestId('calendar').getByRole('button');
    await calendarButtons.first().click();
    await calendarButtons.nth(2).click();
    await app.expectText(app.t('plan.chooseFutureDate'));
    await inspectState('exam-date-invalid');

    await app.launchWith(app.createSample('exam-eve'));
    await inspectState('home-heavy-day');
    await app.launch({ days: '1' });
    await inspectState('home-exam-day');
    await app.launch({ days: '14' });
    await inspectState('home-exam-elapsed');
    await app.tapControl(app.t('plan.clearDate'));
    await app.expectText(app.t('plan.backlog'));
    await inspectState('home-backlog');
  },

  async 'completed day'(app, inspectState) {
    const sample = app.createSample('full-history');
    const now = Date.now();
    const settings = { ...sample.settings, examDateSetAt: now };
    const todayItems = listTodayItems({ ...sample, items: ITEMS, today: toLocalDate(now) });
    const progress = todayItems.reduce(
      (result, item, index) => studyItem(result, item, index % 6 > 0, now),
      sample.progress,
    );
    await app.launchWith({ ...sample, settings, progress });
    await app.expectText(app.t('plan.done'));
    await inspectState('home-plan-done');
    await app.openTab('Review');
    await inspectState('review-caught-up');
  },

  async recovery(app, inspectState) {
    await app.writeStorage([[getStorageKey('progress'), '{"schemaVersion":']]);
    await app.launch();
    await inspectState('recovery');
    await app.tapControl(app.t('recovery.startOver'));
    await inspectState('recovery-confirmation');

    await app.launchWith(app.createSample('mid-course'));
    await app.page.evaluate('Intl.DateTimeFormat = function () { throw new Error("Injected render failure"); }; 0');
    await app.openTab('Review');
    await app.expectText(app.t('errors.crashTitle'));
    await inspectState('error');
  },
};

import type { MockSession } from '@/domain/mock-session';

import type { Scenario } from './scenario';
import { createScoredSession } from '../../dev/sample-progress';

function createRunningSession(elapsedMinutes: number): MockSession {
  const startedAt = Date.now() - elapsedMinutes * 60_000;
  const session = createScoredSession(8, startedAt);
  const answers = session.answers.map((answer, index) => (index < 11 ? answer : null));
  return { ...session, state: 'running', answers, lastObservedAt: startedAt, score: 0, perChapter: {} };
}

export const MOCK_EXAM_SCENARIOS: Record<string, Scenario> = {
  async 'running mock'(app, inspectState) {
    const sample = app.createSample('mid-course');
    await app.launchWith({ ...sample, mockSessions: [createRunningSession(18.5)] });
    await inspectState('home-mock-running');
    await app.openTab('MockStart');
    await inspectState('mock-start-resume');
    await app.tapControl(app.t('mock.resume'));
    await app.answerMockQuestion(true);
    await app.tapControl(app.t('mock.flag'), 'switch');
    await inspectState('mock-run');
    await app.tapControl(app.t('mock.allQuestions'));
    await inspectState('mock-navigator');
    await app.tapControl(app.t('mock.submit'));
    await inspectState('mock-submit');
    await app.tapControl(app.t('mock.keepGoing'));
    await app.tapControl(app.t('common.close'));
    await inspectState('mock-leave');

    await app.launchWith({ ...sample, mockSessions: [createRunningSession(56)] });
    await app.tapControl(app.t('mock.running'));
    await inspectState('mock-last-minutes');

    await app.launchWith({ ...sample, mockSessions: [createRunningSession(60)] });
    await app.tapControl(app.t('mock.expiredBanner'));
    await inspectState('mock-result-expired');
  },

  async 'mock results'(app, inspectState) {
    await app.launchWith(app.createSample('mid-course'));
    await app.openTab('MockStart');
    await inspectState('mock-start');
    await app.tapControl('23/30');
    await inspectState('mock-result-pass');
    await app.tapControl(app.t('common.back'));
    await app.tapControl('19/30');
    await inspectState('mock-result-fail');
    await app.tapControl(app.t('result.reviewAnswers'));
    await app.tapControl(app.t('answers.wrong'), 'radio');
    await inspectState('mock-answers');

    const completedSession: MockSession = { ...createScoredSession(30, Date.now() - 30 * 60_000), state: 'running' };
    await app.launchWith({ ...app.createSample('new'), mockSessions: [completedSession] });
    for (const key of ['mock.running', 'mock.submit', 'mock.confirmSubmit'] as const) await app.tapControl(app.t(key));
    await app.expectText(app.t('result.byChapter'));
    await inspectState('mock-result-celebration');
    await app.tapControl(app.t('result.reviewAnswers'));
    await app.tapControl(app.t('answers.wrong'), 'radio');
    await inspectState('mock-answers-empty');
  },
};

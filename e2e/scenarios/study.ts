import { getChapter } from '@/content/catalog';
import { selectTranslation } from '@/domain/language';
import { ROUND_SIZE } from '@/domain/round';

import type { Scenario } from './scenario';
import type { AppPage } from '../support/app-page';

export async function openScaffoldingChapter(app: AppPage): Promise<void> {
  await app.tapControl(selectTranslation(getChapter(3).titles, app.language).text);
}

export const STUDY_SCENARIOS: Record<string, Scenario> = {
  async flashcards(app, inspectState) {
    await app.page.addInitScript('speechSynthesis.getVoices = () => [{ lang: "ja-JP", name: "Japanese" }]');
    await app.launchWith(app.createSample('new'));
    await openScaffoldingChapter(app);
    await inspectState('chapter-empty');
    await app.tapControl(app.t('modes.term'));
    await inspectState('flashcard-front');
    for (let cardIndex = 0; cardIndex < ROUND_SIZE; cardIndex += 1) {
      await app.tapControl(app.t('study.showAnswer'));
      if (cardIndex === 5) await inspectState('flashcard-back');
      await app.tapControl(app.t(cardIndex === 7 || cardIndex === 8 ? 'grades.again' : 'grades.good'));
    }
    await app.expectText(app.t('summary.title'));
    await inspectState('summary');
    await app.tapControl(app.t('summary.done'));
    await inspectState('chapter');

    await app.tapControl(app.t('modes.term'));
    await app.page.evaluate('Storage.prototype.setItem = () => { throw new Error("Injected write failure"); }; 0');
    await app.gradeCard('good');
    await app.expectText(app.t('errors.saveFailed'));
    await inspectState('flashcard-save-error');
  },

  async quiz(app, inspectState) {
    await app.launchWith(app.createSample('new'));
    await openScaffoldingChapter(app);
    await app.tapControl(app.t('modes.mc'));
    await inspectState('quiz');
    await app.answerQuestion(false);
    await inspectState('quiz-wrong');
    await app.tapLocator(app.page.getByTestId('term-chip').first());
    await inspectState('term-card');
    await app.tapControl(app.t('common.close'));
    for (let questionIndex = 1; questionIndex < ROUND_SIZE; questionIndex += 1) {
      await app.tapControl(app.t('common.next'));
      if (questionIndex === 6) await inspectState('quiz-long-stem');
      await app.answerQuestion(true);
    }
    await app.tapControl(app.t('common.next'));
    await app.expectText(app.t('summary.title'));
    await inspectState('summary-quiz');
    await app.tapLocator(app.page.getByTestId('missed-question'));
    await inspectState('summary-explanation');
  },

  async 'drill and review'(app, inspectState) {
    await app.launchWith(app.createSample('mid-course'));
    await app.openTab('Review');
    await inspectState('review');
    await app.openTab('Home');
    await openScaffoldingChapter(app);
    await app.tapControl(app.t('modes.tf'));
    await inspectState('drill');
    await app.tapControl(app.t('settings.furigana'), 'switch');
    await app.answerQuestion(true);
    await inspectState('drill-correct');
  },

  async glossary(app, inspectState) {
    await app.launchWith(app.createSample('mid-course'));
    await app.openTab('Glossary');
    await inspectState('glossary');
    await app.page.getByRole('textbox').fill('墜落');
    await app.page.getByTestId('results-for-墜落').waitFor();
    await inspectState('glossary-search');
    await app.tapControl('墜落制止用器具');
    await inspectState('glossary-card');
    await app.tapControl(app.t('common.close'));
    await app.page.getByRole('textbox').fill('鉄骨 直角');
    await app.expectText(app.t('glossary.onlyLearned'));
    await inspectState('glossary-no-results');
  },
};

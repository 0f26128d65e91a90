import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { QUESTIONS } from '@/content/catalog';
import { getPlainText } from '@/content/ruby';
import type { Question } from '@/domain/items';
import type { Language } from '@/domain/language';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/hooks/use-tap-guard';
import { createI18n } from '@/i18n/create-i18n';
import type { TabRoutes } from '@/navigation/routes';
import {
  DOCUMENT_NAMES,
  getStorageKey,
  parseDocument,
  serializeDocument,
  type DocumentName,
  type Documents,
} from '@/storage/documents';

import { createSampleDocuments, type SampleName } from '../../dev/sample-progress';
import { createLabelPattern } from '../../tests/support/label-pattern';

type Role = Parameters<Page['getByRole']>[0];
type LaunchOptions = Record<string, string>;

/** Drives the web export of the dev entry through roles and translated labels. */
export class AppPage {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly defaultLaunchOptions: LaunchOptions = {},
  ) {
    this.t = createI18n(language).t;
  }

  createSample(name: SampleName): Documents {
    return createSampleDocuments(name, this.language, Date.now());
  }

  /** Replaces the stored values while the app is not running. */
  async writeStorage(entries: (readonly [key: string, value: string])[]): Promise<void> {
    await this.page.goto('/metadata.json');
    await this.page.evaluate((pairs) => {
      localStorage.clear();
      for (const [key, value] of pairs) localStorage.setItem(key, value);
    }, entries);
  }

  async seedDocuments(documents: Documents): Promise<void> {
    await this.writeStorage(DOCUMENT_NAMES.map((name) => [getStorageKey(name), serializeDocument(documents[name])]));
  }

  async readDocument<Name extends DocumentName>(name: Name): Promise<Documents[Name]> {
    return parseDocument(name, await this.page.evaluate((key) => localStorage.getItem(key) ?? '', getStorageKey(name)));
  }

  async launch(options: LaunchOptions = {}): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams({ ...this.defaultLaunchOptions, ...options })}`);
    await this.page.getByRole('button').first().waitFor();
  }

  async launchWith(documents: Documents, options?: LaunchOptions): Promise<void> {
    await this.seedDocuments(documents);
    await this.launch(options);
  }

  /** The last match is the topmost one, because a sheet follows its screen in the document. */
  findControl(label: string, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name: createLabelPattern(label) }).last();
  }

  async tapLocator(locator: Locator): Promise<void> {
    await locator.waitFor();
    await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS + 100);
    await locator.click();
  }

  async tapControl(label: string, role?: Role): Promise<void> {
    await this.tapLocator(this.findControl(label, role));
  }

  async openTab(name: keyof TabRoutes): Promise<void> {
    await this.findControl(this.t(`tabs.${name}`), 'tab').click();
  }

  async expectText(text: string): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  }

  async gradeCard(grade: 'again' | 'good'): Promise<void> {
    await this.tapControl(this.t('study.showAnswer'));
    await this.tapControl(this.t(`grades.${grade}`));
  }

  async findDisplayedQuestion(): Promise<Question> {
    await this.page.getByTestId('choice').first().waitFor();
    const labels = await this.page
      .locator('[aria-label]:visible')
      .evaluateAll((nodes) => nodes.map((node) => node.ariaLabel));
    const question = QUESTIONS.find(({ stem }) => labels.includes(getPlainText(stem)));
    if (!question) throw new Error('No question stem is displayed');
    return question;
  }

  async findChoice(isCorrect: boolean, role: Role = 'button'): Promise<Locator> {
    const { choices, answerIndex } = await this.findDisplayedQuestion();
    const choice = choices.find((_, index) => (index === answerIndex) === isCorrect) ?? '';
    return this.findControl(getPlainText(choice), role);
  }

  async answerQuestion(isCorrect: boolean): Promise<void> {
    await this.tapLocator(await this.findChoice(isCorrect));
    await this.page.getByTestId('feedback').waitFor();
  }

  async answerMockQuestion(isCorrect: boolean): Promise<void> {
    const choice = await this.findChoice(isCorrect, 'radio');
    await choice.click();
    await expect(choice).toBeChecked();
  }
}

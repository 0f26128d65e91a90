import type { Translations } from './language';

/** Japanese with `[reading]` after each run of kanji and a space at each permitted line break. */
export type AnnotatedText = string;

export interface Chapter {
  id: number;
  order: number;
  title: AnnotatedText;
  titles: Translations;
}

export interface Citation {
  title: string;
  section: string;
}

interface ItemBase {
  id: string;
  chapterId: number;
  explanations: Translations;
  source: Citation;
}

export interface Term extends ItemBase {
  type: 'term';
  text: AnnotatedText;
  romaji: string;
  meanings: Translations;
}

export interface Question extends ItemBase {
  type: 'mc' | 'tf';
  stem: AnnotatedText;
  choices: readonly AnnotatedText[];
  answerIndex: number;
}

export type Item = Term | Question;

export type ItemType = Item['type'];

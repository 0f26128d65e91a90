import type { Chapter, Item, Question, Term } from '@/domain/items';

import { CHAPTER_FILES } from './chapter-files';
import chapters from '../../content/chapters.json';

export const CHAPTERS: readonly Chapter[] = chapters;

/** Every item in content order: by chapter, terms before questions. */
export const ITEMS: readonly Item[] = CHAPTER_FILES.flatMap(({ chapterId, terms, questions }) => [
  ...terms.map((term): Term => ({ ...term, chapterId, type: 'term' })),
  ...questions.map((question): Question => ({ ...question, chapterId, type: question.type as Question['type'] })),
]);

export const TERMS: readonly Term[] = ITEMS.filter((item) => item.type === 'term');

export const QUESTIONS: readonly Question[] = ITEMS.filter((item) => item.type !== 'term');

const QUESTIONS_BY_ID = new Map(QUESTIONS.map((question) => [question.id, question]));

/** Returns undefined for the ID of a retired question. */
export function findQuestion(questionId: string): Question | undefined {
  return QUESTIONS_BY_ID.get(questionId);
}

export function getChapter(chapterId: number): Chapter {
  const chapter = CHAPTERS.find(({ id }) => id === chapterId);
  if (!chapter) throw new Error(`Unknown chapterId ${chapterId}; expected 1 to ${CHAPTERS.length}`);
  return chapter;
}

export function filterByChapter<Entry extends Item>(items: readonly Entry[], chapterId: number): Entry[] {
  return items.filter((item) => item.chapterId === chapterId);
}

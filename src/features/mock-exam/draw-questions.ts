import { filterByChapter } from '@/content/catalog';
import type { Question } from '@/domain/items';
import { MOCK_QUESTION_COUNT, type MockSession } from '@/domain/mock-session';
import { shuffleWithSeed } from '@/domain/shuffle';

const RECENT_SESSION_COUNT = 3;

/** Splits 30 questions in proportion to `chapterSizes` by largest remainder, with at least 1 per chapter. */
export function allocateQuestionCounts(chapterSizes: readonly number[]): number[] {
  const totalSize = chapterSizes.reduce((sum, size) => sum + size, 0);
  const allocations = chapterSizes.map((size) => ({ size, count: 1 }));
  // Scaled by totalSize, so that equal remainders compare as equal integers and the earlier chapter wins.
  const getRemainder = ({ size, count }: { size: number; count: number }) =>
    size * MOCK_QUESTION_COUNT - count * totalSize;

  for (let allocatedCount = allocations.length; allocatedCount < MOCK_QUESTION_COUNT; allocatedCount += 1) {
    const largest = allocations.reduce((left, right) => (getRemainder(right) > getRemainder(left) ? right : left));
    largest.count += 1;
  }
  return allocations.map(({ count }) => count);
}

/** Draws 30 of `questions`, which are in chapter order. `pastSessions` are newest first. */
export function drawQuestions(
  questions: readonly Question[],
  pastSessions: readonly Pick<MockSession, 'questionIds'>[],
  seed: string,
): Question[] {
  const recentIds = new Set(pastSessions.slice(0, RECENT_SESSION_COUNT).flatMap(({ questionIds }) => questionIds));
  const candidates = shuffleWithSeed(questions, seed).sort(
    (left, right) => Number(recentIds.has(left.id)) - Number(recentIds.has(right.id)),
  );
  const chapterIds = [...new Set(questions.map(({ chapterId }) => chapterId))];
  const candidatesByChapter = chapterIds.map((chapterId) => filterByChapter(candidates, chapterId));
  const counts = allocateQuestionCounts(candidatesByChapter.map(({ length }) => length));
  const drawn = candidatesByChapter.flatMap((chapterCandidates, index) => chapterCandidates.slice(0, counts[index]));
  return shuffleWithSeed(ensureBothTypes(drawn, candidates), `${seed}:order`);
}

/** If `drawn` has one question type, replaces one question with the other type from the same chapter. */
function ensureBothTypes(drawn: Question[], candidates: readonly Question[]): Question[] {
  const drawnTypes = new Set(drawn.map(({ type }) => type));
  const replacement = candidates.find(({ type }) => !drawnTypes.has(type));
  if (!replacement) return drawn;
  const replacedIndex = drawn.findIndex(({ chapterId }) => chapterId === replacement.chapterId);
  return drawn.map((question, index) => (index === replacedIndex ? replacement : question));
}

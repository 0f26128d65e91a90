import { z } from 'zod';

import { CHAPTERS, QUESTIONS, TERMS } from '@/content/catalog';
import { SOURCES } from '@/content/sources';
import { LANGUAGES } from '@/domain/language';

const textSchema = z.string().regex(/^\S(.*\S)?$/, 'Expected one non-empty line without outer whitespace');

const translationsSchema = z.partialRecord(z.enum(LANGUAGES), textSchema);

const itemSchema = z.strictObject({
  chapterId: z.int(),
  explanations: translationsSchema,
  source: z.strictObject({ title: textSchema, section: textSchema }),
});

// IDs need not be contiguous or sorted, because the replacement for a retired item takes a new, higher ID.
const termSchema = itemSchema.extend({
  id: z.string().regex(/^T-\d{3}$/),
  type: z.literal('term'),
  text: textSchema,
  romaji: z.string().regex(/^[a-zāīūēō']+( [a-zāīūēō']+)*$/),
  meanings: translationsSchema,
});

const multipleChoiceSchema = itemSchema
  .extend({
    id: z.string().regex(/^Q-\d{3}$/),
    type: z.literal('mc'),
    stem: textSchema,
    choices: z.array(textSchema).min(3).max(4),
    answerIndex: z.int().nonnegative(),
  })
  .refine(({ answerIndex, choices }) => answerIndex < choices.length, {
    path: ['answerIndex'],
    error: 'Expected answerIndex to be less than choices.length',
  });

const trueFalseSchema = itemSchema.extend({
  id: z.string().regex(/^TF-\d{3}$/),
  type: z.literal('tf'),
  stem: textSchema,
  choices: z.tuple([z.literal('○'), z.literal('×')]),
  answerIndex: z.literal([0, 1]),
});

const questionSchema = z.discriminatedUnion('type', [multipleChoiceSchema, trueFalseSchema]);

const chapterSchema = z.strictObject({ id: z.int(), order: z.int(), title: textSchema, titles: translationsSchema });

const sourceSchema = z.strictObject({
  title: textSchema,
  publisher: textSchema,
  url: z.httpUrl().nullable(),
  titles: translationsSchema,
});

function findSchemaViolations(schema, record, recordName) {
  const issues = schema.safeParse(record).error?.issues ?? [];
  return issues.map(({ path, message }) => `${[recordName, ...path].join('.')}: ${message}`);
}

test('every term matches the schema', () => {
  expect(TERMS.flatMap((term) => findSchemaViolations(termSchema, term, term.id))).toEqual([]);
});

test('every question matches the schema', () => {
  expect(QUESTIONS.flatMap((question) => findSchemaViolations(questionSchema, question, question.id))).toEqual([]);
});

test('every chapter matches the schema', () => {
  const violations = CHAPTERS.flatMap((chapter) =>
    findSchemaViolations(chapterSchema, chapter, `chapter ${chapter.id}`),
  );

  expect(violations).toEqual([]);
});

test('every source matches the schema', () => {
  expect(SOURCES.flatMap((source) => findSchemaViolations(sourceSchema, source, `source ${source.title}`))).toEqual([]);
});

import { CHAPTERS, ITEMS, QUESTIONS, TERMS } from '@/content/catalog';
import { SOURCES } from '@/content/sources';

// A field is `{ path, value }`. Its `path`, such as `Q-041.choices[2]`, identifies it in a failure message.

/** Every field that holds Japanese with `[reading]` annotations. */
export const ANNOTATED_FIELDS = [
  ...CHAPTERS.map(({ id, title }) => ({ path: `chapter ${id}.title`, value: title })),
  ...TERMS.map(({ id, text }) => ({ path: `${id}.text`, value: text })),
  ...QUESTIONS.flatMap(({ id, stem, choices }) => collectStringFields(id, { stem, choices })),
];

/** Every field that maps a language code to text. */
export const TRANSLATED_FIELDS = [
  ...CHAPTERS.map(({ id, titles }) => ({ path: `chapter ${id}.titles`, value: titles })),
  ...SOURCES.map(({ title, titles }) => ({ path: `source ${title}.titles`, value: titles })),
  ...TERMS.map(({ id, meanings }) => ({ path: `${id}.meanings`, value: meanings })),
  ...ITEMS.map(({ id, explanations }) => ({ path: `${id}.explanations`, value: explanations })),
];

/** Every string in the content. */
export const STRING_FIELDS = [
  ...CHAPTERS.flatMap((chapter) => collectStringFields(`chapter ${chapter.id}`, chapter)),
  ...SOURCES.flatMap((source) => collectStringFields(`source ${source.title}`, source)),
  ...ITEMS.flatMap((item) => collectStringFields(item.id, item)),
];

export function formatField({ path, value }) {
  return `${path}: ${value}`;
}

function collectStringFields(path, value) {
  if (typeof value === 'string') return [{ path, value }];
  return Object.entries(value ?? {}).flatMap(([key, child]) =>
    collectStringFields(Array.isArray(value) ? `${path}[${key}]` : `${path}.${key}`, child),
  );
}

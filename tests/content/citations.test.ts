import { ITEMS } from '@/content/catalog';
import { SOURCES } from '@/content/sources';

test('every cited title is in sources.json', () => {
  const listedTitles = new Set(SOURCES.map(({ title }) => title));
  const invalidItems = ITEMS.filter(({ source }) => !listedTitles.has(source.title));

  expect(invalidItems.map(({ id, source }) => `${id}.source.title: ${source.title}`)).toEqual([]);
});

test('every entry in sources.json is cited', () => {
  const citedTitles = new Set(ITEMS.map(({ source }) => source.title));
  const uncitedSources = SOURCES.filter(({ title }) => !citedTitles.has(title));

  expect(uncitedSources.map(({ title }) => `source ${title}.title`)).toEqual([]);
});

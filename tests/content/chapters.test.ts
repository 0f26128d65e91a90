import { CHAPTERS, filterByChapter, ITEMS } from '@/content/catalog';

const EXPECTED_ITEM_COUNTS = [
  { chapterId: 1, term: 14, mc: 22, tf: 12 },
  { chapterId: 2, term: 11, mc: 15, tf: 10 },
  { chapterId: 3, term: 13, mc: 17, tf: 10 },
  { chapterId: 4, term: 13, mc: 19, tf: 11 },
  { chapterId: 5, term: 8, mc: 12, tf: 8 },
  { chapterId: 6, term: 16, mc: 38, tf: 18 },
  { chapterId: 7, term: 13, mc: 22, tf: 8 },
  { chapterId: 8, term: 22, mc: 46, tf: 16 },
  { chapterId: 9, term: 24, mc: 40, tf: 16 },
];

const EXPECTED_CHAPTER_IDS = EXPECTED_ITEM_COUNTS.map(({ chapterId }) => chapterId);

test('chapters.json lists chapters 1 to 9 in order', () => {
  expect(CHAPTERS).toMatchObject(EXPECTED_CHAPTER_IDS.map((id) => ({ id, order: id })));
});

test('the catalog loads the items of chapters 1 to 9 in order', () => {
  expect([...new Set(ITEMS.map(({ chapterId }) => chapterId))]).toEqual(EXPECTED_CHAPTER_IDS);
});

test.each(EXPECTED_ITEM_COUNTS)(
  'chapter $chapterId has $term terms, $mc multiple-choice and $tf true/false questions',
  ({ chapterId, ...expectedCounts }) => {
    const countItems = (type) => filterByChapter(ITEMS, chapterId).filter((item) => item.type === type).length;

    expect({ term: countItems('term'), mc: countItems('mc'), tf: countItems('tf') }).toEqual(expectedCounts);
  },
);

import { readFileSync } from 'node:fs';

import { create } from 'fontkit';

import { CHAPTERS, ITEMS } from '@/content/catalog';
import { getPlainText } from '@/content/ruby';
import { splitScriptRuns } from '@/theme/script-runs';
import { FONT_FAMILIES } from '@/theme/typography';

import iconGlyphs from '../../assets/fonts/icon-glyphs.json';
import { listDisplayedText } from '../../scripts/displayed-text';

function listMissingGlyphs(family, fields) {
  const codePoints = new Set(create(readFileSync(`assets/fonts/${family}.ttf`)).characterSet);
  return fields.flatMap(({ path, text }) =>
    [...text]
      .filter((character) => !codePoints.has(character.codePointAt(0)))
      .map((character) => `${path}: ${family} lacks ${character}; run npm run generate:fonts`),
  );
}

describe.each(['regular', 'bold'])('%s text', (weight) => {
  test.each([
    ['latin', 0],
    ['japanese', 1],
  ])('has a glyph for every character of its %s runs', (script, runParity) => {
    const fields = listDisplayedText(weight).map(({ path, text }) => ({
      path,
      text: splitScriptRuns(text)
        .filter((_, runIndex) => runIndex % 2 === runParity)
        .join(''),
    }));
    expect(listMissingGlyphs(FONT_FAMILIES[script][weight], fields)).toEqual([]);
  });
});

test('the Japanese font covers annotated text, including its digits and units', () => {
  const fields = [...CHAPTERS, ...ITEMS].map(({ id, title, text, stem, choices = [] }) => ({
    path: id,
    text: getPlainText([title, text, stem, ...choices].join('')),
  }));
  expect(listMissingGlyphs(FONT_FAMILIES.japanese.regular, fields)).toEqual([]);
});

test('the icon font covers every icon', () => {
  const fields = Object.entries(iconGlyphs).map(([path, codePoint]) => ({
    path,
    text: String.fromCodePoint(codePoint),
  }));
  expect(listMissingGlyphs('Icons', fields)).toEqual([]);
});

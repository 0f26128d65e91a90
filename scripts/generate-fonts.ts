import { readFileSync, writeFileSync } from 'node:fs';

import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import subsetFont from 'subset-font';

import { FONT_FAMILIES, type FontWeight } from '@/theme/typography';

import { listDisplayedText } from './displayed-text';
import { ICON_NAMES } from './icon-names';

const OUTPUT_DIRECTORY = 'assets/fonts';
const NUNITO_DIRECTORY = 'node_modules/@expo-google-fonts/nunito';
const NOTO_DIRECTORY = 'node_modules/@expo-google-fonts/noto-sans-jp';
const ICON_FONT_PATH =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

function listCharacters(...ranges: [first: number, last: number][]): string {
  return ranges
    .flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
    )
    .join('');
}

/** Latin with Vietnamese, and punctuation: learners type these, and the system formats dates with them. */
const LATIN_CHARACTERS = listCharacters(
  [0x20, 0x17f],
  [0x1a0, 0x1b0],
  [0x300, 0x323],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x2026],
  [0x2212, 0x2212],
);
const KANA_CHARACTERS = listCharacters([0x3000, 0x3011], [0x3041, 0x30fc]);

async function writeSubset(sourcePath: string, family: string, characters: string): Promise<void> {
  const subset = await subsetFont(readFileSync(sourcePath), characters, {
    targetFormat: 'sfnt',
    noLayoutClosure: true,
  });
  writeFileSync(`${OUTPUT_DIRECTORY}/${family}.ttf`, subset);
  console.log(`${family}.ttf: ${Math.round(subset.length / 1000)} kB`);
}

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, `${JSON.stringify(value, null, 2)}\n`);
}

function getDisplayedCharacters(weight: FontWeight): string {
  return listDisplayedText(weight)
    .map(({ text }) => text)
    .join('');
}

/** Joins the hard-wrapped lines of each paragraph, so that the text reflows on a phone. */
function readLicense(path: string): string {
  return readFileSync(path, 'utf8')
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/-{5,}/g, '').replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

async function generateFonts(): Promise<void> {
  const { latin, japanese } = FONT_FAMILIES;
  const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, allGlyphs[name]]));

  await writeSubset(
    `${NUNITO_DIRECTORY}/600SemiBold/Nunito_600SemiBold.ttf`,
    latin.regular,
    LATIN_CHARACTERS + getDisplayedCharacters('regular'),
  );
  await writeSubset(
    `${NUNITO_DIRECTORY}/800ExtraBold/Nunito_800ExtraBold.ttf`,
    latin.bold,
    LATIN_CHARACTERS + getDisplayedCharacters('bold'),
  );
  await writeSubset(
    `${NOTO_DIRECTORY}/500Medium/NotoSansJP_500Medium.ttf`,
    japanese.regular,
    LATIN_CHARACTERS + KANA_CHARACTERS + getDisplayedCharacters('regular'),
  );
  await writeSubset(
    `${NOTO_DIRECTORY}/700Bold/NotoSansJP_700Bold.ttf`,
    japanese.bold,
    KANA_CHARACTERS + getDisplayedCharacters('bold'),
  );
  await writeSubset(ICON_FONT_PATH, 'Icons', String.fromCodePoint(...Object.values(glyphs)));

  writeJson('icon-glyphs.json', glyphs);
  writeJson('licenses.json', [
    { font: 'Nunito', name: 'OFL 1.1', text: readLicense(`${NUNITO_DIRECTORY}/LICENSE_FONT`) },
    { font: 'Noto Sans JP', name: 'OFL 1.1', text: readLicense(`${NOTO_DIRECTORY}/LICENSE_FONT`) },
    { font: 'Material Design Icons', name: 'Apache 2.0', text: readLicense(`${OUTPUT_DIRECTORY}/Icons-LICENSE.txt`) },
  ]);
}

void generateFonts();

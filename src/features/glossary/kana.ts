import { toHiragana, toRomaji } from 'wanakana';

const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎゕゖ';
const LARGE_KANA = 'あいうえおつやゆよわかけ';
const SMALL_KANA_PATTERN = new RegExp(`[${SMALL_KANA}]`, 'g');
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** Converts katakana to hiragana, enlarges small kana and replaces ー with the preceding vowel. Dakuten stay. */
export function foldKana(text: string): string {
  return text
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(SMALL_KANA_PATTERN, (kana) => LARGE_KANA.charAt(SMALL_KANA.indexOf(kana)))
    .replace(/([あ-ゔ])ー/g, (_match, kana: string) => kana + toHiragana(toRomaji(kana).slice(-1)));
}

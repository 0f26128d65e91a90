import type { AnnotatedText } from '@/domain/items';

export interface RubySegment {
  base: string;
  /** Empty for text that has no furigana. */
  reading: string;
}

/** Captures a run of kanji, or of Latin letters and digits, and the `[reading]` after it. */
const ANNOTATION_PATTERN = /([\u3400-\u9fff々ヶ]+|[A-Za-z0-9]+)\[([^\]]+)\]/g;

/** Splits `text` into phrases, between which a line may break, and each phrase into segments. */
export function parseRuby(text: AnnotatedText): RubySegment[][] {
  return text.split(' ').map(parsePhrase);
}

function parsePhrase(phrase: string): RubySegment[] {
  const segments: RubySegment[] = [];
  let endIndex = 0;
  for (const match of phrase.matchAll(ANNOTATION_PATTERN)) {
    const [annotation, base = '', reading = ''] = match;
    segments.push({ base: phrase.slice(endIndex, match.index), reading: '' }, { base, reading });
    endIndex = match.index + annotation.length;
  }
  segments.push({ base: phrase.slice(endIndex), reading: '' });
  return segments.filter(({ base }) => base !== '');
}

/** Returns `text` as displayed, without readings. */
export function getPlainText(text: AnnotatedText): string {
  return text.replace(ANNOTATION_PATTERN, '$1').replaceAll(' ', '');
}

/** Returns `text` with each annotated run replaced by its reading. */
export function getKanaText(text: AnnotatedText): string {
  return text.replace(ANNOTATION_PATTERN, '$2').replaceAll(' ', '');
}

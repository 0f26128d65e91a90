/** Japanese script, and the symbols (arrows, shapes, units) that only the Japanese font has. */
const JAPANESE_RUN_PATTERN = /([\u2103\u2190-\u21ff\u2460-\u25ff\u3000-\u9fff\uff00-\uffef]+)/;

/** Splits `text` into alternating runs: Latin at even indexes, Japanese at odd indexes. */
export function splitScriptRuns(text: string): string[] {
  return text.split(JAPANESE_RUN_PATTERN);
}

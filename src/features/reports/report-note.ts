export const MAX_NOTE_LENGTH = 500;

/** Control characters other than tab and newline. */
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f]/g;

/** Returns the note as it is counted, stored and sent. */
export function normalizeNote(input: string): string {
  return input.replace(CONTROL_CHARACTER_PATTERN, '').normalize('NFC').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

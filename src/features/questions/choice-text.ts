import type { AnnotatedText, Question } from '@/domain/items';
import { JAPANESE_LABELS } from '@/i18n/japanese-labels';

export function getTrueFalseCaption(choiceIndex: number): AnnotatedText {
  return choiceIndex === 0 ? JAPANESE_LABELS.trueChoice : JAPANESE_LABELS.falseChoice;
}

/** Returns a choice as text. ○ and × get their caption, because alone they resemble a right or wrong mark. */
export function getChoiceText({ type, choices }: Question, choiceIndex: number): AnnotatedText {
  const choice = choices[choiceIndex] ?? '';
  return type === 'tf' ? `${choice}（${getTrueFalseCaption(choiceIndex)}）` : choice;
}

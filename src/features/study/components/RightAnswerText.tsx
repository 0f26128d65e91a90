import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { getPlainText } from '@/content/ruby';
import type { Question } from '@/domain/items';
import { getChoiceText } from '@/features/questions/choice-text';
import type { Tone } from '@/theme/palette';

export function RightAnswerText({ question, tone }: { question: Question; tone: Tone }) {
  const { t } = useTranslation();
  return (
    <AppText tone={tone}>
      <AppText weight="bold" tone={tone}>{`${t('study.rightAnswer')}: `}</AppText>
      {getPlainText(getChoiceText(question, question.answerIndex))}
    </AppText>
  );
}

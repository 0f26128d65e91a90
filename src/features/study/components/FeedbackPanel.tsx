import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import type { Question } from '@/domain/items';
import { QuestionExplanation } from '@/features/questions/QuestionExplanation';
import { ReportButton } from '@/features/reports/ReportButton';
import { useAnimatedTransition } from '@/hooks/use-animated-transition';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { RightAnswerText } from './RightAnswerText';

interface FeedbackPanelProps {
  question: Question;
  isCorrect: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

export function FeedbackPanel({ question, isCorrect, onLayout }: FeedbackPanelProps) {
  const { t } = useTranslation();
  const tone = isCorrect ? 'success' : 'danger';
  const backgroundColor = usePalette().tones[tone].fill;
  const translateY = useAnimatedTransition(0, { initialValue: SPACING.xxl });
  const resultLabel = isCorrect ? t('study.correct') : t('study.incorrect');

  useAnnouncement(resultLabel);

  return (
    <View testID="feedback" style={styles.clip} onLayout={onLayout}>
      <Animated.View style={[styles.panel, { backgroundColor, transform: [{ translateY }] }]}>
        <Row spaced wrap>
          <Row>
            <Icon name={isCorrect ? 'check-circle' : 'close-circle'} size={28} tone={tone} />
            <AppText role="heading" variant="heading" tone={tone}>
              {resultLabel}
            </AppText>
          </Row>
          <ReportButton itemId={question.id} linkTone={tone} />
        </Row>
        <Column gap="xs">
          {!isCorrect && <RightAnswerText question={question} tone="plain" />}
          <QuestionExplanation question={question} chipTone="plain" />
        </Column>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { marginTop: SPACING.md, marginHorizontal: -SPACING.lg, overflow: 'hidden' },
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});

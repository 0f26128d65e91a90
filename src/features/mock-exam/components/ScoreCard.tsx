import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Mascot } from '@/components/Mascot';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { PASS_PERCENT, type MockSession } from '@/domain/mock-session';
import { useHasLargeText } from '@/hooks/use-layout-size';
import { formatDecimal } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { calculateOutcome } from '../mock-scoring';
import { useResultLabels } from '../use-result-labels';

const PASS_MARKER_WIDTH = 48;

export function ScoreCard({ session }: { session: MockSession }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { chartPass, chartFail, tones } = usePalette();
  const hasLargeText = useHasLargeText();
  const labels = useResultLabels(session);
  const { isPass, percent, gapPoints, gapQuestionCount } = calculateOutcome(session.score);
  const points = `${isPass ? '+' : '−'}${formatDecimal(Math.abs(gapPoints), language)}`;

  function getGapLabel(): string {
    if (gapQuestionCount === 0) return t('result.exactPass');
    return t(isPass ? 'result.questionsAbove' : 'result.questionsBelow', { count: Math.abs(gapQuestionCount) });
  }

  return (
    <Card>
      <Row>
        <Column fill style={styles.summary}>
          <Chip {...labels.outcome} />
          <Row wrap style={styles.score}>
            <AppText variant="display">{labels.score}</AppText>
            <AppText variant="strong" tone="muted">{`${formatDecimal(percent, language)}%`}</AppText>
          </Row>
          <AppText variant="small" tone="muted">
            {labels.timing}
          </AppText>
        </Column>
        {!hasLargeText && <Mascot pose={isPass ? 'success' : 'thinking'} size={100} />}
      </Row>
      <View style={styles.gauge}>
        <ProgressBar ratio={percent / 100} height={14} color={isPass ? chartPass : chartFail} />
        <Column centered style={styles.passMarker}>
          <View style={[styles.passLine, { backgroundColor: tones.plain.text }]} />
          <AppText variant="marker">{`${PASS_PERCENT}%`}</AppText>
        </Column>
      </View>
      <Row wrap spaced>
        <AppText weight="bold">{getGapLabel()}</AppText>
        <AppText tone="muted">{t('result.gapPoints', { points })}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  score: { alignItems: 'baseline', marginTop: SPACING.xs },
  gauge: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  passMarker: {
    position: 'absolute',
    top: 0,
    left: `${PASS_PERCENT}%`,
    width: PASS_MARKER_WIDTH,
    marginLeft: -PASS_MARKER_WIDTH / 2,
  },
  passLine: { width: 3, height: 22, borderRadius: RADIUS.pill },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { PASS_SCORE, type MockSession } from '@/domain/mock-session';
import { usePalette } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { FONT_FAMILIES } from '@/theme/typography';

import { calculateOutcome } from '../mock-scoring';

const MAX_POINT_COUNT = 7;
const CHART_HEIGHT = 112;
const POINT_RADIUS = 14;
const MIN_SCORE_MARGIN = 3;

/** Plots the latest scores against the pass line. `sessions` are newest first. */
export function TrendChart({ sessions }: { sessions: readonly MockSession[] }) {
  const { t } = useTranslation();
  const { tones, surface } = usePalette();
  const scores = sessions
    .slice(0, MAX_POINT_COUNT)
    .map(({ score }) => score)
    .reverse();
  const minScore = Math.min(PASS_SCORE - MIN_SCORE_MARGIN, ...scores);
  const maxScore = Math.max(PASS_SCORE + MIN_SCORE_MARGIN, ...scores);
  const getX = (index: number) => `${((index + 0.5) * 100) / scores.length}%`;
  const getY = (score: number) =>
    POINT_RADIUS + ((maxScore - score) / (maxScore - minScore)) * (CHART_HEIGHT - 2 * POINT_RADIUS);
  const passLineStroke = { stroke: tones.muted.text, strokeWidth: 1.5, strokeDasharray: '5 4' };

  return (
    <Card
      role="img"
      accessible
      aria-label={t('mock.trend', { scores: scores.join(', '), score: PASS_SCORE })}
      style={styles.card}
    >
      <Row>
        <Svg width={24} height={2}>
          <Line x1={0} x2={24} y1={1} y2={1} {...passLineStroke} />
        </Svg>
        <AppText variant="marker" tone="muted">
          {t('mock.passLine', { score: PASS_SCORE })}
        </AppText>
      </Row>
      <Svg width="100%" height={CHART_HEIGHT}>
        <Line x1={0} x2="100%" y1={getY(PASS_SCORE)} y2={getY(PASS_SCORE)} {...passLineStroke} />
        {scores.map((score, index) => {
          const nextScore = scores[index + 1];
          return (
            <G key={index}>
              {nextScore !== undefined && (
                <Line
                  x1={getX(index)}
                  y1={getY(score)}
                  x2={getX(index + 1)}
                  y2={getY(nextScore)}
                  stroke={tones.plain.edge}
                  strokeWidth={4}
                />
              )}
              <Circle
                cx={getX(index)}
                cy={getY(score)}
                r={POINT_RADIUS}
                fill={calculateOutcome(score).isPass ? tones.success.text : tones.muted.text}
              />
              <SvgText
                x={getX(index)}
                y={getY(score) + 4.5}
                textAnchor="middle"
                fontFamily={FONT_FAMILIES.latin.bold}
                fontSize={13}
                fill={surface}
              >
                {score}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });

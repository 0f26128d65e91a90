import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChapterIcon } from '@/components/ChapterIcon';
import { Icon } from '@/components/Icon';
import { PressableRow } from '@/components/PressableRow';
import { Column, Row } from '@/components/Stack';
import { PASS_PERCENT, type ChapterScore, type MockSession } from '@/domain/mock-session';
import { useChapterTitle } from '@/hooks/use-chapter-title';
import { usePalette } from '@/theme/ThemeProvider';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

const BAR_SHAPE = { height: 8, rx: 4 };

export function ChapterScoreChart({ perChapter }: Pick<MockSession, 'perChapter'>) {
  const navigation = useNavigation();
  const openChapter = (chapterId: number) => navigation.navigate('Chapter', { chapterId });
  return (
    <Card style={styles.card}>
      {Object.entries(perChapter).map(([chapterId, score]) => (
        <ChapterBar key={chapterId} chapterId={Number(chapterId)} score={score} onPress={openChapter} />
      ))}
    </Card>
  );
}

interface ChapterBarProps {
  chapterId: number;
  score: ChapterScore;
  onPress(chapterId: number): void;
}

function ChapterBar({ chapterId, score: { correct, total }, onPress }: ChapterBarProps) {
  const { border, chartPass, chartFail } = usePalette();
  const title = useChapterTitle(chapterId);
  const percent = (correct * 100) / total;
  return (
    <PressableRow aria-label={`${title}, ${correct}/${total}`} style={styles.row} onPress={() => onPress(chapterId)}>
      <ChapterIcon chapterId={chapterId} size={22} />
      <Column fill gap="xs">
        <Row>
          <Column fill>
            <AppText variant="small">{title}</AppText>
          </Column>
          <AppText variant="label">{`${correct}/${total}`}</AppText>
        </Row>
        <Svg width="100%" height={BAR_SHAPE.height}>
          <Rect {...BAR_SHAPE} width="100%" fill={border} />
          <Rect {...BAR_SHAPE} width={`${percent}%`} fill={percent >= PASS_PERCENT ? chartPass : chartFail} />
        </Svg>
      </Column>
      <Icon name="chevron-right" size={18} />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  row: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.xs, gap: SPACING.sm },
});

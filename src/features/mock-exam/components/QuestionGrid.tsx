import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Row } from '@/components/Stack';
import { usePalette } from '@/theme/ThemeProvider';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/tokens';

import { isAnswered, type MockEntry } from '../mock-scoring';

/** Below this window width, six columns would be narrower than a touch target. */
const MIN_SIX_COLUMN_WIDTH = 370;

interface QuestionGridProps {
  entries: readonly MockEntry[];
  currentIndex: number;
  onSelect(entryIndex: number): void;
}

export function QuestionGrid({ entries, currentIndex, onSelect }: QuestionGridProps) {
  const { t } = useTranslation();
  const { tones, surface } = usePalette();
  const width = useWindowDimensions().width < MIN_SIX_COLUMN_WIDTH ? '19.9%' : '16.6%';
  const answeredCount = entries.filter(isAnswered).length;
  const flaggedCount = entries.filter(({ isFlagged }) => isFlagged).length;

  return (
    <>
      <View style={styles.grid}>
        {entries.map((entry, entryIndex) => {
          const isCurrent = entryIndex === currentIndex;
          const tone = isAnswered(entry) ? 'info' : 'plain';
          const label = [
            entry.questionIndex + 1,
            isAnswered(entry) ? t('mock.answered') : t('mock.notAnswered'),
            entry.isFlagged && t('mock.flagged'),
            isCurrent && t('mock.current'),
          ];
          return (
            <View
              key={entry.question.id}
              style={[styles.cell, { width, borderColor: isCurrent ? tones.plain.text : surface }]}
            >
              <RaisedPressable
                aria-label={label.filter(Boolean).join(', ')}
                tone={tone}
                contentStyle={styles.cellContent}
                onPress={() => onSelect(entryIndex)}
              >
                <AppText variant="numeral" tone={tone}>
                  {entry.questionIndex + 1}
                </AppText>
                <View style={styles.flag}>{entry.isFlagged && <Icon name="flag" size={15} tone="warning" />}</View>
              </RaisedPressable>
            </View>
          );
        })}
      </View>
      <Row wrap style={styles.legend}>
        <Chip tone="info" label={t('mock.answeredCount', { count: answeredCount })} />
        <Chip label={t('mock.leftCount', { count: entries.length - answeredCount })} />
        <Chip tone="warning" icon="flag" label={t('mock.flaggedCount', { count: flaggedCount })} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { padding: BORDER_WIDTH, borderWidth: BORDER_WIDTH, borderRadius: RADIUS.button + SPACING.xs },
  cellContent: { alignItems: 'center', justifyContent: 'center' },
  flag: { position: 'absolute', top: BORDER_WIDTH, right: BORDER_WIDTH },
  legend: { rowGap: SPACING.sm },
});

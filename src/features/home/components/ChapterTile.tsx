import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressRing } from '@/components/ProgressRing';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Column } from '@/components/Stack';
import { filterByChapter, ITEMS, QUESTIONS, TERMS } from '@/content/catalog';
import { getPlainText } from '@/content/ruby';
import type { Chapter, Item } from '@/domain/items';
import { calculateCompletion, type Completion } from '@/domain/statistics';
import { useChapterTitle } from '@/hooks/use-chapter-title';
import { useHasLargeText, useIsNarrow } from '@/hooks/use-layout-size';
import { RADIUS, SPACING } from '@/theme/tokens';

interface ChapterTileProps {
  chapter: Chapter;
  completedIds: ReadonlySet<string>;
}

export function ChapterTile({ chapter, completedIds }: ChapterTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useChapterTitle(chapter.id);
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const { width } = useWindowDimensions();
  const areCountsInline = hasLargeText || !isNarrow;
  const getCompletion = (items: readonly Item[]): Completion =>
    calculateCompletion(filterByChapter(items, chapter.id), completedIds);
  const counts = [
    { unit: t('home.termsUnit'), ...getCompletion(TERMS) },
    { unit: t('common.correctUnit'), ...getCompletion(QUESTIONS) },
  ];
  const countLabels = counts.map(({ completedCount, totalCount, unit }) => `${completedCount}/${totalCount} ${unit}`);

  return (
    <RaisedPressable
      aria-label={[title, ...countLabels].join(', ')}
      radius={RADIUS.card}
      style={hasLargeText ? styles.fullWidth : styles.halfWidth}
      contentStyle={styles.content}
      onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
    >
      <Column gap="xs" style={areCountsInline && styles.inlineHeader}>
        <ProgressRing chapterId={chapter.id} completion={getCompletion(ITEMS)} size={Math.min(52, width / 8)} />
        <Column fill={areCountsInline}>
          {counts.map(({ completedCount, totalCount, unit }) => (
            <AppText key={unit} variant="caption" tone="muted" style={areCountsInline && styles.inlineCount}>
              <AppText variant="caption" weight="bold">
                {completedCount}
              </AppText>
              {`/${totalCount} ${unit}`}
            </AppText>
          ))}
        </Column>
      </Column>
      <Column>
        <AppText variant="caption" tone="muted">
          {getPlainText(chapter.title)}
        </AppText>
        <AppText variant="label">{title}</AppText>
      </Column>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, width: '40%' },
  fullWidth: { width: '100%' },
  content: { padding: SPACING.md, gap: SPACING.sm },
  inlineHeader: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  inlineCount: { textAlign: 'right' },
});

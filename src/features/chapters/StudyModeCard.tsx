import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Column, Row } from '@/components/Stack';
import type { ItemType } from '@/domain/items';
import type { Completion } from '@/domain/statistics';
import { useHasLargeText, useIsNarrow } from '@/hooks/use-layout-size';
import { useStartRound } from '@/hooks/use-start-round';
import { getChapterColors } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

const MODE_ICONS: Record<ItemType, readonly IconName[]> = {
  term: ['cards'],
  mc: ['format-list-checks'],
  tf: ['circle-outline', 'close'],
};

interface StudyModeCardProps {
  chapterId: number;
  itemType: ItemType;
  completion: Completion;
}

export function StudyModeCard({ chapterId, itemType, completion: { completedCount, totalCount } }: StudyModeCardProps) {
  const { t } = useTranslation();
  const startRound = useStartRound();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const { solid, tint } = getChapterColors(usePalette(), chapterId);
  const title = t(`modes.${itemType}`);
  const status = t(itemType === 'term' ? 'chapter.seen' : 'chapter.correct', {
    completed: completedCount,
    total: totalCount,
  });

  return (
    <RaisedPressable
      aria-label={`${title}, ${status}`}
      radius={RADIUS.card}
      contentStyle={styles.content}
      onPress={() => startRound({ kind: 'chapter', chapterId, itemType })}
    >
      {!hasLargeText && (
        <View style={[styles.badge, { backgroundColor: tint }]}>
          {MODE_ICONS[itemType].map((name) => (
            <Icon key={name} name={name} size={itemType === 'tf' ? 19 : 26} color={solid} />
          ))}
        </View>
      )}
      <Column fill gap="sm">
        <Row spaced wrap={!isNarrow} style={isNarrow && styles.stacked}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {status}
          </AppText>
        </Row>
        <ProgressBar ratio={completedCount / totalCount} color={solid} />
      </Column>
      <Icon name="chevron-right" />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.button,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChapterIcon } from '@/components/ChapterIcon';
import { RubyText } from '@/components/RubyText';
import { Column, Row } from '@/components/Stack';
import { getPlainText } from '@/content/ruby';
import type { Item } from '@/domain/items';
import { useChapterTitle } from '@/hooks/use-chapter-title';
import { SPACING } from '@/theme/tokens';

/** Shows no meaning or answer, because the item is about to be tested. */
export function DueItemRow({ item }: { item: Item }) {
  const { t } = useTranslation();
  const chapterTitle = useChapterTitle(item.chapterId);
  return (
    <Row testID="due-item" accessible gap="md" style={styles.row}>
      <Column fill>
        {item.type === 'term' ? (
          <RubyText text={item.text} variant="entry" />
        ) : (
          <AppText numberOfLines={1}>{getPlainText(item.stem)}</AppText>
        )}
        <AppText variant="caption" tone="muted">{`${t(`modes.${item.type}`)} · ${chapterTitle}`}</AppText>
      </Column>
      <ChapterIcon chapterId={item.chapterId} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });

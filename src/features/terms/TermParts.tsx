import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChapterChip } from '@/components/ChapterChip';
import { RubyText } from '@/components/RubyText';
import { SourceCitation } from '@/components/SourceCitation';
import { Column, Row } from '@/components/Stack';
import { TranslatedText } from '@/components/TranslatedText';
import { getPlainText } from '@/content/ruby';
import type { Term } from '@/domain/items';
import { ReportButton } from '@/features/reports/ReportButton';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { SpeakButton } from './SpeakButton';

const MAX_SHORT_HEADWORD_LENGTH = 4;

export function TermHeader({ term }: { term: Term }) {
  return (
    <Row spaced style={styles.header}>
      <ChapterChip chapterId={term.chapterId} />
      <SpeakButton key={term.id} term={term} />
    </Row>
  );
}

export function TermHeadword({ term }: { term: Term }) {
  const isLong = getPlainText(term.text).length > MAX_SHORT_HEADWORD_LENGTH;
  return (
    <Column gap="xs">
      <RubyText text={term.text} variant={isLong ? 'longHeadword' : 'headword'} centered />
      <AppText variant="heading" weight="regular" tone="muted" centered>
        {term.romaji}
      </AppText>
    </Column>
  );
}

export function TermDefinition({ term }: { term: Term }) {
  const backgroundColor = usePalette().border;
  return (
    <Column gap="sm">
      <View style={[styles.divider, { backgroundColor }]} />
      <TranslatedText variant="heading" centered translations={term.meanings} />
      <TranslatedText centered translations={term.explanations} />
    </Column>
  );
}

export function TermFooter({ term }: { term: Term }) {
  return (
    <Row style={styles.footer}>
      <Column fill>
        <SourceCitation citation={term.source} />
      </Column>
      <ReportButton itemId={term.id} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE },
  divider: { alignSelf: 'center', width: 56, height: 3, marginBottom: SPACING.sm, borderRadius: RADIUS.pill },
  footer: { marginRight: -SPACING.md },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChapterIcon } from '@/components/ChapterIcon';
import { PressableRow } from '@/components/PressableRow';
import { RubyText } from '@/components/RubyText';
import { Column, Row } from '@/components/Stack';
import { TranslatedText } from '@/components/TranslatedText';
import { getPlainText } from '@/content/ruby';
import type { Term } from '@/domain/items';
import { selectTranslation } from '@/domain/language';
import { useLanguage } from '@/i18n/LanguageProvider';

import { TermSheet } from './TermSheet';

/** A list row that opens the term's read-only card. */
export function TermRow({ term }: { term: Term }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const meaning = selectTranslation(term.meanings, useLanguage()).text;
  return (
    <>
      <PressableRow
        testID="term-row"
        aria-label={`${getPlainText(term.text)}, ${meaning}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Column fill importantForAccessibility="no-hide-descendants">
          <Row wrap style={styles.headword}>
            <RubyText text={term.text} variant="entry" />
            <AppText variant="small" tone="muted">
              {term.romaji}
            </AppText>
          </Row>
          <TranslatedText variant="small" translations={term.meanings} />
        </Column>
        <ChapterIcon chapterId={term.chapterId} />
      </PressableRow>
      {isSheetOpen && <TermSheet term={term} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ headword: { alignItems: 'flex-end' } });

import { useDeferredValue, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Heading } from '@/components/Heading';
import { IconButton } from '@/components/IconButton';
import { ListCardRow } from '@/components/ListCard';
import { LIST_PROPS, Screen, ScreenBody } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { TERMS } from '@/content/catalog';
import type { Term } from '@/domain/items';
import { isSeen } from '@/domain/progress';
import { TermRow } from '@/features/terms/TermRow';
import { useDocument } from '@/hooks/use-document';
import { useStartRound } from '@/hooks/use-start-round';
import { useLanguage } from '@/i18n/LanguageProvider';
import { SPACING } from '@/theme/tokens';

import { filterSections, groupByKanaRow } from './glossary-order';
import { createTermSearch } from './glossary-search';

const MAX_QUERY_LENGTH = 100;

export function GlossaryScreen() {
  const { t } = useTranslation();
  const startRound = useStartRound();
  const progress = useDocument('progress');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const learnedTerms = useMemo(() => TERMS.filter((term) => isSeen(progress, term)), [progress]);

  return (
    <Screen>
      <Column gap="md" style={styles.header}>
        <Heading
          level="screen"
          title={t('tabs.Glossary')}
          detail={t('glossary.count', { learned: learnedTerms.length, total: TERMS.length })}
        />
        {learnedTerms.length > 0 && (
          <TextField
            label={t('glossary.search')}
            placeholder={t('glossary.placeholder')}
            icon="magnify"
            value={query}
            onChangeText={setQuery}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailingAccessory={
              query !== '' && (
                <IconButton icon="close-circle" label={t('glossary.clear')} onPress={() => setQuery('')} />
              )
            }
          />
        )}
      </Column>
      {learnedTerms.length > 0 ? (
        <TermList terms={learnedTerms} query={deferredQuery} />
      ) : (
        <ScreenBody>
          <EmptyState pose="thinking" title={t('glossary.empty')}>
            <Button label={t('common.learnNew')} onPress={() => startRound({ kind: 'unseen' })} />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}

function TermList({ terms, query }: { terms: readonly Term[]; query: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const sections = useMemo(() => groupByKanaRow(terms), [terms]);
  const searchTerms = useMemo(() => createTermSearch(terms, language), [terms, language]);
  const matches = searchTerms(query);
  const listRef = useRef<SectionList<Term>>(null);

  useLayoutEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <SectionList
      {...LIST_PROPS}
      ref={listRef}
      testID={`results-for-${query}`}
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      sections={filterSections(sections, (term) => matches.has(term))}
      renderSectionHeader={({ section }) => (
        <AppText role="heading" variant="strong" tone="success" style={styles.sectionHeader}>
          {section.key}
        </AppText>
      )}
      renderItem={({ item, index, section }) => (
        <ListCardRow index={index} rowCount={section.data.length}>
          <TermRow term={item} />
        </ListCardRow>
      )}
      ListEmptyComponent={
        <Column>
          <EmptyState pose="thinking" title={t('glossary.noResults')} message={t('glossary.onlyLearned')} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  sectionHeader: { marginTop: SPACING.md, marginBottom: SPACING.sm },
});

import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Heading } from '@/components/Heading';
import { ListCardRow } from '@/components/ListCard';
import { LIST_PROPS, Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { findRunningSession, MAX_STORED_MOCK_SESSIONS } from '@/domain/mock-session';
import { useDocument } from '@/hooks/use-document';
import { SPACING } from '@/theme/tokens';

import { PastResultRow } from './components/PastResultRow';
import { RulesCard } from './components/RulesCard';
import { TrendChart } from './components/TrendChart';

export function MockStartScreen() {
  const { t } = useTranslation();
  const sessions = useDocument('mockSessions');
  const scoredSessions = sessions.filter(({ state }) => state !== 'running');
  const isHistoryFull = sessions.length >= MAX_STORED_MOCK_SESSIONS;

  return (
    <Screen>
      <FlatList
        {...LIST_PROPS}
        initialNumToRender={4}
        data={scoredSessions}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <Heading level="screen" title={t('mock.title')} />
            <RulesCard runningSession={findRunningSession(sessions)} />
            {scoredSessions.length > 0 && (
              <>
                <Heading
                  title={t('mock.pastResults')}
                  detail={isHistoryFull ? t('mock.historyLimit', { limit: MAX_STORED_MOCK_SESSIONS }) : undefined}
                />
                <TrendChart sessions={scoredSessions} />
              </>
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState pose="thinking" title={t('mock.noResults')} message={t('mock.noResultsMessage')} />
        }
        renderItem={({ item, index }) => (
          <ListCardRow index={index} rowCount={scoredSessions.length}>
            <PastResultRow session={item} />
          </ListCardRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md } });

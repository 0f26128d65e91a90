import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { SaveErrorNotice } from '@/components/Notice';
import { ScreenFooter } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { useHasLargeText } from '@/hooks/use-layout-size';

import type { MockRun } from '../use-mock-run';

interface MockRunFooterProps {
  run: MockRun;
  answeredCount: number;
  entryCount: number;
}

export function MockRunFooter({ run, answeredCount, entryCount }: MockRunFooterProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isLastEntry = run.entryIndex === entryCount - 1;
  return (
    <ScreenFooter>
      {run.hasSaveError && <SaveErrorNotice />}
      <Row style={styles.buttons}>
        <Button
          tone="plain"
          icon="chevron-left"
          aria-label={t('mock.previous')}
          disabled={run.entryIndex <= 0}
          onPress={() => run.showEntry(run.entryIndex - 1)}
        />
        <Button
          tone="plain"
          icon="view-grid"
          label={hasLargeText ? undefined : `${answeredCount}/${entryCount}`}
          aria-label={`${t('mock.allQuestions')}, ${t('mock.answeredCount', { count: answeredCount })}`}
          onPress={() => run.showSheet({ name: 'navigator' })}
        />
        <Button
          label={isLastEntry ? t('mock.finish') : t('common.next')}
          style={styles.next}
          onPress={() => (isLastEntry ? run.showSheet({ name: 'navigator' }) : run.showEntry(run.entryIndex + 1))}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' }, next: { flex: 1 } });

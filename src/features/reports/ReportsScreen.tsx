import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SaveErrorNotice } from '@/components/Notice';
import { LIST_PROPS, Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { TopBar } from '@/components/TopBar';
import type { MistakeReport } from '@/domain/mistake-report';
import { useDocument } from '@/hooks/use-document';
import { useStoreMutation } from '@/hooks/use-store-mutation';
import { formatDate } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { SPACING } from '@/theme/tokens';

import { ReportStatus } from './ReportStatus';

export function ReportsScreen() {
  const { t } = useTranslation();
  const reports = useDocument('reports');
  return (
    <Screen padsBottomInset>
      <TopBar title={t('settings.reports')} />
      <FlatList
        {...LIST_PROPS}
        data={reports}
        ListEmptyComponent={<EmptyState pose="idle" title={t('report.none')} message={t('report.noneMessage')} />}
        renderItem={({ item }) => <ReportCard report={item} />}
      />
    </Screen>
  );
}

function ReportCard({ report }: { report: MistakeReport }) {
  const { t } = useTranslation();
  const date = formatDate(new Date(report.createdAt), 'short', useLanguage());
  const deleteReport = useStoreMutation((store) =>
    store.update('reports', (reports) => reports.filter(({ id }) => id !== report.id)),
  );

  return (
    <Card style={styles.card}>
      <Row spaced wrap>
        <AppText weight="bold">{t(`reportCategories.${report.category}`)}</AppText>
        <AppText variant="caption" tone="muted">{`${report.itemId} · ${date}`}</AppText>
      </Row>
      {report.note !== '' && <AppText variant="small">{report.note}</AppText>}
      <ReportStatus report={report} isSilent>
        <TextButton
          tone="danger"
          icon="trash-can-outline"
          label={t('report.delete')}
          onPress={() => deleteReport.mutate()}
        />
      </ReportStatus>
      {deleteReport.isError && <SaveErrorNotice />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, marginBottom: SPACING.md } });

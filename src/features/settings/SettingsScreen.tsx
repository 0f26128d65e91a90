import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Heading } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { Screen, ScreenBody } from '@/components/Screen';
import { countFailedReports } from '@/features/reports/report-queue';
import { useDocumentSelector } from '@/hooks/use-document';
import { useServices } from '@/hooks/use-services';
import { APP_NAME, APP_VERSION, STORE_URL } from '@/services/app-identity';

import { ResetProgressSection } from './components/ResetProgressSection';
import { LinkRow } from './components/SettingsRows';
import { StudySettings } from './components/StudySettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareMessage, showRewardVideo } = useServices();
  const failedReportCount = useDocumentSelector('reports', countFailedReports);
  const share = useMutation({ mutationFn: () => shareMessage(t('settings.shareMessage', { url: STORE_URL })) });
  // The video grants nothing, so its error state is not displayed.
  const rewardVideo = useMutation({ mutationFn: async () => showRewardVideo?.() });

  return (
    <Screen>
      <ScreenBody>
        <Heading level="screen" title={t('tabs.Settings')} />
        <AppText role="heading" variant="label" tone="muted">
          {t('settings.study')}
        </AppText>
        <StudySettings />
        <AppText role="heading" variant="label" tone="muted">
          {APP_NAME}
        </AppText>
        <ListCard>
          <LinkRow icon="share-variant-outline" label={t('settings.share')} onPress={() => share.mutate()} />
          {showRewardVideo && (
            <LinkRow icon="play-circle-outline" label={t('settings.video')} onPress={() => rewardVideo.mutate()} />
          )}
          <LinkRow
            icon="message-alert-outline"
            label={t('settings.reports')}
            value={failedReportCount > 0 ? t('settings.failedReports', { count: failedReportCount }) : undefined}
            valueTone="danger"
            onPress={() => navigation.navigate('Reports')}
          />
          <LinkRow
            icon="information-outline"
            label={t('settings.about')}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
        {share.isError && <Notice tone="danger" message={t('errors.generic')} />}
        <ResetProgressSection />
        <AppText
          variant="caption"
          tone="muted"
          centered
        >{`${APP_NAME} ${APP_VERSION} · ${t('settings.unofficial')}`}</AppText>
      </ScreenBody>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Heading } from '@/components/Heading';
import { InfoRow } from '@/components/InfoRow';
import { ListCard } from '@/components/ListCard';
import { Screen, ScreenBody } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { TopBar } from '@/components/TopBar';
import { TranslatedText } from '@/components/TranslatedText';
import { SOURCES } from '@/content/sources';
import { Disclaimer } from '@/features/onboarding/Disclaimer';
import { SPACING } from '@/theme/tokens';

import { FontLicenses } from './components/FontLicenses';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen padsBottomInset>
      <TopBar title={t('settings.about')} />
      <ScreenBody>
        <Disclaimer />
        <Heading title={t('about.privacy')} />
        <ListCard>
          <InfoRow
            icon="cellphone-lock"
            tone="success"
            title={t('about.progressTitle')}
            message={t('about.progress')}
          />
          <InfoRow
            icon="message-alert-outline"
            tone="info"
            title={t('about.reportsTitle')}
            message={t('about.reports')}
          />
          <InfoRow icon="bug-outline" tone="warning" title={t('about.crashesTitle')} message={t('about.crashes')} />
        </ListCard>
        <Heading title={t('about.pronunciation')} />
        <ListCard>
          <InfoRow
            icon="volume-high"
            tone="info"
            title={t('about.noSound')}
            message={t(Platform.OS === 'ios' ? 'about.silentMode' : 'about.installVoice')}
          />
        </ListCard>
        <Heading title={t('about.sources')} />
        <ListCard>
          {SOURCES.map(({ title, titles, publisher }) => (
            <Column key={title} accessible style={styles.source}>
              <TranslatedText weight="bold" translations={titles} />
              <AppText variant="small">{title}</AppText>
              <AppText variant="caption" tone="muted">
                {publisher}
              </AppText>
            </Column>
          ))}
        </ListCard>
        <Heading title={t('about.fontLicenses')} />
        <FontLicenses />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ source: { paddingVertical: SPACING.md } });

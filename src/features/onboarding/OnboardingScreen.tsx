import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChipButton } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { LanguageList } from '@/components/LanguageList';
import { Mascot } from '@/components/Mascot';
import { SaveErrorNotice } from '@/components/Notice';
import { Screen, ScreenBody, ScreenFooter } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { LANGUAGES, type Language } from '@/domain/language';
import { useIsShort } from '@/hooks/use-layout-size';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useLanguage } from '@/i18n/LanguageProvider';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { APP_NAME } from '@/services/app-identity';
import { SPACING } from '@/theme/tokens';

import { Disclaimer } from './Disclaimer';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const [isDisclaimerAccepted, setIsDisclaimerAccepted] = useState(false);
  const updateSettings = useUpdateSettings();
  const runGuarded = useTapGuard();
  const selectLanguage = (lang: Language) => updateSettings.mutate({ lang });

  useEffect(() => {
    if (!isDisclaimerAccepted) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsDisclaimerAccepted(false);
      return true;
    });
    return () => subscription.remove();
  }, [isDisclaimerAccepted]);

  function completeStep(): void {
    if (isDisclaimerAccepted) updateSettings.mutate({ onboarded: true });
    else setIsDisclaimerAccepted(true);
  }

  return (
    <Screen>
      {isDisclaimerAccepted ? <LanguageStep onSelect={selectLanguage} /> : <DisclaimerStep onSelect={selectLanguage} />}
      <ScreenFooter>
        {updateSettings.isError && <SaveErrorNotice />}
        <Button
          label={isDisclaimerAccepted ? t('common.start') : t('onboarding.accept')}
          onPress={() => runGuarded(completeStep)}
        />
      </ScreenFooter>
    </Screen>
  );
}

interface StepProps {
  onSelect(language: Language): void;
}

function DisclaimerStep({ onSelect }: StepProps) {
  const { t } = useTranslation();
  const selectedLanguage = useLanguage();
  return (
    <ScreenBody>
      <Row role="radiogroup" gap="xs" wrap style={styles.languageSwitch}>
        <Icon name="translate" />
        {LANGUAGES.map((language) => (
          <ChipButton
            key={language}
            role="radio"
            aria-checked={language === selectedLanguage}
            aria-label={LANGUAGE_NAMES[language]}
            label={language.toUpperCase()}
            tone={language === selectedLanguage ? 'primary' : 'muted'}
            onPress={() => onSelect(language)}
          />
        ))}
      </Row>
      <Column centered gap="xs">
        <Brand mascotSize={132} />
        <AppText tone="muted" centered>
          {t('onboarding.tagline')}
        </AppText>
      </Column>
      <Disclaimer />
    </ScreenBody>
  );
}

function LanguageStep({ onSelect }: StepProps) {
  const { t } = useTranslation();
  const isShort = useIsShort();
  return (
    <ScreenBody>
      <Column centered gap="xs" style={styles.languageHeader}>
        {!isShort && <Brand mascotSize={156} />}
        <AppText role="heading" variant="heading" centered>
          {t('onboarding.chooseLanguage')}
        </AppText>
        <AppText variant="small" tone="muted" centered>
          {t('onboarding.questionsStayJapanese')}
        </AppText>
      </Column>
      <LanguageList onSelect={onSelect} />
    </ScreenBody>
  );
}

function Brand({ mascotSize }: { mascotSize: number }) {
  return (
    <Column centered>
      <Mascot pose="greeting" size={mascotSize} />
      <AppText role="heading" variant="display" tone="success">
        {APP_NAME}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  languageSwitch: { justifyContent: 'flex-end', marginTop: SPACING.xs },
  languageHeader: { marginTop: SPACING.xl, marginBottom: SPACING.md },
});

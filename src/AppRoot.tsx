import { useQueries, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ICON_FONT_ASSET } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { useMockDeadline } from '@/features/mock-exam/use-mock-deadline';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { ErrorScreen } from '@/features/recovery/ErrorScreen';
import { StorageRecoveryScreen } from '@/features/recovery/StorageRecoveryScreen';
import { useReminderSync } from '@/features/reminders/use-reminders';
import { useReportSync } from '@/features/reports/queries';
import { createDocumentQuery } from '@/hooks/use-document';
import { useServices } from '@/hooks/use-services';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { getDeviceLanguage } from '@/services/device-language';
import { DOCUMENT_NAMES } from '@/storage/documents';
import { TEXT_FONT_ASSETS } from '@/theme/font-assets';

/** Keeps the splash screen visible until the fonts and stored documents are loaded, so no screen loads its own. */
export function AppRoot() {
  const { store, crashReporter } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...TEXT_FONT_ASSETS, ...ICON_FONT_ASSET });
  const { data: settings } = useQuery(createDocumentQuery(store, 'settings'));
  const documentQueries = useQueries({ queries: DOCUMENT_NAMES.map((name) => createDocumentQuery(store, name)) });
  const isLoaded = (areFontsLoaded || fontError !== null) && documentQueries.every(({ isFetched }) => isFetched);
  const unreadableNames = DOCUMENT_NAMES.filter((_, index) => !documentQueries[index]?.isSuccess);

  useEffect(() => {
    if (isLoaded) void hideAsync();
  }, [isLoaded]);

  useEffect(() => {
    if (fontError) crashReporter.captureException(fontError);
  }, [fontError, crashReporter]);

  if (!isLoaded) return <Screen />;

  function renderContent() {
    if (unreadableNames.length > 0) {
      const retryReads = () => documentQueries.forEach(({ refetch }) => void refetch());
      return <StorageRecoveryScreen unreadableNames={unreadableNames} onRetry={retryReads} />;
    }
    if (!settings?.onboarded) return <OnboardingScreen />;
    return (
      <>
        <RootNavigator />
        <AppEffects />
      </>
    );
  }

  return (
    <LanguageProvider language={settings?.lang ?? getDeviceLanguage()}>
      <ErrorBoundary FallbackComponent={ErrorScreen} onError={(error) => crashReporter.captureException(error)}>
        {renderContent()}
      </ErrorBoundary>
    </LanguageProvider>
  );
}

/** Runs the effects that are independent of the visible screen. */
function AppEffects() {
  useMockDeadline();
  useReminderSync();
  useReportSync();
  return null;
}

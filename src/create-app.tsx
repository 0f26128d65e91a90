import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/AppRoot';
import { TouchBlockProvider } from '@/components/TouchBlockProvider';
import { getDocumentQueryKey } from '@/hooks/use-document';
import { ServicesContext } from '@/hooks/use-services';
import { getDeviceLanguage } from '@/services/device-language';
import type { Services } from '@/services/types';
import { createDocumentStore } from '@/storage/document-store';
import { createEmptyDocuments } from '@/storage/documents';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const onError = (error: Error) => services.crashReporter.captureException(error);
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // The default networkMode would pause local reads and writes while the device is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  const store = createDocumentStore({
    storage: AsyncStorage,
    getEmptyDocuments: () => createEmptyDocuments(getDeviceLanguage()),
    onWrite: (name, data) => queryClient.setQueryData(getDocumentQueryKey(name), data),
  });
  const appServices = { ...services, store };

  return function App() {
    return (
      <ServicesContext value={appServices}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <TouchBlockProvider>
                <AppRoot />
              </TouchBlockProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}

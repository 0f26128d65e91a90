import { addDays } from 'date-fns/addDays';
import Constants from 'expo-constants';
import { useEffect, useState, type ComponentType } from 'react';
import { Dimensions, Linking } from 'react-native';

import { createApp } from '@/create-app';
import { deviceNetwork } from '@/services/device-network';
import { deviceSpeech } from '@/services/device-speech';

import { createFakeServices } from './fake-services';
import { parseLaunchOptions } from './launch-options';
import { createSampleDocuments } from './sample-progress';
import { seedStorage } from './seed-storage';

const SERVER_PORT = 8080;

/** On a phone, `hostUri` is the development machine's address, where the Go server also listens. */
function getLocalServerUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${SERVER_PORT}`;
}

async function createDevApp(): Promise<ComponentType> {
  const options = parseLaunchOptions(await Linking.getInitialURL());
  if (options.sample) await seedStorage(createSampleDocuments(options.sample, options.lang, Date.now()));
  // Selects the large-text layouts in a browser, whose font scale is always 1.
  if (options.fontScale) Dimensions.get('window').fontScale = options.fontScale;

  const fakes = createFakeServices();
  fakes.reminders.permission = options.notifications;
  if (options.server) fakes.api.behavior = options.server;
  return createApp({
    ...fakes,
    api: options.server ? fakes.api : { baseUrl: options.api ?? getLocalServerUrl() },
    crashReporter: { captureException: console.error },
    network: deviceNetwork,
    speech: deviceSpeech,
    getCurrentTime: () => addDays(Date.now(), options.days).getTime(),
    shareMessage: async (message) => console.info(`Share sheet: ${message}`),
  });
}

const appPromise = createDevApp();

export function DevApp() {
  const [App, setApp] = useState<ComponentType | null>(null);
  useEffect(() => {
    void appPromise.then((component) => setApp(() => component));
  }, []);
  return App && <App />;
}

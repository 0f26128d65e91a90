import type { Services } from '@/services/types';

import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeReminders, type FakeReminders } from './fake-reminders';
import { createFakeServer, type FakeServer } from './fake-server';
import { FakeCalendar } from './FakeCalendar';

interface FakeServices extends Services {
  api: FakeServer;
  network: FakeNetwork;
  reminders: FakeReminders;
}

export function createFakeServices(): FakeServices {
  return {
    api: createFakeServer(),
    network: createFakeNetwork(),
    reminders: createFakeReminders(),
    crashReporter: { captureException: () => {} },
    datePicker: { presentation: 'inline', Calendar: FakeCalendar },
    speech: { hasJapaneseVoice: async () => true, speak: async () => {}, stop: async () => {} },
    getCurrentTime: () => Date.now(),
    shareMessage: async () => {},
    showRewardVideo: async () => {},
  };
}

import { Linking, Share } from 'react-native';

import { deviceDatePicker } from './device-date-picker';
import { deviceNetwork } from './device-network';
import { createDeviceReminders } from './device-reminders';
import { deviceSpeech } from './device-speech';
import { startCrashReporter } from './sentry-crash-reporter';
import type { Services } from './types';

export function createDeviceServices(): Services {
  const rewardVideoUrl = process.env.EXPO_PUBLIC_REWARD_VIDEO_URL;
  return {
    crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    api: { baseUrl: process.env.EXPO_PUBLIC_API_URL || 'http://localhost:8080' },
    datePicker: deviceDatePicker,
    network: deviceNetwork,
    reminders: createDeviceReminders(),
    speech: deviceSpeech,
    getCurrentTime: () => Date.now(),
    async shareMessage(message) {
      await Share.share({ message });
    },
    showRewardVideo: rewardVideoUrl ? () => Linking.openURL(rewardVideoUrl) : undefined,
  };
}

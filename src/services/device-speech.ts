import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechService } from './types';

/** Android passes the value to `Locale(String)`, which does not parse a region. */
const SPEECH_LANGUAGE = Platform.OS === 'android' ? 'ja' : 'ja-JP';
const SPEECH_RATE = 0.85;

export const deviceSpeech: SpeechService = {
  async hasJapaneseVoice() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.some(({ language }) => /^ja([-_]|$)/.test(language));
  },
  async speak(text) {
    await Speech.stop();
    await new Promise<void>((resolve, reject) => {
      Speech.speak(text, {
        language: SPEECH_LANGUAGE,
        rate: SPEECH_RATE,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
  stop: () => Speech.stop(),
};

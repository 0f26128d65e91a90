import type { Language } from './language';
import type { LocalDate, Timestamp } from './local-date';

export interface Settings {
  lang: Language;
  onboarded: boolean;
  furiganaDefault: boolean;
  reminderOn: boolean;
  /** True from a denied or revoked notification permission until it is granted. */
  notificationsDenied: boolean;
  examDate: LocalDate | null;
  examDateSetAt: Timestamp | null;
}

export function createDefaultSettings(lang: Language): Settings {
  return {
    lang,
    onboarded: false,
    furiganaDefault: true,
    reminderOn: false,
    notificationsDenied: false,
    examDate: null,
    examDateSetAt: null,
  };
}

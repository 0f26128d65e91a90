import type { ComponentType } from 'react';

import type { LocalDate, Timestamp } from '@/domain/local-date';

type Unsubscribe = () => void;

export type ReminderPermission = 'granted' | 'denied';

export interface ReminderMessage {
  title: string;
  body: string;
}

export interface ReminderService {
  /** Reads the permission without prompting. */
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Schedules a notification for 20:00 device time on `date`, replacing any for that date. */
  schedule(date: LocalDate, message: ReminderMessage): Promise<void>;
  cancel(date: LocalDate): Promise<void>;
  cancelAll(): Promise<void>;
  /** Calls `listener` when the learner opens a notification. */
  subscribeToOpen(listener: () => void): Unsubscribe;
}

export interface NetworkService {
  isOnline(): Promise<boolean>;
  /** `listener` can be called repeatedly with an unchanged value. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SpeechService {
  hasJapaneseVoice(): Promise<boolean>;
  /** Resolves when the utterance ends or is stopped; rejects if the engine fails. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

export interface CalendarProps {
  date: Date;
  locale: string;
  onChange(date: Date): void;
}

export type DatePickerService =
  | { presentation: 'inline'; Calendar: ComponentType<CalendarProps> }
  /** `openDialog` resolves to null when dismissed. */
  | { presentation: 'dialog'; openDialog(initialDate: Date): Promise<Date | null> };

export interface CrashReporter {
  captureException(error: unknown): void;
}

export interface ApiConnection {
  baseUrl: string;
  fetch?: (request: Request) => Promise<Response>;
}

/** Everything that an entry point supplies to `createApp`. */
export interface Services {
  api: ApiConnection;
  crashReporter: CrashReporter;
  datePicker: DatePickerService;
  network: NetworkService;
  reminders: ReminderService;
  speech: SpeechService;
  getCurrentTime(): Timestamp;
  shareMessage(message: string): Promise<void>;
  /** Undefined when no video is configured. */
  showRewardVideo: (() => Promise<void>) | undefined;
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDocumentSelector } from '@/hooks/use-document';
import { useOnResume } from '@/hooks/use-on-resume';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';

import { setReminderEnabled, syncReminders } from './reminder-actions';

/** Mutations that share a scope run one at a time. */
const REMINDER_SCOPE = { id: 'reminders' };

/** Synchronizes the reminders on launch, on resume and whenever one of their inputs changes. */
export function useReminderSync(): void {
  const services = useServices();
  const today = useToday();
  const { reminderOn, lang } = useDocumentSelector('settings', (settings) => settings);
  const hasStudiedToday = useDocumentSelector('progress', ({ studyDays }) => today in studyDays);
  const { mutate: startSync } = useMutation({
    scope: REMINDER_SCOPE,
    mutationFn: () => syncReminders(services),
  });

  useEffect(() => startSync(), [startSync, today, reminderOn, lang, hasStudiedToday]);
  useOnResume(startSync);
}

export function useSetReminderEnabled(): UseMutationResult<void, Error, boolean> {
  const services = useServices();
  return useMutation({
    scope: REMINDER_SCOPE,
    mutationFn: (isEnabled: boolean) => setReminderEnabled(services, isEnabled),
  });
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { LanguageList } from '@/components/LanguageList';
import { ListCard } from '@/components/ListCard';
import { ModalSheet } from '@/components/ModalSheet';
import { Notice, SaveErrorNotice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { parseLocalDate } from '@/domain/local-date';
import { ExamDateSheet } from '@/features/exam-plan/ExamDateSheet';
import { useSetReminderEnabled } from '@/features/reminders/use-reminders';
import { useDocument } from '@/hooks/use-document';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { formatDate } from '@/i18n/format';
import { LANGUAGE_NAMES } from '@/i18n/languages';

import { LinkRow, SwitchRow } from './SettingsRows';

export function StudySettings() {
  const { t } = useTranslation();
  const { lang, examDate, reminderOn, notificationsDenied, furiganaDefault } = useDocument('settings');
  const updateSettings = useUpdateSettings();
  const setReminderEnabled = useSetReminderEnabled();
  const [openSheet, setOpenSheet] = useState<'language' | 'examDate' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListCard>
        <LinkRow
          icon="translate"
          label={t('settings.language')}
          value={LANGUAGE_NAMES[lang]}
          onPress={() => setOpenSheet('language')}
        />
        <LinkRow
          icon="calendar-check"
          label={t('settings.examDate')}
          value={examDate === null ? t('settings.notSet') : formatDate(parseLocalDate(examDate), 'medium', lang)}
          onPress={() => setOpenSheet('examDate')}
        />
        <SwitchRow
          icon="syllabary-hiragana"
          label={t('settings.furigana')}
          isOn={furiganaDefault}
          onPress={() => updateSettings.mutate({ furiganaDefault: !furiganaDefault })}
        />
        <SwitchRow
          icon="bell-outline"
          label={t('settings.reminder')}
          isOn={reminderOn}
          onPress={() => setReminderEnabled.mutate(!reminderOn)}
        />
      </ListCard>
      {notificationsDenied && (
        <Notice tone="warning" message={t('settings.allowNotifications')}>
          <TextButton
            tone="warning"
            label={t('settings.openSystemSettings')}
            onPress={() => void Linking.openSettings()}
          />
        </Notice>
      )}
      {setReminderEnabled.isError && <Notice tone="danger" message={t('errors.generic')} />}
      {updateSettings.isError && <SaveErrorNotice />}
      {openSheet === 'examDate' && <ExamDateSheet onClose={closeSheet} />}
      {openSheet === 'language' && (
        <ModalSheet title={t('settings.language')} onClose={closeSheet}>
          <LanguageList onSelect={(language) => updateSettings.mutate({ lang: language }, { onSettled: closeSheet })} />
        </ModalSheet>
      )}
    </>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmActions } from '@/components/ConfirmActions';
import { InfoRow } from '@/components/InfoRow';
import { ListCard } from '@/components/ListCard';
import { ModalSheet } from '@/components/ModalSheet';
import { Notice, SaveErrorNotice } from '@/components/Notice';
import { useStoreMutation } from '@/hooks/use-store-mutation';

import { resetProgress } from '../reset-progress';
import { LinkRow } from './SettingsRows';

export function ResetProgressSection() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useStoreMutation(resetProgress);
  const closeSheet = () => setIsSheetOpen(false);

  // The success notice describes only the current visit to Settings.
  useFocusEffect(mutation.reset);

  return (
    <>
      {mutation.isSuccess && <Notice tone="success" icon="check-circle" message={t('reset.done')} />}
      <ListCard>
        <LinkRow icon="trash-can-outline" tone="danger" label={t('reset.open')} onPress={() => setIsSheetOpen(true)} />
      </ListCard>
      {isSheetOpen && (
        <ModalSheet title={t('reset.title')} onClose={closeSheet}>
          <ListCard>
            <InfoRow
              icon="trash-can-outline"
              tone="danger"
              title={t('reset.deletedTitle')}
              message={t('reset.deleted')}
            />
            <InfoRow icon="check-circle" tone="success" title={t('reset.keptTitle')} message={t('reset.kept')} />
          </ListCard>
          {mutation.isError && <SaveErrorNotice />}
          <ConfirmActions
            isDestructive
            confirmLabel={t('reset.confirm')}
            cancelLabel={t('common.cancel')}
            onConfirm={() => mutation.mutate(undefined, { onSuccess: closeSheet })}
            onCancel={closeSheet}
          />
        </ModalSheet>
      )}
    </>
  );
}

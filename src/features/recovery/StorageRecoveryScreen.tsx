import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmActions } from '@/components/ConfirmActions';
import { EmptyState } from '@/components/EmptyState';
import { ModalSheet } from '@/components/ModalSheet';
import { SaveErrorNotice } from '@/components/Notice';
import { Screen, ScreenBody, ScreenFooter } from '@/components/Screen';
import { useStoreMutation } from '@/hooks/use-store-mutation';
import type { DocumentName } from '@/storage/documents';

interface StorageRecoveryScreenProps {
  unreadableNames: readonly DocumentName[];
  onRetry(): void;
}

export function StorageRecoveryScreen({ unreadableNames, onRetry }: StorageRecoveryScreenProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const clearDocuments = useStoreMutation((store, now) =>
    Promise.all(unreadableNames.map((name) => store.backUpAndClear(name, now))),
  );
  const parts = unreadableNames.map((name) => t(`documentNames.${name}`)).join(', ');

  return (
    <Screen>
      <ScreenBody>
        <EmptyState pose="thinking" title={t('recovery.title')} message={t('recovery.message')} />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        <Button tone="plain" label={t('recovery.startOver')} onPress={() => setIsSheetOpen(true)} />
      </ScreenFooter>
      {isSheetOpen && (
        <ModalSheet title={t('recovery.confirmTitle')} onClose={closeSheet}>
          <AppText tone="muted">{t('recovery.confirmMessage', { parts })}</AppText>
          {clearDocuments.isError && <SaveErrorNotice />}
          <ConfirmActions
            isDestructive
            confirmLabel={t('recovery.confirm')}
            cancelLabel={t('common.cancel')}
            onConfirm={() => clearDocuments.mutate()}
            onCancel={closeSheet}
          />
        </ModalSheet>
      )}
    </Screen>
  );
}

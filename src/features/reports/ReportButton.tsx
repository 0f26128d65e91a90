import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { TextButton } from '@/components/TextButton';
import type { Tone } from '@/theme/palette';

import { ReportSheet } from './ReportSheet';

/** Opens the report sheet for `itemId`. It is an icon, or a text link when `linkTone` is set. */
export function ReportButton({ itemId, linkTone }: { itemId: string; linkTone?: Tone }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const buttonProps = { label: t('report.open'), onPress: () => setIsSheetOpen(true) };
  return (
    <>
      {linkTone ? (
        <TextButton tone={linkTone} {...buttonProps} />
      ) : (
        <IconButton icon="message-alert-outline" {...buttonProps} />
      )}
      {isSheetOpen && <ReportSheet itemId={itemId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

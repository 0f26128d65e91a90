import { useTranslation } from 'react-i18next';

import { ChipButton } from '@/components/Chip';
import { JAPANESE_LABELS } from '@/i18n/japanese-labels';

import type { FuriganaState } from './use-furigana';

export function FuriganaToggle({ isOn, onToggle }: FuriganaState) {
  const { t } = useTranslation();
  return (
    <ChipButton
      role="switch"
      aria-checked={isOn}
      aria-label={t('settings.furigana')}
      label={JAPANESE_LABELS.furigana}
      icon={isOn ? 'eye' : 'eye-off'}
      tone={isOn ? 'success' : 'muted'}
      onPress={onToggle}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/TextButton';

import type { Round } from '../use-round';

export function UndoButton({ round }: { round: Round }) {
  const { t } = useTranslation();
  return round.state.undoSnapshot && <TextButton icon="undo" label={t('study.undo')} onPress={round.undoLastGrade} />;
}

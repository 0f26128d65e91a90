import { StyleSheet } from 'react-native';

import { useTapGuard } from '@/hooks/use-tap-guard';
import { SPACING } from '@/theme/tokens';

import { Button } from './Button';
import { Column } from './Stack';

interface ConfirmActionsProps {
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
}

/** The two buttons of a confirmation. A double tap on the control that opened it triggers neither. */
export function ConfirmActions({ confirmLabel, cancelLabel, isDestructive, onConfirm, onCancel }: ConfirmActionsProps) {
  const runGuarded = useTapGuard();
  return (
    <Column gap="sm" style={styles.actions}>
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'destructive' : 'primary'}
        onPress={() => runGuarded(onConfirm)}
      />
      <Button label={cancelLabel} tone="plain" onPress={() => runGuarded(onCancel)} />
    </Column>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.sm } });

import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RaisedPressable, type RaisedPressableProps } from './RaisedPressable';

interface ButtonProps extends Omit<RaisedPressableProps, 'children'> {
  /** A button without `label` needs `aria-label`. */
  label?: string;
  icon?: IconName;
}

export function Button({ label, icon, tone = 'primary', ...props }: ButtonProps) {
  const effectiveTone = props.disabled ? 'muted' : tone;
  return (
    <RaisedPressable aria-label={label} tone={effectiveTone} contentStyle={styles.content} {...props}>
      {icon && <Icon name={icon} tone={effectiveTone} />}
      {label !== undefined && (
        <AppText variant="strong" tone={effectiveTone} centered>
          {label}
        </AppText>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 51,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});

import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/palette';

import { FlatPressable, type FlatPressableProps } from './FlatPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends FlatPressableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...props }: IconButtonProps) {
  return (
    <FlatPressable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={24} tone={tone} />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

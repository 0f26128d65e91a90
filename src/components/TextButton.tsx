import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/palette';

import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface TextButtonProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  onPress(): void;
}

export function TextButton({ label, icon, tone = 'info', onPress }: TextButtonProps) {
  return (
    <FlatPressable aria-label={label} onPress={onPress}>
      <Row gap="xs">
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <AppText variant="label" tone={tone} style={!icon && styles.underlined}>
          {label}
        </AppText>
      </Row>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({ underlined: { textDecorationLine: 'underline' } });

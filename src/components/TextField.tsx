import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/theme/typography';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  trailingAccessory?: ReactNode;
  isInvalid?: boolean;
}

export function TextField({ label, icon, trailingAccessory, isInvalid, style, ...props }: TextFieldProps) {
  const { surface, inputBorder, tones } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? tones.success.text : inputBorder;
  // An input has a single font. The Japanese one also covers Latin; the placeholder matches the other text.
  const fontFamily = FONT_FAMILIES[props.value ? 'japanese' : 'latin'].regular;

  return (
    <Row
      style={[
        styles.field,
        { backgroundColor: surface, borderColor: isInvalid ? tones.danger.text : validBorderColor },
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={tones.muted.text}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: tones.plain.text, fontFamily }, style]}
        {...props}
      />
      {trailingAccessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: BORDER_WIDTH, borderRadius: RADIUS.button, paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
    fontSize: TEXT_VARIANTS.body.fontSize,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

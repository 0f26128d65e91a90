import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Tone } from '@/theme/palette';
import { splitScriptRuns } from '@/theme/script-runs';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant } from '@/theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: Tone;
  centered?: boolean;
}

/** Text in the theme's type scale. Japanese runs get the Japanese font, or Android draws Chinese glyph forms. */
export function AppText({
  variant = 'body',
  weight,
  tone = 'plain',
  centered,
  style,
  children,
  ...props
}: AppTextProps) {
  const color = usePalette().tones[tone].text;
  const { fontSize, lineHeight, maxScale, weight: variantWeight } = TEXT_VARIANTS[variant];
  const fontWeight = weight ?? variantWeight;
  const fontFamily = FONT_FAMILIES.latin[fontWeight];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[styles.text, { color, fontFamily, fontSize, lineHeight }, centered && styles.centered, style]}
      {...props}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? applyJapaneseFont(child, fontWeight) : child))}
    </Text>
  );
}

function applyJapaneseFont(text: string, weight: FontWeight): ReactNode {
  return splitScriptRuns(text).map((run, runIndex) =>
    runIndex % 2 === 0 ? (
      run
    ) : (
      <Text key={runIndex} style={{ fontFamily: FONT_FAMILIES.japanese[weight] }}>
        {run}
      </Text>
    ),
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

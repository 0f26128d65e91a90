import { StyleSheet, Text, View } from 'react-native';

import { getPlainText, parseRuby } from '@/content/ruby';
import type { AnnotatedText } from '@/domain/items';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, RUBY_VARIANTS, type RubyVariant } from '@/theme/typography';

interface RubyTextProps {
  text: AnnotatedText;
  variant: RubyVariant;
  tone?: Tone;
  centered?: boolean;
  /** Hidden readings keep their space, so toggling moves nothing. */
  showsReadings?: boolean;
}

/** Japanese with furigana. Lines break between phrases; a screen reader reads the text once, without readings. */
export function RubyText({ text, variant, tone = 'plain', centered, showsReadings = true }: RubyTextProps) {
  const { tones } = usePalette();
  const { weight, fontSize, lineHeight, readingSize, maxScale } = RUBY_VARIANTS[variant];
  const baseStyle = { color: tones[tone].text, fontFamily: FONT_FAMILIES.japanese[weight], fontSize, lineHeight };
  const readingStyle = {
    color: tones.muted.text,
    fontFamily: FONT_FAMILIES.japanese.regular,
    fontSize: readingSize,
    lineHeight: readingSize + 3,
    opacity: showsReadings ? 1 : 0,
  };
  const rowStyle = [styles.row, centered && styles.centered];

  return (
    <View accessible accessibilityLabel={getPlainText(text)} accessibilityLanguage="ja" style={rowStyle}>
      {parseRuby(text).map((segments, phraseIndex) => (
        <View key={phraseIndex} style={[rowStyle, { minHeight: lineHeight + readingStyle.lineHeight }]}>
          {segments.map(({ base, reading }, segmentIndex) =>
            reading ? (
              <View key={segmentIndex} style={styles.segment}>
                <Text maxFontSizeMultiplier={maxScale} style={readingStyle}>
                  {reading}
                </Text>
                <Text maxFontSizeMultiplier={maxScale} style={baseStyle}>
                  {base}
                </Text>
              </View>
            ) : (
              <Text key={segmentIndex} maxFontSizeMultiplier={maxScale} style={[styles.segment, baseStyle]}>
                {base}
              </Text>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', alignContent: 'flex-end', maxWidth: '100%' },
  centered: { justifyContent: 'center' },
  segment: { alignItems: 'center', maxWidth: '100%' },
});

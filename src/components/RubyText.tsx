import { StyleSheet, Text, View } from 'react-native';

import { getPlainText, parseRuby, type RubySegment } from '@/content/ruby';
import type { AnnotatedText } from '@/domain/items';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';
import { FONT_FAMILIES, READING_LEADING, RUBY_VARIANTS, type RubyVariant } from '@/theme/typography';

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
    lineHeight: readingSize + READING_LEADING,
    opacity: showsReadings ? 1 : 0,
  };
  const phrases = parseRuby(text);
  const hasReadings = phrases.flat().some(({ reading }) => reading !== '');
  const rowStyle = [styles.row, centered && styles.centered];
  const phraseStyle = [rowStyle, hasReadings && { minHeight: lineHeight + readingStyle.lineHeight }];

  /** A reading wider than its base may extend half a character over an `adjacent` segment that has no reading. */
  function getOverhang({ base, reading }: RubySegment, adjacent: RubySegment | undefined): number {
    const excessWidth = Math.max(0, reading.length * readingSize - base.length * fontSize);
    return adjacent?.reading ? 0 : Math.min(excessWidth, readingSize) / 2;
  }

  return (
    <View accessible accessibilityLabel={getPlainText(text)} accessibilityLanguage="ja" style={rowStyle}>
      {phrases.map((segments, phraseIndex) => (
        <View key={phraseIndex} style={phraseStyle}>
          {segments.map((segment, index) => {
            const base = (
              <Text key={index} maxFontSizeMultiplier={maxScale} style={[styles.base, baseStyle]}>
                {segment.base}
              </Text>
            );
            if (!segment.reading) return base;
            const marginLeft = -getOverhang(segment, segments[index - 1] ?? phrases[phraseIndex - 1]?.at(-1));
            const marginRight = -getOverhang(segment, segments[index + 1] ?? phrases[phraseIndex + 1]?.at(0));
            return (
              <View key={index} style={[styles.annotation, { marginLeft, marginRight }]}>
                <Text maxFontSizeMultiplier={maxScale} style={readingStyle}>
                  {segment.reading}
                </Text>
                {base}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'flex-end',
    rowGap: SPACING.sm,
    maxWidth: '100%',
  },
  centered: { justifyContent: 'center' },
  annotation: { alignItems: 'center' },
  base: { maxWidth: '100%' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { CodeBadge } from '@/components/CodeBadge';
import { Icon, type IconName } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { RubyText } from '@/components/RubyText';
import { getPlainText } from '@/content/ruby';
import type { AnnotatedText, Question } from '@/domain/items';
import { useIsShort } from '@/hooks/use-layout-size';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { getTrueFalseCaption } from './choice-text';

export type ChoiceStatus = 'unselected' | 'selected' | 'correct' | 'incorrect';

const STATUS_APPEARANCE: Record<ChoiceStatus, { tone: Tone; icon?: IconName }> = {
  unselected: { tone: 'plain' },
  selected: { tone: 'info', icon: 'radiobox-marked' },
  correct: { tone: 'success', icon: 'check-circle' },
  incorrect: { tone: 'danger', icon: 'close-circle' },
};

const STATUS_ICON_SIZE = 24;

interface ChoiceButtonProps {
  text: AnnotatedText;
  questionType: Question['type'];
  displayIndex: number;
  status: ChoiceStatus;
  isRadio: boolean;
  disabled: boolean;
  showsReadings: boolean;
  onPress(): void;
}

export function ChoiceButton({
  text,
  questionType,
  displayIndex,
  status,
  isRadio,
  disabled,
  showsReadings,
  onPress,
}: ChoiceButtonProps) {
  const { t } = useTranslation();
  const { tone, icon } = STATUS_APPEARANCE[status];
  const isTrueFalse = questionType === 'tf';
  const caption = getTrueFalseCaption(displayIndex);
  const label = [
    getPlainText(text),
    isTrueFalse && getPlainText(caption),
    status === 'correct' && t('study.rightAnswer'),
    status === 'incorrect' && t('study.yourAnswer'),
  ];

  return (
    <RaisedPressable
      testID="choice"
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? status === 'selected' : undefined}
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityLanguage="ja"
      tone={tone}
      radius={RADIUS.card}
      disabled={disabled}
      style={isTrueFalse && styles.fill}
      contentStyle={isTrueFalse ? styles.tile : styles.row}
      onPress={onPress}
    >
      {isTrueFalse ? (
        <TrueFalseMark isTrue={displayIndex === 0} />
      ) : (
        <CodeBadge code={String(displayIndex + 1)} tone={tone} />
      )}
      <View importantForAccessibility="no-hide-descendants" style={!isTrueFalse && styles.text}>
        <RubyText text={isTrueFalse ? caption : text} variant="choice" showsReadings={showsReadings} />
      </View>
      <View style={isTrueFalse ? styles.cornerIcon : styles.trailingIcon}>
        {icon && <Icon name={icon} size={STATUS_ICON_SIZE} tone={tone} />}
      </View>
    </RaisedPressable>
  );
}

function TrueFalseMark({ isTrue }: { isTrue: boolean }) {
  const { trueMark, falseMark } = usePalette();
  const size = useIsShort() ? 36 : 56;
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56">
      {isTrue ? (
        <Circle cx={28} cy={28} r={24} fill="none" stroke={trueMark} strokeWidth={6} />
      ) : (
        <Path d="M9 9l38 38M47 9L9 47" stroke={falseMark} strokeWidth={6} strokeLinecap="round" />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, marginLeft: SPACING.md },
  tile: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
  trailingIcon: { width: STATUS_ICON_SIZE },
  cornerIcon: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});

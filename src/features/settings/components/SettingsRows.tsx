import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PressableRow } from '@/components/PressableRow';
import { Row } from '@/components/Stack';
import { useAnimatedTransition } from '@/hooks/use-animated-transition';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface RowProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface LinkRowProps extends RowProps {
  tone?: Tone;
  value?: string;
  valueTone?: Tone;
}

export function LinkRow({ icon, label, tone, value, valueTone = 'muted', onPress }: LinkRowProps) {
  return (
    <PressableRow aria-label={value === undefined ? label : `${label}, ${value}`} onPress={onPress}>
      <Icon name={icon} tone={tone} />
      <Row fill spaced wrap>
        <AppText weight="bold" tone={tone}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText variant="small" tone={valueTone}>
            {value}
          </AppText>
        )}
      </Row>
      <Icon name="chevron-right" />
    </PressableRow>
  );
}

/** The whole row is the switch, which gives it one label and a full-size touch target. */
export function SwitchRow({ icon, label, isOn, onPress }: RowProps & { isOn: boolean }) {
  const { tones, inputBorder } = usePalette();
  const translateX = useAnimatedTransition(isOn ? THUMB_TRAVEL : 0);
  return (
    <PressableRow role="switch" aria-checked={isOn} aria-label={label} onPress={onPress}>
      <Icon name={icon} />
      <Row fill>
        <AppText weight="bold">{label}</AppText>
      </Row>
      <View style={[styles.track, { backgroundColor: isOn ? tones.primary.fill : inputBorder }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: tones.primary.text, transform: [{ translateX }] }]} />
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, paddingRight: 3 + THUMB_TRAVEL, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});

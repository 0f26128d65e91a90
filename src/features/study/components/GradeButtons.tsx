import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { GRADES, type Grade, type GradeName } from '@/domain/sm2';
import { useHasLargeText } from '@/hooks/use-layout-size';
import type { Tone } from '@/theme/palette';
import { SPACING } from '@/theme/tokens';

export const GRADE_BUTTON_HEIGHT = 62;

const GRADE_OPTIONS: readonly { name: GradeName; tone: Tone; icon: IconName }[] = [
  { name: 'again', tone: 'danger', icon: 'replay' },
  { name: 'hard', tone: 'warning', icon: 'emoticon-neutral-outline' },
  { name: 'good', tone: 'success', icon: 'emoticon-happy-outline' },
  { name: 'easy', tone: 'info', icon: 'lightning-bolt' },
];

export function GradeButtons({ onGrade }: { onGrade(grade: Grade): void }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.grid}>
      {GRADE_OPTIONS.map(({ name, tone, icon }) => (
        <RaisedPressable
          key={name}
          aria-label={t(`grades.${name}`)}
          tone={tone}
          style={[styles.button, hasLargeText && styles.halfWidth]}
          contentStyle={styles.content}
          onPress={() => onGrade(GRADES[name])}
        >
          {!hasLargeText && <Icon name={icon} tone={tone} />}
          <AppText variant="label" tone={tone}>
            {t(`grades.${name}`)}
          </AppText>
        </RaisedPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, width: '20%', minHeight: GRADE_BUTTON_HEIGHT },
  halfWidth: { width: '40%' },
  content: { alignItems: 'center', justifyContent: 'center' },
});

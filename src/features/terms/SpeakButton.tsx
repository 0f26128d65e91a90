import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Stack';
import { getKanaText } from '@/content/ruby';
import type { Term } from '@/domain/items';
import { useServices } from '@/hooks/use-services';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { useHasJapaneseVoice } from './use-has-japanese-voice';

/** Pronounces `term`. Renders nothing on a device without a Japanese voice. */
export function SpeakButton({ term }: { term: Term }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { tones } = usePalette();
  const hasJapaneseVoice = useHasJapaneseVoice();
  // Speech engines misread trade kanji, so they receive the reading.
  const { mutate, isPending, isError } = useMutation({ mutationFn: () => speech.speak(getKanaText(term.text)) });
  const tone = isPending ? 'info' : 'muted';

  useEffect(() => () => void speech.stop(), [speech]);

  if (!hasJapaneseVoice) return null;
  return (
    <Column gap="xs" style={styles.container}>
      <IconButton
        icon="volume-high"
        tone={tone}
        label={t('study.listen')}
        style={[styles.button, { backgroundColor: tones[tone].fill }]}
        onPress={() => mutate()}
      />
      {isError && (
        <AppText role="alert" variant="caption" tone="danger">
          {t('study.speechFailed')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, minWidth: TOUCH_TARGET_SIZE, alignItems: 'flex-end' },
  button: { borderRadius: RADIUS.pill },
});

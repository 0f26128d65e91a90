import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChipContainer } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { calculateRemainingMs, type MockSession } from '@/domain/mock-session';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-services';
import { usePalette } from '@/theme/ThemeProvider';

/** Shorter than a second, so that timer drift never skips a displayed second. */
const POLL_INTERVAL_MS = 250;
const WARNING_SECONDS = 5 * 60;

interface CountdownProps {
  session: MockSession;
  /** Omits the screen reader's announcement of the last minutes. */
  isSilent?: boolean;
}

/** Holds the ticking state, so a tick re-renders this component alone. */
export function Countdown({ session: { endsAt, lastObservedAt }, isSilent }: CountdownProps) {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const { tones } = usePalette();
  const [seconds, setSeconds] = useState(() =>
    toSeconds(calculateRemainingMs({ endsAt, lastObservedAt }, getCurrentTime())),
  );
  const isEnding = seconds <= WARNING_SECONDS;
  const tone = isEnding ? 'destructive' : 'plain';
  const time = formatCountdown(seconds);

  // Home and the start screen stay mounted under the exam, and their countdowns must neither tick nor announce.
  useFocusEffect(
    useCallback(() => {
      const updateSeconds = () => {
        const currentSeconds = toSeconds(calculateRemainingMs({ endsAt, lastObservedAt }, getCurrentTime()));
        setSeconds((previousSeconds) => Math.min(previousSeconds, currentSeconds));
      };
      updateSeconds();
      const intervalId = setInterval(updateSeconds, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [endsAt, lastObservedAt, getCurrentTime]),
  );

  useAnnouncement(isEnding && !isSilent ? t('mock.lastMinutes') : null);

  return (
    <View role="timer" accessible aria-label={t(isEnding ? 'mock.littleTimeLeft' : 'mock.timeLeft', { time })}>
      <ChipContainer backgroundColor={isEnding ? tones.destructive.fill : tones.muted.fill}>
        <Icon name={isEnding ? 'timer-alert-outline' : 'timer-outline'} size={20} tone={tone} />
        <AppText variant="strong" tone={tone} style={styles.digits}>
          {time}
        </AppText>
      </ChipContainer>
    </View>
  );
}

function toSeconds(durationMs: number): number {
  return Math.ceil(durationMs / 1000);
}

function formatCountdown(seconds: number): string {
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });

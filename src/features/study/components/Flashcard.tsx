import { useLayoutEffect, useState } from 'react';
import { Animated, Easing, Pressable, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ChapterChip } from '@/components/ChapterChip';
import { Column, Row } from '@/components/Stack';
import type { Term } from '@/domain/items';
import { SpeakButton } from '@/features/terms/SpeakButton';
import { TermDefinition, TermFooter, TermHeadword } from '@/features/terms/TermParts';
import { useIsMotionReduced } from '@/theme/ThemeProvider';
import { DURATION_MS, RADIUS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

interface FlashcardProps {
  term: Term;
  isFlipped: boolean;
  onFlip(): void;
}

/** The definition is mounted only after the flip, so neither a frame nor a screen reader can expose it earlier. */
export function Flashcard({ term, isFlipped, onFlip }: FlashcardProps) {
  const rotateY = useFlipRotation(isFlipped);
  return (
    <Animated.View style={[styles.grow, { transform: [{ perspective: 1200 }, { rotateY }] }]}>
      {/* Screen readers use the "Show answer" button, which leaves the card's text individually readable. */}
      <Pressable
        testID="flashcard"
        accessible={false}
        tabIndex={-1}
        style={styles.grow}
        onPress={isFlipped ? undefined : onFlip}
      >
        <Card style={styles.card}>
          <Row spaced style={styles.header}>
            <ChapterChip chapterId={term.chapterId} />
            <SpeakButton key={term.id} term={term} />
          </Row>
          <Column gap="lg" style={styles.content}>
            <TermHeadword term={term} />
            {isFlipped && <TermDefinition term={term} />}
          </Column>
          {isFlipped && <TermFooter term={term} />}
        </Card>
      </Pressable>
    </Animated.View>
  );
}

function useFlipRotation(isFlipped: boolean): Animated.AnimatedInterpolation<string> {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(1));

  useLayoutEffect(() => {
    if (!isFlipped || isMotionReduced) return;
    progress.setValue(0);
    const easing = Easing.out(Easing.quad);
    Animated.timing(progress, { toValue: 1, duration: DURATION_MS.transition, easing, useNativeDriver: true }).start();
  }, [isFlipped, isMotionReduced, progress]);

  return progress.interpolate({ inputRange: [0, 1], outputRange: ['-80deg', '0deg'] });
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: { flexGrow: 1, borderRadius: RADIUS.sheet },
  header: { minHeight: TOUCH_TARGET_SIZE },
  content: { flexGrow: 1, justifyContent: 'center' },
});

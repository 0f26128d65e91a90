import { useLayoutEffect, useState } from 'react';
import { Animated, Easing, Pressable, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import type { Term } from '@/domain/items';
import { TermDefinition, TermFooter, TermHeader, TermHeadword } from '@/features/terms/TermParts';
import { useIsMotionReduced } from '@/theme/ThemeProvider';
import { DURATION_MS, RADIUS } from '@/theme/tokens';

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
          <TermHeader term={term} />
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
  content: { flexGrow: 1, justifyContent: 'center' },
});

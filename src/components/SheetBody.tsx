import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type ScrollView } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { ScreenBody } from './Screen';

/** A sheet's scrolling area. The keyboard reduces its height, so it then scrolls to the focused input. */
export function SheetBody({ children }: PropsWithChildren) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScreenBody ref={scrollRef} contentContainerStyle={styles.container}>
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.xs }, content: { gap: SPACING.md } });

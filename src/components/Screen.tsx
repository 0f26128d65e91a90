import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens';

/** A centred column inside the safe area. Set `padsBottomInset` when neither a tab bar nor a footer pads it. */
export function Screen({ padsBottomInset, children }: PropsWithChildren<{ padsBottomInset?: boolean }>) {
  const backgroundColor = usePalette().background;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: padsBottomInset ? bottom : 0,
  };
  return (
    <View style={[styles.screen, { backgroundColor }, padding]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

export function ScreenBody({ contentContainerStyle, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      {...SCROLL_PROPS}
      contentContainerStyle={[styles.content, styles.body, contentContainerStyle]}
      {...props}
    />
  );
}

/** Keeps the main actions in thumb reach, above the home indicator. */
export function ScreenFooter({ tone, children }: PropsWithChildren<{ tone?: Tone }>) {
  const { tones } = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <View style={[styles.footer, { paddingBottom }, tone && { backgroundColor: tones[tone].fill }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  body: { gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
});

/** Props for every scrolling container. An ancestor without `handled` consumes the first tap in a nested sheet. */
const SCROLL_PROPS = {
  tabIndex: 0,
  persistentScrollbar: true,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: styles.content,
} as const satisfies ScrollViewProps;

/** Props for every virtualized list: one screen of rows first, then one more on each side. */
export const LIST_PROPS = { ...SCROLL_PROPS, initialNumToRender: 10, maxToRenderPerBatch: 4, windowSize: 3 } as const;

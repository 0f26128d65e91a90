import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedTransition } from '@/hooks/use-animated-transition';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { useHasLargeText } from '@/hooks/use-layout-size';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { usePalette } from '@/theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFooter } from './Screen';
import { SheetBody } from './SheetBody';
import { Row } from './Stack';
import { useBlockTouchesOnUnmount } from './TouchBlockProvider';

const SLIDE_DISTANCE = 160;

interface ModalSheetProps extends PropsWithChildren {
  title: string;
  titleAccessory?: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  onClose(): void;
}

/** A bottom sheet that is open while it is mounted and its screen is focused. */
export function ModalSheet({ title, titleAccessory, footer, onClose, children }: ModalSheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const runGuarded = useTapGuard();
  const marginTop = useSafeAreaInsets().top + SPACING.lg;
  const translateY = useAnimatedTransition(0, { initialValue: SLIDE_DISTANCE });
  const isScreenFocused = useIsScreenFocused();
  useBlockTouchesOnUnmount();

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { backgroundColor: palette.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => runGuarded(onClose)} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { marginTop, backgroundColor: palette.surface, transform: [{ translateY }] }]}
        >
          <Row gap="xs" style={styles.header}>
            <Row fill spaced wrap={hasLargeText}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <View>{titleAccessory}</View>
            </Row>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <SheetBody>{children}</SheetBody>
          <ScreenFooter>{footer}</ScreenFooter>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

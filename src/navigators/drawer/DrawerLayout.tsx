import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayBackground, Touchable } from '../../components/ui';
import { DrawerContext } from '../../contexts/DrawerContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createStyles, TOUCH_TARGET, useLayout } from '../../theme';
import { DrawerContent } from './DrawerContent';
import { useDrawerMotion } from './useDrawerMotion';

const PERMANENT_WIDTH = 272;
const SLIDING_WIDTH = 308;

interface DrawerLayoutProps {
  activeSection: string;
  /** On a pushed screen, the edge swipe goes back instead. */
  isSectionOnTop: boolean;
  children: ReactNode;
}

/** `children` keep their position in the tree, so a rotation does not remount them. */
export function DrawerLayout({
  activeSection,
  isSectionOnTop,
  children,
}: DrawerLayoutProps) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasPermanentDrawer } = useLayout();
  const width = Math.min(
    (hasPermanentDrawer ? PERMANENT_WIDTH : SLIDING_WIDTH) + insets.left,
    useWindowDimensions().width - TOUCH_TARGET,
  );

  const { phase, progress, open, close, openGesture, closeGesture } =
    useDrawerMotion(width, isSectionOnTop && !hasPermanentDrawer);
  const isOpen = phase === 'open' && !hasPermanentDrawer;
  useBackHandler(isOpen, close);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * width }],
  }));

  return (
    <View style={styles.layout}>
      {hasPermanentDrawer && (
        <View style={[styles.panel, { width }]}>
          <View style={[StyleSheet.absoluteFill, styles.permanentFill]} />
          <DrawerContent activeSection={activeSection} />
        </View>
      )}
      <GestureDetector gesture={openGesture}>
        <View collapsable={false} aria-hidden={isOpen} style={styles.content}>
          <DrawerContext value={hasPermanentDrawer ? undefined : open}>
            {children}
          </DrawerContext>
        </View>
      </GestureDetector>
      {!hasPermanentDrawer && phase !== 'closed' && (
        <View
          aria-hidden={!isOpen}
          onAccessibilityEscape={close}
          style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
        >
          <GestureDetector gesture={closeGesture}>
            <View style={styles.layout}>
              <Animated.View
                style={[
                  StyleSheet.absoluteFill,
                  styles.backdrop,
                  backdropStyle,
                ]}
              />
              <Animated.View style={[styles.panel, { width }, slideStyle]}>
                <OverlayBackground />
                <DrawerContent
                  activeSection={activeSection}
                  onNavigate={close}
                />
              </Animated.View>
              <Touchable
                feedback="none"
                aria-label={t('closeMenu')}
                style={styles.content}
                onPress={close}
              />
            </View>
          </GestureDetector>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layout: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  permanentFill: { backgroundColor: colors.barSurface },
  panel: { borderRightWidth: 1, borderColor: colors.separator },
}));

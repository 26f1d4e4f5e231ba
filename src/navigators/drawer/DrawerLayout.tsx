import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayBackground } from '../../components/ui';
import { DrawerContext } from '../../contexts/DrawerContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createStyles, TOUCH_TARGET, useLayout } from '../../theme';
import { isSectionName } from '../../routes';
import { DrawerContent } from './DrawerContent';
import { useDrawerMotion } from './useDrawerMotion';

const PERMANENT_WIDTH = 272;
const SLIDING_WIDTH = 308;

interface DrawerLayoutProps {
  /** The stack, from bottom to top. */
  routeNames: string[];
  children: ReactNode;
}

/** `children` keep their position in the tree, so a rotation does not remount them. */
export function DrawerLayout({ routeNames, children }: DrawerLayoutProps) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasPermanentDrawer } = useLayout();
  const width = Math.min(
    (hasPermanentDrawer ? PERMANENT_WIDTH : SLIDING_WIDTH) + insets.left,
    useWindowDimensions().width - TOUCH_TARGET,
  );
  const activeSection = routeNames.filter(isSectionName).at(-1);
  const isSectionOnTop = routeNames.at(-1) === activeSection;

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
          <OverlayBackground />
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
                <OverlayBackground isModal />
                <DrawerContent
                  activeSection={activeSection}
                  onNavigate={close}
                />
              </Animated.View>
              <Pressable
                role="button"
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
  panel: { borderRightWidth: 1, borderColor: colors.separator },
}));

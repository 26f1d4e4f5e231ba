import {
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../../hooks/useBackHandler';
import {
  createStyles,
  radius,
  spacing,
  useLayout,
  useTheme,
} from '../../../theme';
import { acceptTap } from '../doubleTap';
import { OverlayBackground } from '../OverlayBackground';
import { Touchable } from '../Touchable';
import { SHEET_PADDING } from './SheetLayout';
import { SheetScrollView } from './SheetScrollView';
import { useExitAnimation } from './useExitAnimation';
import { SheetDragLockContext } from './useSheetDragLock';

/** CloseRequestType.BACK_PRESS, which the library does not export. */
const BACK_PRESS_REQUEST = 1;

const EXIT_DISTANCE = 320;

interface SheetFrameProps {
  /** Turning it off plays the exit animation, after which `onClosed` is called. */
  isOpen: boolean;
  /** Only the top sheet takes input. */
  isTop: boolean;
  /** The user swiped down, tapped the backdrop or pressed Back. */
  onDismissRequest: () => void;
  onClosed: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet, or a centered dialog on a wide window. Both have the same
 * element tree, so the content keeps its state when the device rotates.
 */
export function SheetFrame({
  isOpen,
  isTop,
  onDismissRequest,
  onClosed,
  children,
}: SheetFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => sheetRef.current?.show(), []);

  // ActionSheet's own exit runs on a timer that outlives the component, and
  // dismisses the keyboard of the next sheet. `animated` and `closable` turn both off.
  const hideSheet = useCallback(() => sheetRef.current?.hide(), []);
  const { fadeStyle, slideStyle } = useExitAnimation(
    isOpen,
    isWide ? spacing.lg : EXIT_DISTANCE,
    hideSheet,
  );

  const [dragLockCount, setDragLockCount] = useState(0);
  const lockDrag = useCallback(() => {
    setDragLockCount((count) => count + 1);
    return () => setDragLockCount((count) => count - 1);
  }, []);
  const isDraggable = !isWide && dragLockCount === 0;

  useBackHandler(isTop, onDismissRequest);

  // ActionSheet keeps the first `onRequestClose` that it receives.
  const dismissRef = useRef(onDismissRequest);
  useLayoutEffect(() => {
    dismissRef.current = onDismissRequest;
  });
  const handleCloseRequest = useCallback((requestType: number) => {
    // ActionSheet lets a refused Back press through to the navigator, so useBackHandler takes it.
    if (requestType !== BACK_PRESS_REQUEST) dismissRef.current();
    return false;
  }, []);

  return (
    <Animated.View
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing, fadeStyle]}
    >
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        animated={isOpen}
        closable={isOpen}
        gestureEnabled={isDraggable}
        overdrawEnabled={false}
        disableElevation
        useBottomSafeAreaPadding={false}
        overlayColor={colors.backdrop}
        defaultOverlayOpacity={1}
        backdropProps={{
          role: 'button',
          'aria-label': t('dismiss'),
          onPress: (event) => acceptTap(event) && onDismissRequest(),
        }}
        CustomHeaderComponent={<></>}
        containerStyle={isWide ? styles.dialogContainer : styles.sheetContainer}
        onRequestClose={handleCloseRequest}
        onClose={onClosed}
      >
        {isWide && (
          <Touchable
            feedback="none"
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onDismissRequest}
          />
        )}
        <Animated.View
          role="dialog"
          onAccessibilityEscape={onDismissRequest}
          style={[
            styles.panel,
            isWide ? styles.dialog : styles.sheet,
            isWide && isOpen && !isTop && styles.coveredDialog,
            slideStyle,
          ]}
        >
          <OverlayBackground />
          {isDraggable && <View style={styles.handle} />}
          <SheetScrollView
            paddingTop={isDraggable ? spacing.xs : SHEET_PADDING}
            paddingBottom={isWide ? SHEET_PADDING : insets.bottom + spacing.lg}
          >
            <SheetDragLockContext value={lockDrag}>
              {children}
            </SheetDragLockContext>
          </SheetScrollView>
        </Animated.View>
      </ActionSheet>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  sheetContainer: { maxWidth: 560, backgroundColor: 'transparent' },
  dialogContainer: {
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'transparent',
  },
  panel: { flexShrink: 1, overflow: 'hidden', borderColor: colors.separator },
  sheet: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: {
    width: 480,
    marginVertical: spacing.xl,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  // Dialogs have one width, so a lower one would show above and below the top one.
  coveredDialog: { opacity: 0 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.switchTrack,
  },
}));

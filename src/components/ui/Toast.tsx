import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { describeError } from '../../lib/describeError';
import {
  ANIMATION_DURATION_MS,
  createStyles,
  radius,
  SECTION_BAR_HEIGHT,
  spacing,
  useLayout,
} from '../../theme';
import { announceMessage } from './announcement';
import { Button } from './Button';
import { FixedArea } from './FixedArea';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { type Action, type Tone, TONES } from './Notice';
import { RichText } from './RichText';
import { Text } from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears a bottom bar or a floating button. */
const BOTTOM_OFFSET = 88;
const MAX_LINE_COUNT = 6;

export interface ToastOptions {
  message: string;
  /** Verbatim text from the server or the platform. */
  detail?: string;
  tone?: Tone;
  action?: Action;
  /** A second action, shown as its icon. */
  iconAction?: Action & { icon: IconComponent };
}

let latestOptions: ToastOptions | undefined;

/** Replaces the toast on screen, if there is one. The returned function hides only this toast. */
export function showToast(options: ToastOptions): () => void {
  latestOptions = options;
  const needsAttention =
    options.action !== undefined || options.tone === 'danger';
  Toast.show({
    type: 'app',
    props: options,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  announceMessage(options.message);
  return () => {
    if (latestOptions === options) hideToast();
  };
}

/** Accepts an ErrorInfo or anything thrown. */
export function showErrorToast(error: unknown): void {
  showToast({ tone: 'danger', ...describeError(error) });
}

export function hideToast(): void {
  Toast.hide();
}

/** Hides the toast on screen unless it reports a failure. */
export function hideNonErrorToast(): void {
  if (latestOptions?.tone !== 'danger') hideToast();
}

function ToastCard({
  message,
  detail,
  tone = 'success',
  action,
  iconAction,
}: ToastOptions) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const runAction = ({ onPress }: Action) => {
    hideToast();
    return onPress();
  };
  return (
    <View style={[styles.card, !isCompact && styles.row]}>
      <View style={[styles.row, !isCompact && styles.fill]}>
        <Icon icon={TONES[tone].icon} color={TONES[tone].color} />
        <View style={[styles.texts, styles.fill]}>
          <RichText numberOfLines={MAX_LINE_COUNT}>{message}</RichText>
          {!!detail && (
            <Text
              variant="dataSmall"
              color="secondaryText"
              numberOfLines={MAX_LINE_COUNT}
            >
              {detail}
            </Text>
          )}
        </View>
      </View>
      {(action ?? iconAction) && (
        <View style={[styles.row, isCompact && styles.actionsBelow]}>
          {action && (
            <Button
              variant="link"
              label={action.label}
              onPress={() => runAction(action)}
            />
          )}
          {iconAction && (
            <IconButton
              icon={iconAction.icon}
              label={iconAction.label}
              size={20}
              color="secondaryText"
              style={styles.iconAction}
              onPress={() => runAction(iconAction)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const toastConfig = {
  // The library keeps a hidden toast mounted, where its action would stay reachable.
  app: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && (
      <FixedArea>
        <ToastCard {...props} />
      </FixedArea>
    ),
  // The library renders this type until the first toast is shown.
  success: () => null,
};

export function ToastHost({ hasSectionBar }: { hasSectionBar?: boolean }) {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const barHeight = hasSectionBar ? SECTION_BAR_HEIGHT : 0;
  // The library avoids the keyboard only on iOS.
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom + barHeight }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Toast
        config={toastConfig}
        animationConfig={{ type: 'timing', duration }}
        position="bottom"
        bottomOffset={insets.bottom + barHeight + BOTTOM_OFFSET}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    width: '92%',
    maxWidth: 480,
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.card,
    backgroundColor: colors.opaqueSurface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  actionsBelow: { alignSelf: 'flex-end', marginTop: -spacing.md },
  iconAction: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  texts: { gap: 2, paddingVertical: spacing.md },
}));

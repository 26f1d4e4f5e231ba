import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsExplainedByBanner } from '../../contexts/BannerErrorContext';
import { describeError } from '../../lib/describeError';
import {
  type ColorName,
  radius,
  spacing,
  useLayout,
  useTheme,
  withAlpha,
} from '../../theme';
import { useAnnouncement } from './announcement';
import { Button } from './Button';
import { CARD_PADDING } from './Card';
import { FirstLineIcon } from './FirstLineIcon';
import { Icon, type IconComponent } from './Icon';
import { RichText } from './RichText';
import { Text } from './Text';
import type { PressHandler } from './Touchable';

export const TONES = {
  info: { icon: Info, color: 'secondaryText', tint: 'secondaryText' },
  warning: { icon: TriangleAlert, color: 'accentText', tint: 'accentStroke' },
  danger: { icon: CircleAlert, color: 'dangerText', tint: 'dangerText' },
  success: { icon: CircleCheck, color: 'successText', tint: 'successFill' },
} satisfies Record<
  string,
  { icon: IconComponent; color: ColorName; tint: ColorName }
>;

/** A longer label beside the text would squeeze it on a phone or in a tablet's pane. */
const MAX_INLINE_LABEL_LENGTH = 10;
/** From this width, any actions fit beside the text. */
const WIDE_MIN_WIDTH = 560;

export type Tone = keyof typeof TONES;

export interface Action {
  label: string;
  onPress: PressHandler;
}

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message?: string;
  /** Verbatim text from the server or the platform. */
  detail?: string;
  icon?: IconComponent;
  /** Follows the title of a notice that is itself a control. */
  trailingIcon?: IconComponent;
  action?: Action;
  /** Shown before `action`. */
  secondaryAction?: Action;
  /** Shown below the texts, and not announced. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone = 'info',
  title,
  message,
  detail,
  icon = TONES[tone].icon,
  trailingIcon,
  action,
  secondaryAction,
  children,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { isCompact, fontScale } = useLayout();
  const hasLongLabel = (action?.label.length ?? 0) > MAX_INLINE_LABEL_LENGTH;
  const [isWide, setIsWide] = useState(false);
  const isStacked = isCompact || (!isWide && (hasLongLabel || !!detail));
  const { color, tint } = TONES[tone];
  useAnnouncement(
    tone === 'info' ? undefined : [title, message].filter(Boolean).join('. '),
  );
  // A gray tint turns muddy on the background's glow.
  const toneStyle =
    tone === 'info'
      ? { backgroundColor: colors.surface, borderColor: colors.separator }
      : {
          backgroundColor: withAlpha(colors[tint], 0.08),
          borderColor: withAlpha(colors[tint], 0.28),
        };
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setIsWide(nativeEvent.layout.width / fontScale >= WIDE_MIN_WIDTH)
      }
      style={[styles.notice, !isStacked && styles.row, toneStyle, style]}
    >
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        style={[styles.body, !isStacked && styles.fill]}
      >
        <FirstLineIcon variant="label" icon={icon} color={color} />
        <View style={[styles.texts, styles.fill]}>
          {!!title && (
            <View style={styles.row}>
              <Text variant="label" weight="semibold" style={styles.fill}>
                {title}
              </Text>
              {trailingIcon && (
                <Icon icon={trailingIcon} color="secondaryText" />
              )}
            </View>
          )}
          {!!message && (
            <RichText
              variant="label"
              weight="regular"
              color={title ? 'secondaryText' : 'text'}
            >
              {message}
            </RichText>
          )}
          {!!detail && (
            <Text selectable variant="dataSmall" color="secondaryText">
              {detail}
            </Text>
          )}
          {children}
        </View>
      </View>
      {action && (
        <View style={[styles.actions, isStacked && styles.below]}>
          {secondaryAction && <Button variant="link" {...secondaryAction} />}
          <Button variant="link" {...action} />
        </View>
      )}
    </View>
  );
}

interface ErrorNoticeProps extends Pick<NoticeProps, 'title' | 'style'> {
  /** An ErrorInfo or anything thrown. */
  error: unknown;
  onRetry?: PressHandler;
}

export function ErrorNotice({ error, onRetry, ...props }: ErrorNoticeProps) {
  const { t } = useTranslation();
  const { message, detail } = describeError(error);
  const isExplained = useIsExplainedByBanner(error);
  return (
    <Notice
      tone="danger"
      action={onRetry && { label: t('retry'), onPress: onRetry }}
      message={isExplained && props.title ? undefined : message}
      detail={detail}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: CARD_PADDING,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  body: { flexDirection: 'row', gap: 10, paddingVertical: spacing.md },
  fill: { flex: 1 },
  texts: { gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
  below: { alignSelf: 'flex-end', marginTop: -spacing.md },
});

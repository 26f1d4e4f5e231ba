import { createContext, type ReactNode, useContext } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  type ColorName,
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
  useLayout,
} from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';
import { useLongestWordWidth } from './useLongestWordWidth';

const CONTENT_COLOR_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onDanger',
  dangerSecondary: 'dangerText',
  link: 'accentText',
} satisfies Record<string, ColorName>;

const IsInRowContext = createContext(false);

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof CONTENT_COLOR_BY_VARIANT;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const isInRow = useContext(IsInRowContext);
  const { isLargeText } = useLayout();
  const color = CONTENT_COLOR_BY_VARIANT[variant];
  const isSmall = size === 'small' || variant === 'link';
  const iconSize = isSmall ? 16 : 18;
  const textVariant = isSmall ? 'label' : 'heading';
  const wordWidth = useLongestWordWidth(label, textVariant);
  const iconWidth = (icon ?? trailingIcon) ? iconSize + spacing.sm : 0;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      feedback="opacity"
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        styles[variant],
        isInRow && styles.cell,
        isInRow && !icon && isSmall && styles.narrowCell,
        isInRow && {
          minWidth: Math.max(
            wordWidth + iconWidth + 2 * spacing.sm,
            TOUCH_TARGET,
          ),
        },
        isInRow && isLargeText && styles.largeTextCell,
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} size={iconSize} color={color} />
      )}
      <Text
        variant={textVariant}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** Buttons of equal width, which wrap in a narrow window. Under large text, they wrap before a label does. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <IsInRowContext value>
      <View style={styles.row}>{children}</View>
    </IsInRowContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: 48,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  small: { minHeight: TOUCH_TARGET, gap: 6 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.controlSurface },
  danger: { backgroundColor: colors.dangerFill },
  dangerSecondary: { backgroundColor: colors.controlSurface },
  link: { paddingHorizontal: spacing.xs },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: 96, paddingHorizontal: spacing.sm },
  narrowCell: { flexBasis: 76 },
  largeTextCell: { flexBasis: 'auto', minWidth: '40%', maxWidth: '100%' },
}));

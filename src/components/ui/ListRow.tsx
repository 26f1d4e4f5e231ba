import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, createStyles, spacing, useLayout } from '../../theme';
import { CARD_PADDING } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Texts at the end of the row. Under large text they move below the titles. */
  figures?: ReactNode;
  /** Secondary text at the end of the row, or like `figures` below the titles. */
  value?: string;
  hasChevron?: boolean;
  isSelected?: boolean;
  /** The color of the title and the icon. */
  color?: ColorName;
}

/** It is a button only if it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  figures,
  value,
  hasChevron = false,
  isSelected,
  color,
  style,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const rowStyle = [styles.row, isSelected && styles.selected, style];
  const content = (
    <>
      {icon && <Icon icon={icon} color={color ?? 'secondaryText'} />}
      {leading}
      <View style={styles.titles}>
        {typeof title === 'string' ? (
          <Text variant="heading" color={color}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {isLargeText && value !== undefined && (
          <Text color="secondaryText">{value}</Text>
        )}
        {isLargeText && !!figures && (
          <View style={styles.figuresBelow}>{figures}</View>
        )}
      </View>
      {!isLargeText && !!figures && (
        <View style={styles.figures}>{figures}</View>
      )}
      {!isLargeText && value !== undefined && (
        <Text color="secondaryText" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} size={16} color="secondaryText" />
      )}
    </>
  );

  if (!touchableProps.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable aria-selected={isSelected} {...touchableProps} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.selectedSurface },
  titles: { flex: 1, gap: 1 },
  figures: { alignItems: 'flex-end', gap: 2 },
  figuresBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  value: { maxWidth: '55%' },
}));

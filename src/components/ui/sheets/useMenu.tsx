import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../../theme';
import { Icon, type IconComponent } from '../Icon';
import { ListRow } from '../ListRow';
import { RichText } from '../RichText';
import { Text } from '../Text';
import { SHEET_PADDING } from './SheetLayout';
import { useSheet } from './useSheet';

export interface MenuOption<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
  /** Shown before the label, instead of `icon`. */
  leading?: ReactNode;
  /** Shown below the label. */
  description?: string;
  /** Shown at the end of the row. */
  detail?: string;
  isData?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface MenuOptions<Value> {
  title?: string;
  options: readonly MenuOption<Value>[];
  selectedValue?: Value;
}

interface MenuSheetProps<Value> extends MenuOptions<Value> {
  onSelect: (value: Value) => void;
  /** Shown between the title and the options. */
  notice?: ReactNode;
}

export function MenuSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  notice,
}: MenuSheetProps<Value>) {
  return (
    <View style={styles.menu}>
      {!!title && (
        <RichText
          role="heading"
          variant="title"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </RichText>
      )}
      {notice && <View style={styles.notice}>{notice}</View>}
      {options.map((option, index) => {
        const isSelected =
          selectedValue !== undefined && option.value === selectedValue;
        const color = option.isDestructive ? 'dangerText' : undefined;
        return (
          <ListRow
            key={index}
            aria-label={option.label}
            accessibilityHint={option.detail ?? option.description}
            icon={option.icon}
            leading={option.leading}
            color={color}
            title={
              <Text
                variant={option.isData ? 'data' : 'body'}
                weight={option.isData ? 'regular' : 'medium'}
                color={color}
                numberOfLines={2}
              >
                {option.label}
              </Text>
            }
            subtitle={option.description}
            value={option.detail}
            trailing={isSelected && <Icon icon={Check} color="accentText" />}
            isSelected={isSelected}
            isDisabled={option.isDisabled}
            onPress={() => onSelect(option.value)}
            style={styles.row}
          />
        );
      })}
    </View>
  );
}

/** The returned function resolves with the chosen value, or with undefined if the menu is dismissed. */
export function useMenu() {
  const showSheet = useSheet();
  return useCallback(
    <const Value,>(options: MenuOptions<Value>) =>
      showSheet<Value>((close) => <MenuSheet {...options} onSelect={close} />),
    [showSheet],
  );
}

const ROW_PADDING = SHEET_PADDING - spacing.sm;

const styles = StyleSheet.create({
  menu: { paddingHorizontal: spacing.sm },
  title: { paddingHorizontal: ROW_PADDING, marginBottom: spacing.sm },
  notice: { marginHorizontal: ROW_PADDING, marginBottom: spacing.sm },
  row: {
    minHeight: 48,
    paddingHorizontal: ROW_PADDING,
    borderRadius: radius.control,
  },
});

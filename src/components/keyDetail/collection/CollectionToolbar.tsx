import ArrowDownNarrowWide from 'lucide-react-native/icons/arrow-down-narrow-wide';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCanWrite } from '../../../hooks/useCanWrite';
import type { CollectionType } from '../../../lib/values/Collection';
import { spacing, useLayout } from '../../../theme';
import { Button, IconButton, SearchField } from '../../ui';

interface CollectionToolbarProps {
  type: CollectionType;
  filterText: string;
  onFilterTextChange: (text: string) => void;
  isReversed: boolean;
  /** Undefined if the type has one order only. */
  onToggleOrder?: () => void;
  onAdd: () => Promise<void>;
}

export function CollectionToolbar({
  type,
  filterText,
  onFilterTextChange,
  isReversed,
  onToggleOrder,
  onAdd,
}: CollectionToolbarProps) {
  const { t } = useTranslation(['collections', 'common']);
  const canWrite = useCanWrite();
  const { isCompact } = useLayout();
  const addProps = {
    label: t('common:add'),
    icon: Plus,
    isDisabled: !canWrite,
    onPress: onAdd,
  };
  return (
    <View style={styles.toolbar}>
      <SearchField
        label={t(`${type}.filter`)}
        placeholder={isCompact ? t('filter') : t(`${type}.filter`)}
        value={filterText}
        onChangeText={onFilterTextChange}
        containerStyle={styles.filter}
      />
      {onToggleOrder && (
        <IconButton
          icon={isReversed ? ArrowDownWideNarrow : ArrowDownNarrowWide}
          label={t(isReversed ? 'order.lowestFirst' : 'order.highestFirst')}
          variant="secondary"
          onPress={onToggleOrder}
          style={styles.iconButton}
        />
      )}
      {isCompact ? (
        <IconButton {...addProps} variant="primary" style={styles.iconButton} />
      ) : (
        <Button {...addProps} size="small" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  filter: { flex: 1 },
  // As high as the filter, which grows with the text size.
  iconButton: { height: 'auto' },
});

import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, ListRow, Span, Text, Touchable } from '../../../components/ui';
import { formatName } from '../../../lib/bytes/nameText';
import { formatDuration } from '../../../lib/format';
import type { PendingEntry } from '../../../lib/streams/groupSnapshot';

interface PendingRowProps {
  entry: PendingEntry;
  isSelected: boolean;
  canSelect: boolean;
  onToggle: () => void;
  onOpen: () => unknown;
}

export function PendingRow({
  entry,
  isSelected,
  canSelect,
  onToggle,
  onOpen,
}: PendingRowProps) {
  const { t } = useTranslation('streams');
  const deliveries = t('pending.deliveries', { count: entry.deliveryCount });
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('pending.select', { id: entry.id })}
        isRepeatable
        isSelection
        isDisabled={!canSelect}
        style={styles.checkbox}
        onPress={onToggle}
      >
        <Icon
          icon={isSelected ? SquareCheck : Square}
          size={20}
          color={isSelected ? 'accentText' : 'secondaryText'}
        />
      </Touchable>
      <ListRow
        title={
          <Text variant="data" color="stream">
            {entry.id}
          </Text>
        }
        subtitle={
          <Text variant="caption" color="secondaryText">
            {`${formatName(entry.consumer, 40)} · ${deliveries}`}
            {entry.isDeleted && (
              <Span color="dangerText">{`\n${t('pending.deleted')}`}</Span>
            )}
          </Text>
        }
        figures={
          <Text variant="label" weight="semibold">
            {formatDuration(entry.idleMs / 1000)}
          </Text>
        }
        style={styles.content}
        onPress={onOpen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { minWidth: 48, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, paddingLeft: 0 },
});

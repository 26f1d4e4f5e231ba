import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { SessionHeader } from '../../../components/SessionHeader';
import { Button, IconButton } from '../../../components/ui';
import type { ByteString } from '../../../lib/bytes/byteString';
import { spacing } from '../../../theme';

/** Select all is offered for a list up to this long. Bulk serves longer ones. */
const MAX_SELECT_ALL_COUNT = 5_000;

interface SelectionHeaderProps {
  listedNames: readonly ByteString[];
  selectedCount: number;
  onSelect: (names: readonly ByteString[]) => void;
  onCancel: () => void;
}

export function SelectionHeader({
  listedNames,
  selectedCount,
  onSelect,
  onCancel,
}: SelectionHeaderProps) {
  const { t } = useTranslation('browser');
  const isAllSelected =
    selectedCount > 0 && selectedCount === listedNames.length;
  return (
    <SessionHeader
      title={t('selection.title', { count: selectedCount })}
      leading={
        <IconButton icon={X} label={t('selection.cancel')} onPress={onCancel} />
      }
      actions={
        listedNames.length <= MAX_SELECT_ALL_COUNT && (
          <Button
            variant="link"
            label={t(
              isAllSelected ? 'selection.deselectAll' : 'selection.selectAll',
            )}
            onPress={() => onSelect(isAllSelected ? [] : listedNames)}
            style={{ marginRight: spacing.sm }}
          />
        )
      }
    />
  );
}

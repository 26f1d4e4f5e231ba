import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopy } from '../useCopy';
import { useDeleteKeys } from '../write/useDeleteKeys';
import { useCanWrite } from '../../hooks/useCanWrite';
import type { ByteString } from '../../lib/bytes/byteString';
import { toDisplayText } from '../../lib/bytes/escapedText';
import type { KeyMetadata } from '../../lib/keys/keySnapshot';
import { spacing, useLayout } from '../../theme';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  KeyName,
  TypeBadge,
  useSheet,
} from '../ui';
import { useKeyTtlEdit } from './hooks/useKeyTtlEdit';
import type { KeyStat } from './KeyBody';
import { KeyNameSheet } from './KeyNameSheet';
import { KeyStats } from './KeyStats';

/** The longest name that fits between the badge and the copy button on a phone. */
const MAX_INLINE_NAME_LENGTH = 22;

interface KeyCardProps {
  keyName: ByteString;
  type?: string;
  /** Undefined while the key loads, and if it is gone. */
  metadata?: KeyMetadata;
  stat?: KeyStat;
  onDeleted: () => void;
}

/** The name, figures and actions that every key type has. */
export function KeyCard({
  keyName,
  type,
  metadata,
  stat,
  onDeleted,
}: KeyCardProps) {
  const { t } = useTranslation(['keyDetail', 'common']);
  const { isCompact } = useLayout();
  const copy = useCopy();
  const showSheet = useSheet();
  const editTtl = useKeyTtlEdit(keyName, metadata?.expiresAt);
  const deleteKeys = useDeleteKeys();
  const isDisabled = !useCanWrite() || metadata === undefined;

  const deletion = useAsyncAction(async () => {
    if (await deleteKeys([keyName])) onDeleted();
  });
  const showRenameSheet = () =>
    showSheet<void>((close) => (
      <KeyNameSheet kind="rename" keyName={keyName} onClose={() => close()} />
    ));

  const isNameInline = !isCompact && keyName.length <= MAX_INLINE_NAME_LENGTH;
  const name = <KeyName name={keyName} numberOfLines={4} isProminent />;

  return (
    <Card>
      <View style={styles.nameRow}>
        {type !== undefined && <TypeBadge type={type} />}
        <View style={styles.name}>{isNameInline && name}</View>
        <IconButton
          icon={Copy}
          label={t('actions.copyName')}
          size={18}
          color="secondaryText"
          onPress={() => copy(toDisplayText(keyName))}
        />
      </View>
      {!isNameInline && name}
      <KeyStats metadata={metadata} stat={stat} />
      <ButtonRow>
        <Button
          label={t('actions.rename')}
          icon={isCompact ? undefined : Pencil}
          variant="secondary"
          size="small"
          isDisabled={isDisabled}
          onPress={showRenameSheet}
        />
        <Button
          label={t('actions.ttl')}
          icon={isCompact ? undefined : Timer}
          variant="secondary"
          size="small"
          isDisabled={isDisabled}
          onPress={editTtl}
        />
        <Button
          label={t('common:delete')}
          icon={isCompact ? undefined : Trash}
          variant="dangerSecondary"
          size="small"
          isDisabled={isDisabled}
          isLoading={deletion.isPending}
          onPress={deletion.run}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // The copy button's touch target reaches into the card's padding.
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  name: { flex: 1, marginVertical: spacing.sm },
});

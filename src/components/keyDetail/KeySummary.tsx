import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftScopeContext } from '../../contexts/DraftContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCanWrite } from '../../hooks/useCanWrite';
import { useDraftRegistry } from '../../hooks/useUnsavedChanges';
import type { ByteString } from '../../lib/bytes/byteString';
import type { KeyMetadata } from '../../lib/keys/keySnapshot';
import { spacing, useLayout } from '../../theme';
import { Chip, useSheet } from '../ui';
import { useDeleteKeys } from '../write/useDeleteKeys';
import { useKeyTtlEdit } from './hooks/useKeyTtlEdit';
import { KeyFacts } from './KeyFacts';
import { KeyNameSheet } from './KeyNameSheet';

interface KeySummaryProps {
  keyName: ByteString;
  type?: string;
  /** Undefined while the key loads, and if it is gone. */
  metadata?: KeyMetadata;
  lengthText?: string;
  onDeleted: () => void;
}

/** The figures and actions that every key type has. */
export function KeySummary({
  keyName,
  type,
  metadata,
  lengthText,
  onDeleted,
}: KeySummaryProps) {
  const { t } = useTranslation(['keyDetail', 'common', 'shell']);
  const { isCompact } = useLayout();
  const navigation = useNavigation();
  const showSheet = useSheet();
  const drafts = useDraftRegistry();
  const draftScope = useContext(DraftScopeContext);
  const editTtl = useKeyTtlEdit(keyName, metadata?.expiresAt);
  const deleteKeys = useDeleteKeys();
  const isDisabled = !useCanWrite() || metadata === undefined;

  const deletion = useAsyncAction(async () => {
    const hasDraft = drafts.hasDrafts(draftScope);
    if (!(await deleteKeys([keyName], { hasDraft }))) return;
    // The confirmation has named the draft, so leaving does not ask again.
    drafts.clear(draftScope);
    onDeleted();
  });
  const showRenameSheet = () =>
    showSheet<void>((close) => (
      <KeyNameSheet kind="rename" keyName={keyName} onClose={() => close()} />
    ));

  return (
    <View style={styles.summary}>
      <KeyFacts type={type} metadata={metadata} lengthText={lengthText} />
      <View style={styles.actions}>
        <Chip
          label={t('actions.rename')}
          icon={isCompact ? undefined : Pencil}
          isDisabled={isDisabled}
          onPress={showRenameSheet}
        />
        <Chip
          label={t('actions.ttl')}
          icon={isCompact ? undefined : Timer}
          isDisabled={isDisabled}
          onPress={editTtl}
        />
        <Chip
          label={t('common:delete')}
          icon={isCompact ? undefined : Trash}
          color="dangerText"
          isDisabled={isDisabled || deletion.isPending}
          onPress={deletion.run}
        />
        <Chip
          label={t('shell:routes.Watch')}
          icon={isCompact ? undefined : Eye}
          onPress={() =>
            navigation.navigate('Watch', { keyName, keyType: type })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its pill.
  summary: { gap: 2, marginBottom: -spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

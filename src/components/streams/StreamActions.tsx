import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCanWrite } from '../../hooks/useCanWrite';
import type { ByteString } from '../../lib/bytes/byteString';
import type { EntryId } from '../../lib/streams/entryId';
import type { PageCursor } from '../../lib/values/Collection';
import { selectIsConnected } from '../../store/selectors';
import { spacing } from '../../theme';
import { Chip, ChipRow, useSheet } from '../ui';
import { JumpSheet } from './JumpSheet';
import { NewGroupSheet } from './NewGroupSheet';
import { TrimSheet } from './TrimSheet';

interface StreamActionsProps {
  keyName: ByteString;
  onJump: (cursor: PageCursor) => Promise<void>;
}

export function StreamActions({ keyName, onJump }: StreamActionsProps) {
  const { t } = useTranslation('streams');
  const navigation = useNavigation();
  const showSheet = useSheet();
  const canWrite = useCanWrite();
  const isConnected = useAppSelector(selectIsConnected);

  const jumpToPosition = async () => {
    const position = await showSheet<EntryId>((close) => (
      <JumpSheet onClose={close} />
    ));
    if (position !== undefined) await onJump({ position });
  };
  const showWriteSheet = (Sheet: typeof TrimSheet) =>
    showSheet((close) => <Sheet keyName={keyName} onClose={() => close()} />);

  return (
    <View style={styles.actions}>
      <ChipRow>
        <Chip
          label={t('actions.follow')}
          onPress={() => navigation.navigate('StreamFollow', { keyName })}
        />
        <Chip
          label={t('actions.jump')}
          isDisabled={!isConnected}
          onPress={jumpToPosition}
        />
        <Chip
          label={t('actions.trim')}
          isDisabled={!canWrite}
          onPress={() => showWriteSheet(TrimSheet)}
        />
        <Chip
          label={t('actions.newGroup')}
          isDisabled={!canWrite}
          onPress={() => showWriteSheet(NewGroupSheet)}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row scrolls through the gutter, and a chip's target is taller than its pill.
  actions: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
});

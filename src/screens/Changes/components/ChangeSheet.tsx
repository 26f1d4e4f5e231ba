import Undo from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  Notice,
  SheetLayout,
  Text,
} from '../../../components/ui';
import { ValueChange } from '../../../components/value/ValueChange';
import { ChangeTarget } from '../../../components/write/ChangeTarget';
import { useRevert } from '../../../components/write/useChangeToast';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { formatName } from '../../../lib/bytes/nameText';
import { canRevert } from '../../../lib/changes/Change';
import { MAX_COPY_BYTE_COUNT } from '../../../lib/changes/ChangeLog';
import { describeCounts } from '../../../lib/changes/describeChange';
import { formatDateTime, formatSize } from '../../../lib/format';
import { spacing } from '../../../theme';
import { useChanges } from '../useChanges';
import { StatusBadge } from './StatusBadge';

const MAX_SHOWN_COMMAND_COUNT = 50;
const MAX_SHOWN_LINE_LENGTH = 500;

function DataLines({ lines, hasMore }: { lines: string[]; hasMore: boolean }) {
  if (lines.length === 0) return null;
  return (
    <Card>
      <Text selectable variant="data">
        {[...lines, ...(hasMore ? ['…'] : [])].join('\n')}
      </Text>
    </Card>
  );
}

interface ChangeSheetProps {
  changeId: string;
  onClose: () => void;
}

export function ChangeSheet({ changeId, onClose }: ChangeSheetProps) {
  const { t } = useTranslation(['changes', 'common']);
  const change = useChanges().find(({ id }) => id === changeId);
  const revertChange = useRevert();
  const revert = useAsyncAction(async () => {
    await revertChange(changeId);
    onClose();
  });
  const element = change?.element;
  const path = useMemo(
    () => (element === undefined ? undefined : [element]),
    [element],
  );
  if (change === undefined) return null;

  const { subject, keys, before, after, commands = [] } = change;
  const counts = describeCounts(change);
  return (
    <SheetLayout
      title={change.title}
      message={subject}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:close')}
            onPress={() => onClose()}
          />
          {(canRevert(change) || revert.isPending) && (
            <Button
              icon={Undo}
              label={t('revert.action')}
              isLoading={revert.isPending}
              onPress={revert.run}
            />
          )}
        </>
      }
    >
      <ChangeTarget change={change} />
      <View style={styles.outcome}>
        <StatusBadge change={change} />
        <Text variant="caption" color="secondaryText">
          {[counts, formatDateTime(change.startedAt)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {change.error && <ErrorNotice error={change.error} />}
      <DataLines
        lines={keys.map((key) => formatName(key, MAX_SHOWN_LINE_LENGTH))}
        hasMore={change.hasMoreKeys}
      />
      <DataLines
        lines={commands
          .slice(0, MAX_SHOWN_COMMAND_COUNT)
          .map((line) =>
            line.length > MAX_SHOWN_LINE_LENGTH
              ? `${line.slice(0, MAX_SHOWN_LINE_LENGTH)}…`
              : line,
          )}
        hasMore={commands.length > MAX_SHOWN_COMMAND_COUNT}
      />
      {(before ?? after) !== undefined && (
        <ValueChange before={before} after={after} path={path} />
      )}
      {change.isCopyDropped && (
        <Notice
          message={t('copyDropped', { size: formatSize(MAX_COPY_BYTE_COUNT) })}
        />
      )}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});

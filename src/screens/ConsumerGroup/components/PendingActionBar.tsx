import { useTranslation } from 'react-i18next';
import { QueueOperationBar } from '../../../components/queues/QueueOperationBar';
import { useQueueOperation } from '../../../components/queues/useQueueOperation';
import {
  BottomBar,
  Button,
  ButtonRow,
  markCode,
  RichText,
  useSheet,
} from '../../../components/ui';
import type { WriteRequest } from '../../../components/write/useWrite';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import type { GroupAddress } from '../../../lib/streams/groupState';
import {
  changePendingEntries,
  countSelection,
  isRange,
  type PendingAction,
} from '../../../lib/streams/pendingWrites';
import type { GroupView } from '../hooks/useGroupView';
import { ClaimSheet } from './ClaimSheet';

interface PendingActionBarProps {
  address: GroupAddress;
  view: GroupView;
}

/** The actions on the selected entries, or the progress of a running one. */
export function PendingActionBar({ address, view }: PendingActionBarProps) {
  const { t } = useTranslation('streams');
  const showSheet = useSheet();
  const { startOperation, isRunning, canStart } = useQueueOperation();
  const { selection } = view;
  const count = countSelection(selection);
  if (isRunning) return <QueueOperationBar />;
  if (count === 0) return null;

  const describeSelection = () => {
    const group = markCode(formatName(address.group));
    if (!isRange(selection)) return t('scope.selected', { group, count });
    const { firstId, lastId, consumer } = selection;
    return t(consumer === undefined ? 'scope.range' : 'scope.consumerRange', {
      group,
      consumer: consumer === undefined ? '' : markCode(formatName(consumer)),
      firstId: markCode(firstId),
      lastId: markCode(lastId),
    });
  };

  const scope = (
    <RichText variant="caption" color="secondaryText">
      {describeSelection()}
    </RichText>
  );

  const getTexts = (kind: PendingAction['kind']) => ({
    title: t(`${kind}.title`, { count }),
    message: t(`${kind}.message`),
  });

  const applyAction = async (
    action: PendingAction,
    request: Partial<WriteRequest>,
  ) => {
    const { kind } = action;
    const isSent = await startOperation(
      {
        ...getTexts(kind),
        ...request,
        kind,
        totalCount: count,
        confirmLabel: t(`${kind}.confirm`),
      },
      (writer, options) =>
        changePendingEntries(writer, address, selection, action, options),
    );
    if (isSent) view.showFirstPage();
  };

  const claimEntries = async () => {
    const consumer = await showSheet<ByteString>((close) => (
      <ClaimSheet
        {...getTexts('claim')}
        scope={scope}
        consumers={view.snapshot?.consumers ?? []}
        onClose={close}
      />
    ));
    if (consumer === undefined) return;
    await applyAction({ kind: 'claim', consumer }, { isConfirmed: true });
  };

  const acknowledgeEntries = () =>
    applyAction(
      { kind: 'acknowledge' },
      { content: scope, alwaysConfirm: true, isDestructive: true },
    );

  return (
    <BottomBar>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('acknowledge.label', { count })}
          isDisabled={!canStart}
          onPress={acknowledgeEntries}
        />
        <Button
          label={t('claim.label', { count })}
          isDisabled={!canStart}
          onPress={claimEntries}
        />
      </ButtonRow>
    </BottomBar>
  );
}

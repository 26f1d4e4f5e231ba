import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWorkspace } from '../../hooks/useSession';
import type { TransferKind } from '../../store/transferSlice';
import { discardTransfer } from '../../store/transferThunks';
import { stopWrite } from '../../store/transferWriteThunks';
import { BottomBar, Button } from '../ui';

export function CancelTransferBar({ kind }: { kind: TransferKind }) {
  const { t } = useTranslation(['bulk', 'common']);
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const transfer = useAppSelector((state) => state.transfer.transfers[kind]);
  const isWrite = transfer?.phase === 'write';
  const isStopping = isWrite && transfer.isStopping;
  return (
    <BottomBar isNarrow>
      <Button
        variant="secondary"
        label={isStopping ? t('job.cancelling') : t('common:cancel')}
        isDisabled={isStopping}
        onPress={() =>
          dispatch(isWrite ? stopWrite(workspace, kind) : discardTransfer(kind))
        }
      />
    </BottomBar>
  );
}

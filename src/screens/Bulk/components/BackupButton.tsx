import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { SaveExportButton } from '../../../components/transfer/SaveExportButton';
import { useTransferQuestions } from '../../../components/transfer/useTransferQuestions';
import { Button, showErrorToast } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { useWorkspace } from '../../../hooks/useSession';
import type { ByteString } from '../../../lib/bytes/byteString';
import { startBackup } from '../../../store/transferThunks';

/** The next step toward a saved backup of `keys`. Renders nothing once there is one. */
export function BackupButton({ keys }: { keys: readonly ByteString[] }) {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const canWrite = useCanWrite();
  const ask = useTransferQuestions();
  const backup = useAppSelector((state) => state.transfer.transfers.backup);
  if (backup?.phase === 'exported') {
    return backup.isSaved ? null : <SaveExportButton kind="backup" />;
  }
  return (
    <Button
      variant="secondary"
      icon={Archive}
      label={t('start.backup')}
      isDisabled={!canWrite}
      onPress={() =>
        dispatch(startBackup(workspace, keys, ask)).catch(showErrorToast)
      }
    />
  );
}

import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useWorkspace } from '../../hooks/useSession';
import type { ExportKind } from '../../store/transferSlice';
import { saveExport } from '../../store/transferThunks';
import { Button, showErrorToast } from '../ui';

export function SaveExportButton({ kind }: { kind: ExportKind }) {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  return (
    <Button
      icon={Download}
      label={t('exported.save')}
      onPress={() =>
        dispatch(saveExport(workspace, kind)).catch(showErrorToast)
      }
    />
  );
}

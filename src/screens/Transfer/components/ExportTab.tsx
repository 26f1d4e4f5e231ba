import FileOutput from 'lucide-react-native/icons/file-output';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CancelTransferBar } from '../../../components/transfer/CancelTransferBar';
import { ExportResult } from '../../../components/transfer/ExportResult';
import { SaveExportButton } from '../../../components/transfer/SaveExportButton';
import { TransferStatus } from '../../../components/transfer/TransferStatus';
import { useTransferQuestions } from '../../../components/transfer/useTransferQuestions';
import {
  BottomBar,
  Button,
  ButtonRow,
  EmptyState,
  Notice,
  ScreenScrollView,
  showErrorToast,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import { isRunning } from '../../../store/transferSlice';
import { startExport } from '../../../store/transferThunks';
import { useCanReadSource } from '../hooks/useCanReadSource';
import { SourceField } from './SourceField';

export function ExportTab() {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const ask = useTransferQuestions();
  const source = useAppSelector((state) => state.transfer.source);
  const transfer = useAppSelector((state) => state.transfer.transfers.export);
  const isBusy = isRunning(transfer);
  const canStart = useCanReadSource() && !isBusy;
  const exported = transfer?.phase === 'exported' ? transfer : undefined;
  const { keyCount = 0, failureCount = 0 } = exported?.report ?? {};
  const hasNoMatch =
    exported?.report.unreachableNodes.length === 0 &&
    keyCount + failureCount === 0;

  const exportKeys = () => {
    if (!canStart) return;
    Keyboard.dismiss();
    void dispatch(startExport(workspace, 'export', source, ask));
  };
  const shareFile = () =>
    workspace.transfers.export.file?.share().catch(showErrorToast);

  return (
    <>
      <ScreenScrollView isNarrow>
        <SourceField isDisabled={isBusy} onSubmit={exportKeys} />
        <TransferStatus kind="export" />
        {hasNoMatch && <Notice message={t('preview.noKeys.copy')} />}
        {exported && !hasNoMatch && (
          <ExportResult kind="export" exported={exported} />
        )}
        {!transfer && (
          <EmptyState
            isInline
            icon={FileOutput}
            title={t('intro.export.title')}
            message={t('intro.export.message')}
          />
        )}
      </ScreenScrollView>
      {isBusy ? (
        <CancelTransferBar kind="export" />
      ) : (
        <BottomBar isNarrow>
          {keyCount > 0 ? (
            <ButtonRow>
              <Button
                variant="secondary"
                icon={Share}
                label={t('exported.share')}
                onPress={shareFile}
              />
              <SaveExportButton kind="export" />
            </ButtonRow>
          ) : (
            <Button
              label={t('start.export')}
              isDisabled={!canStart}
              onPress={exportKeys}
            />
          )}
        </BottomBar>
      )}
    </>
  );
}

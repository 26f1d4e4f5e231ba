import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useTransferQuestions } from '../../../components/transfer/useTransferQuestions';
import { Button } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import { isRunning } from '../../../store/transferSlice';
import { previewCopy } from '../../../store/transferThunks';
import { useCanReadSource } from '../hooks/useCanReadSource';
import { DestinationRow } from './DestinationRow';
import { SourceField } from './SourceField';
import { WriteTab } from './WriteTab';

export function CopyTab() {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const ask = useTransferQuestions();
  const destination = useAppSelector((state) => state.transfer.destination);
  const transfer = useAppSelector((state) => state.transfer.transfers.copy);
  const isBusy = isRunning(transfer);
  const canStart = useCanReadSource() && !isBusy && destination !== undefined;

  const startPreview = () => {
    if (!canStart) return;
    Keyboard.dismiss();
    void dispatch(previewCopy(workspace, destination, ask));
  };

  return (
    <WriteTab
      kind="copy"
      icon={ArrowRightLeft}
      startButton={
        <Button
          label={t(transfer ? 'preview.again' : 'start.copy')}
          isDisabled={!canStart}
          onPress={startPreview}
        />
      }
    >
      <SourceField isDisabled={isBusy} onSubmit={startPreview} />
      <DestinationRow isDisabled={isBusy} />
    </WriteTab>
  );
}

import FileInput from 'lucide-react-native/icons/file-input';
import { useTranslation } from 'react-i18next';
import { useTransferQuestions } from '../../../components/transfer/useTransferQuestions';
import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  showErrorToast,
  Text,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { useWorkspace } from '../../../hooks/useSession';
import {
  selectActiveConnection,
  selectIsConnected,
} from '../../../store/selectors';
import { previewFile } from '../../../store/transferThunks';
import { WriteTab } from './WriteTab';

export function ImportTab() {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const ask = useTransferQuestions();
  const openSection = useOpenSection();
  const isConnected = useAppSelector(selectIsConnected);
  const isReadOnly = useAppSelector(selectActiveConnection)?.isReadOnly;
  const transfer = useAppSelector((state) => state.transfer.transfers.import);

  const pickFile = () =>
    dispatch(
      previewFile(workspace, ask, (commands) =>
        openSection('Bulk', { commands }),
      ),
    ).catch(showErrorToast);

  return (
    <WriteTab
      kind="import"
      icon={FileInput}
      startButton={
        <Button
          label={t(transfer ? 'start.importAnother' : 'start.import')}
          isDisabled={!isConnected}
          onPress={pickFile}
        />
      }
    >
      {isReadOnly && <Notice message={t('readOnly')} />}
      {transfer?.phase === 'previewed' && (
        <RowGroup>
          <ListRow
            hasChevron
            icon={FileInput}
            title={<Text variant="data">{transfer.subject}</Text>}
            accessibilityHint={t('start.importAnother')}
            isDisabled={!isConnected}
            onPress={pickFile}
          />
        </RowGroup>
      )}
    </WriteTab>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatOutcomes } from '../../../components/bulk/describeJob';
import {
  getWriteTitle,
  listWriteOutcomes,
} from '../../../components/transfer/describeTransfer';
import { useTransferQuestions } from '../../../components/transfer/useTransferQuestions';
import {
  Button,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../../components/ui';
import { ChangeTarget } from '../../../components/write/ChangeTarget';
import { TargetFrame } from '../../../components/write/WriteTarget';
import { useAppDispatch, useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { useWorkspace } from '../../../hooks/useSession';
import { isSuccessful } from '../../../lib/bulk/JobReport';
import { countWrites } from '../../../lib/transfer/previewImport';
import type {
  PreviewedTransfer,
  WriteKind,
  WrittenTransfer,
} from '../../../store/transferSlice';
import { writeTransfer } from '../../../store/transferWriteThunks';

interface WriteButtonProps {
  kind: WriteKind;
  previewed: PreviewedTransfer;
}

export function WriteButton({ kind, previewed }: WriteButtonProps) {
  const { t } = useTranslation(['transfer', 'bulk']);
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const canWrite = useCanWrite();
  const { preview, destination, shouldReplace } = previewed;
  const ask = useTransferQuestions(destination);
  const label = t(`write.${kind}`, {
    count: countWrites(preview, shouldReplace),
  });

  const confirmWrite = async (isRequired: boolean) =>
    (!isRequired && !shouldReplace) ||
    confirm({
      title: t('write.confirmTitle', { action: label }),
      message: shouldReplace
        ? t('write.replaces', { count: preview.counts.different })
        : t('write.keeps'),
      content: (
        <TargetFrame>
          <ChangeTarget change={destination} />
        </TargetFrame>
      ),
      confirmLabel: t(`tabs.${kind}`),
      isDestructive: shouldReplace,
    });

  const announceResult = (written: WrittenTransfer) => {
    const { tab, transfers } = store.getState().transfer;
    // The navigation object is usable only while the session lasts.
    if (tab === kind && transfers[kind] && navigation.isFocused()) return;
    showToast({
      tone: isSuccessful(written.report) ? 'success' : 'danger',
      message: t('bulk:job.summary', {
        title: getWriteTitle(kind, written),
        counts: formatOutcomes(listWriteOutcomes(kind, written)),
      }),
    });
  };

  const { run, isPending } = useAsyncAction(() => {
    const title = t(`write.changeTitle.${kind}`);
    const prompts = { title, confirm: confirmWrite, ask };
    return dispatch(writeTransfer(workspace, kind, previewed, prompts)).then(
      (written) => written && announceResult(written),
      showErrorToast,
    );
  });

  return (
    <Button
      label={label}
      isLoading={isPending}
      isDisabled={kind === 'import' && !canWrite}
      onPress={() => run()}
    />
  );
}

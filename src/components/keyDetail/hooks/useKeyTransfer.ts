import { useTranslation } from 'react-i18next';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { describeError } from '../../../lib/describeError';
import type { CheckAndSet } from '../../../lib/keys/checkAndSet';
import { duplicateKey, renameKey } from '../../../lib/keys/transferKey';
import { markCode, showToast } from '../../ui';
import { useKeyEdit } from '../../write/useKeyEdit';
import { useWrite, type WriteRequest } from '../../write/useWrite';

export type TransferKind = 'rename' | 'duplicate';

/** `transferKey` resolves to true once the target has been written. */
export function useKeyTransfer(kind: TransferKind, source: ByteString) {
  const { t } = useTranslation('keyDetail');
  const { submitWrite, isPending, error } = useWrite();
  const removal = useKeyEdit();
  const writeTarget = kind === 'rename' ? renameKey : duplicateKey;

  /** Resolves to false, and tells the user why, if both keys remain. */
  const removeSource = async (edit: CheckAndSet, request: WriteRequest) => {
    const outcome = await removal.runEdit(edit, {
      ...request,
      isConfirmed: true,
    });
    if (outcome.status === 'applied') return true;
    showToast({
      tone: 'danger',
      message: t('rename.partial'),
      detail: outcome.error ? describeError(outcome.error).message : undefined,
    });
    return false;
  };

  const transferKey = async (target: ByteString): Promise<boolean> => {
    const names = {
      source: markCode(toPreviewText(source)),
      target: markCode(toPreviewText(target)),
    };
    const request: WriteRequest = {
      title: t(`${kind}.confirmTitle`),
      message: t(`${kind}.confirmMessage`, names),
      confirmLabel: t(`${kind}.submit`),
    };
    const overwriteRequest: WriteRequest = {
      title: t('overwrite.title'),
      message: t('overwrite.message', names),
      confirmLabel: t('overwrite.confirm'),
      isDestructive: true,
      alwaysConfirm: true,
    };
    const submitTransfer = (shouldOverwrite: boolean) =>
      submitWrite(shouldOverwrite ? overwriteRequest : request, (writer) =>
        writeTarget(writer, { source, target, shouldOverwrite }),
      );

    let outcome = await submitTransfer(false);
    if (
      outcome.status === 'applied' &&
      outcome.result.status === 'targetExists'
    ) {
      outcome = await submitTransfer(true);
    }
    if (outcome.status !== 'applied') return false;

    const { result } = outcome;
    const edit = result.status === 'written' && result.sourceRemoval;
    const isComplete = !edit || (await removeSource(edit, request));
    if (isComplete) showToast({ message: t(`${kind}.done`, names) });
    return true;
  };

  return { transferKey, isPending: isPending || removal.isPending, error };
}

import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../../contexts/AppContext';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import type { Change } from '../../../lib/changes/Change';
import { describeError } from '../../../lib/describeError';
import { formatSize } from '../../../lib/format';
import { findUncheckedFallback } from '../../../lib/keys/checkAndSet';
import type { CopyCost } from '../../../lib/keys/copyAcrossSlots';
import {
  duplicateKey,
  type KeyTransfer,
  renameKey,
} from '../../../lib/keys/transferKey';
import { markCode } from '../../ui';
import { useChangeToast } from '../../write/useChangeToast';
import { useKeyEdit } from '../../write/useKeyEdit';
import { useWrite, type WriteRequest } from '../../write/useWrite';

export type TransferKind = 'rename' | 'duplicate';

/** `transferKey` resolves to true once the target has been written. */
export function useKeyTransfer(kind: TransferKind, source: ByteString) {
  const { t } = useTranslation('keyDetail');
  const { changeLog } = useAppContext().workspaces;
  const { submitWrite, isPending, error } = useWrite();
  const removal = useKeyEdit();
  const showChangeToast = useChangeToast();
  const writeTarget = kind === 'rename' ? renameKey : duplicateKey;
  const changeTitle = t(`${kind}.title`);

  const getNames = (target: ByteString) => ({
    source: markCode(formatName(source)),
    target: markCode(formatName(target)),
  });

  const createCostRequest = ({ isInSlot, byteCount, shortage }: CopyCost) => ({
    title: t(shortage ? `copyCost.${shortage.status}.title` : 'copyCost.title'),
    message: [
      !isInSlot &&
        (byteCount === undefined
          ? t('copyCost.sizeUnknown')
          : t('copyCost.size', { size: formatSize(byteCount) })),
      shortage &&
        t(`copyCost.${shortage.status}.message`, {
          required: formatSize(shortage.requiredByteCount),
          free: formatSize(shortage.freeByteCount),
        }),
    ]
      .filter(Boolean)
      .join(' '),
    confirmLabel: t(shortage ? `${kind}.submitAnyway` : `${kind}.submit`),
    isDestructive: shortage !== undefined,
    alwaysConfirm: true,
  });

  /** The target exists by now, so only the source of a rename is in doubt. */
  const reportTransfer = (
    target: ByteString,
    change?: Change,
    cause?: unknown,
  ) => {
    if (change?.status === 'unknown') {
      showChangeToast(change, { tone: 'danger', message: t('rename.unknown') });
      changeLog.onSettled(change.id, (settled) =>
        reportTransfer(target, settled),
      );
    } else if (change?.status === 'applied') {
      showChangeToast(change, { message: t(`${kind}.done`, getNames(target)) });
    } else {
      const detail = cause ? describeError(cause).message : undefined;
      const message = t('rename.partial');
      showChangeToast(change, { tone: 'danger', message, detail });
    }
  };

  const submitTransfer = async (
    transfer: KeyTransfer,
    request: WriteRequest,
  ): Promise<boolean> => {
    const { target } = transfer;
    const outcome = await submitWrite({ ...request, changeTitle }, (writer) =>
      writeTarget(writer, transfer),
    );
    if (!('result' in outcome)) return false;

    const { result } = outcome;
    if (result.status === 'targetExists') {
      return submitTransfer(
        { ...transfer, shouldOverwrite: true },
        {
          title: t('overwrite.title'),
          message: t('overwrite.message', getNames(target)),
          confirmLabel: t('overwrite.confirm'),
          isDestructive: true,
          alwaysConfirm: true,
        },
      );
    }
    if (result.status === 'costly') {
      const acceptedCost = result.cost;
      const costRequest = createCostRequest(acceptedCost);
      return submitTransfer({ ...transfer, acceptedCost }, costRequest);
    }
    if (result.status === 'written') {
      reportTransfer(target, outcome.change);
    } else if (findUncheckedFallback(result.error)) {
      const retry = await removal.runEdit(result.sourceRemoval, {
        ...request,
        changeTitle,
        isConfirmed: true,
      });
      reportTransfer(target, retry.change ?? outcome.change, retry.error);
    } else {
      reportTransfer(target, outcome.change, result.error);
    }
    return true;
  };

  const transferKey = (target: ByteString) =>
    submitTransfer(
      { source, target, shouldOverwrite: false },
      {
        title: t(`${kind}.confirmTitle`),
        message: t(`${kind}.confirmMessage`, getNames(target)),
        confirmLabel: t(`${kind}.submit`),
      },
    );

  return { transferKey, isPending: isPending || removal.isPending, error };
}

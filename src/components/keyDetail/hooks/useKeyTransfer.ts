import { useTranslation } from 'react-i18next';
import { useSession } from '../../../hooks/useSession';
import { useUncheckedFallback } from '../../../hooks/useUncheckedFallback';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { describeError } from '../../../lib/describeError';
import type { CheckAndSet } from '../../../lib/keys/checkAndSet';
import { duplicateKey, renameKey } from '../../../lib/keys/transferKey';
import { markCode, showToast } from '../../ui';

export type TransferKind = 'rename' | 'duplicate';

/** The returned function resolves to true once the target has been written. */
export function useKeyTransfer(kind: TransferKind, source: ByteString) {
  const { t } = useTranslation('keyDetail');
  const session = useSession();
  const { confirmWrite } = useWriteGuard();
  const runWithFallback = useUncheckedFallback();
  const transferKey = kind === 'rename' ? renameKey : duplicateKey;

  /** Resolves to false, and tells the user why, if both keys remain. */
  const removeSource = async (removal: CheckAndSet) => {
    let cause: string | undefined;
    try {
      if (await runWithFallback(removal)) return true;
    } catch (error) {
      cause = describeError(error).message;
    }
    showToast({ tone: 'danger', message: t('rename.partial'), detail: cause });
    return false;
  };

  return async (target: ByteString): Promise<boolean> => {
    const names = {
      source: markCode(toPreviewText(source)),
      target: markCode(toPreviewText(target)),
    };
    const write = (shouldOverwrite: boolean) =>
      transferKey(session.main, { source, target, shouldOverwrite });

    const isConfirmed = await confirmWrite({
      title: t(`${kind}.confirmTitle`),
      message: t(`${kind}.confirmMessage`, names),
      confirmLabel: t(`${kind}.submit`),
    });
    if (!isConfirmed) return false;

    let result = await write(false);
    if (result.status === 'targetExists') {
      const shouldOverwrite = await confirmWrite({
        title: t('overwrite.title'),
        message: t('overwrite.message', names),
        confirmLabel: t('overwrite.confirm'),
        isDestructive: true,
        alwaysConfirm: true,
      });
      if (!shouldOverwrite) return false;
      result = await write(true);
    }

    const removal = result.status === 'written' && result.sourceRemoval;
    const isComplete = !removal || (await removeSource(removal));
    session.keyChanges.emit(
      kind === 'rename' && isComplete
        ? { kind: 'renamed', from: source, to: target }
        : { kind: 'written', keys: [target] },
    );
    if (isComplete) showToast({ message: t(`${kind}.done`, names) });
    return true;
  };
}

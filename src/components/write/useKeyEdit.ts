import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../lib/errors';
import { type CheckAndSet, runCheckAndSet } from '../../lib/keys/checkAndSet';
import { useWrite, type WriteRequest } from './useWrite';

/**
 * Runs a check-and-set write. If an ACL denies transactions or the key is too
 * busy to watch, it offers to run the write unchecked.
 */
export function useKeyEdit() {
  const { t } = useTranslation('keyDetail');
  const { submitWrite, ...state } = useWrite();

  const runEdit = async (edit: CheckAndSet, request: WriteRequest) => {
    const outcome = await submitWrite(request, (writer) =>
      runCheckAndSet(writer, edit),
    );
    const isBusy = hasErrorCode(outcome.error, 'keyDetail.keyBusy');
    const isDenied = hasErrorCode(
      outcome.error,
      'connection.transactionDenied',
    );
    if (!isBusy && !isDenied) return outcome;

    state.clearError();
    const uncheckedRequest: WriteRequest = {
      changeTitle: request.changeTitle ?? request.confirmLabel,
      icon: ShieldAlert,
      title: t('unchecked.title'),
      message: [
        t(isBusy ? 'unchecked.busy' : 'unchecked.denied'),
        t(edit.isByIndex ? 'unchecked.indexRisk' : 'unchecked.risk'),
      ].join(' '),
      confirmLabel: t('unchecked.confirm'),
      isDestructive: edit.isByIndex,
      alwaysConfirm: true,
    };
    return submitWrite(uncheckedRequest, (writer) =>
      runCheckAndSet(writer, edit, isBusy ? 'unwatched' : 'none'),
    );
  };

  return { runEdit, ...state };
}

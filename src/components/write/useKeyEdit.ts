import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import {
  type CheckAndSet,
  findUncheckedFallback,
  runCheckAndSet,
} from '../../lib/keys/checkAndSet';
import { useWrite, type WriteRequest } from './useWrite';

/**
 * Runs a check-and-set write. If the server refuses transactions or the key is
 * too busy to watch, it offers to run the write unchecked.
 */
export function useKeyEdit() {
  const { t } = useTranslation('keyDetail');
  const { submitWrite, ...state } = useWrite();

  const runEdit = async (edit: CheckAndSet, request: WriteRequest) => {
    const outcome = await submitWrite(request, (writer) =>
      runCheckAndSet(writer, edit),
    );
    const fallback = findUncheckedFallback(outcome.error);
    if (fallback === undefined) return outcome;

    state.clearError();
    const uncheckedRequest: WriteRequest = {
      changeTitle: request.changeTitle ?? request.confirmLabel,
      icon: ShieldAlert,
      title: t('unchecked.title'),
      message: [t(`unchecked.${fallback.reason}`), t('unchecked.risk')].join(
        ' ',
      ),
      confirmLabel: t('unchecked.confirm'),
      alwaysConfirm: true,
    };
    return submitWrite(uncheckedRequest, (writer) =>
      runCheckAndSet(writer, edit, fallback.isolation),
    );
  };

  return { runEdit, ...state };
}

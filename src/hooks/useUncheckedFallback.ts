import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ui';
import { hasErrorCode } from '../lib/errors';
import { type CheckAndSet, runCheckAndSet } from '../lib/keys/checkAndSet';
import type { RespValue } from '../lib/resp/reply';
import { useSession } from './useSession';

/**
 * Returns a function that runs `edit` and, if an ACL denies transactions or the
 * key is too busy to watch, offers to run it unchecked. It resolves to
 * undefined if the user declines.
 */
export function useUncheckedFallback() {
  const { t } = useTranslation('keyDetail');
  const session = useSession();
  const confirm = useConfirm();

  return async (edit: CheckAndSet): Promise<RespValue[] | undefined> => {
    try {
      return await runCheckAndSet(session.main, edit);
    } catch (error) {
      const isBusy = hasErrorCode(error, 'keyDetail.keyBusy');
      if (!isBusy && !hasErrorCode(error, 'connection.transactionDenied')) {
        throw error;
      }
      const isConfirmed = await confirm({
        icon: ShieldAlert,
        title: t('unchecked.title'),
        message: [
          t(isBusy ? 'unchecked.busy' : 'unchecked.denied'),
          t(edit.isByIndex ? 'unchecked.indexRisk' : 'unchecked.risk'),
        ].join(' '),
        confirmLabel: t('unchecked.confirm'),
        isDestructive: edit.isByIndex,
      });
      if (!isConfirmed) return undefined;
      const isolation = isBusy ? 'unwatched' : 'none';
      return runCheckAndSet(session.main, edit, isolation);
    }
  };
}

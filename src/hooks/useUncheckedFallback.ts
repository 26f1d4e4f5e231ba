import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ui';
import { hasErrorCode } from '../lib/errors';

/**
 * Returns a function that runs `write` in a transaction and, if an ACL denies
 * transactions, offers to run it unchecked. It resolves to undefined if the
 * user declines.
 */
export function useUncheckedFallback() {
  const { t } = useTranslation('keyDetail');
  const confirm = useConfirm();

  return async <Result>(
    write: (isUnchecked: boolean) => Promise<Result>,
  ): Promise<Result | undefined> => {
    try {
      return await write(false);
    } catch (error) {
      if (!hasErrorCode(error, 'connection.transactionDenied')) throw error;
    }
    const isConfirmed = await confirm({
      icon: ShieldAlert,
      title: t('unchecked.title'),
      message: t('unchecked.message'),
      confirmLabel: t('unchecked.confirm'),
    });
    return isConfirmed ? write(true) : undefined;
  };
}

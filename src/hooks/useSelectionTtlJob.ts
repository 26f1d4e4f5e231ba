import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../components/ui';
import type { ByteString } from '../lib/bytes/byteString';
import { formatDuration } from '../lib/format';
import { setKeyTtl } from '../lib/keys/setKeyTtl';
import { useSession } from './useSession';
import { useTtlPrompt } from './useTtlPrompt';
import { useWriteGuard } from './useWriteGuard';

/** Returns a function that asks for a TTL and sets it on `keys`. It reports failures itself. */
export function useSelectionTtlJob() {
  const { t } = useTranslation('browser');
  const session = useSession();
  const promptTtl = useTtlPrompt();
  const { confirmWrite } = useWriteGuard();

  return async (keys: readonly ByteString[]): Promise<boolean> => {
    const count = keys.length;
    const title = t('selectionTtl.title', { count });
    const ttlSeconds = await promptTtl({ title });
    if (ttlSeconds === undefined) return false;
    const message =
      ttlSeconds === null
        ? t('selectionTtl.persist')
        : t('selectionTtl.expire', { duration: formatDuration(ttlSeconds) });
    const confirmLabel = t('selection.setTtl');
    if (!(await confirmWrite({ title, message, confirmLabel }))) return false;

    const results = await Promise.allSettled(
      keys.map((key) => setKeyTtl(session.main, key, ttlSeconds)),
    );
    session.keyChanges.emit({ kind: 'written', keys });
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) showErrorToast(failure.reason);
    else showToast({ message: t('selectionTtl.done', { count }) });
    return failure === undefined;
  };
}

import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  markBold,
  markCode,
  showErrorToast,
  showToast,
  useSheet,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsCluster } from '../../../hooks/useIsCluster';
import { useSession } from '../../../hooks/useSession';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import {
  countDatabaseKeys,
  flushDatabase,
  type PrimaryOutcomes,
} from '../../../lib/server/flushDatabase';
import { selectActiveConnection } from '../../../store/selectors';
import { FlushFailureSheet } from '../components/FlushFailureSheet';

/** Counts the keys, asks for the typed confirmation, flushes and reports. */
export function useFlush(onFlushed: () => void) {
  const { t } = useTranslation('server');
  const session = useSession();
  const isCluster = useIsCluster();
  const showSheet = useSheet();
  const { confirmWrite } = useWriteGuard();
  const name = useAppSelector((state) => selectActiveConnection(state)?.name);
  const { dbIndex } = session;

  const describeKeyCount = ({ results, failures }: PrimaryOutcomes<number>) => {
    if (results.length === 0) return t('flush.everyKey');
    const count = results.reduce((sum, keyCount) => sum + keyCount);
    const keys = t('flush.keys', { count });
    return failures.length > 0 ? t('flush.atLeast', { keys }) : keys;
  };

  const confirmFlush = (counts: PrimaryOutcomes<number>, name: string) =>
    confirmWrite({
      title: t('flush.title', { dbIndex }),
      message: t(isCluster ? 'flush.messageCluster' : 'flush.message', {
        keys: markBold(describeKeyCount(counts)),
        name: markBold(name),
        dbIndex,
        count: counts.primaryCount,
      }),
      content: counts.failures.map(({ address, error }) => (
        <ErrorNotice
          key={address}
          title={t('flush.notCounted', { address })}
          error={error}
        />
      )),
      confirmLabel: t('flush.confirm'),
      isDestructive: true,
      typedConfirmation: {
        acceptedTexts: [String(dbIndex), name],
        prompt: t('flush.prompt', {
          dbIndex: markCode(String(dbIndex)),
          name: markCode(name),
        }),
      },
    });

  const flush = async () => {
    if (name === undefined) return;
    if (!(await confirmFlush(await countDatabaseKeys(session), name))) return;
    const outcomes = await flushDatabase(session);
    onFlushed();
    if (outcomes.failures.length === 0) {
      const doneKey = isCluster ? 'flush.doneCluster' : 'flush.done';
      showToast({ tone: 'success', message: t(doneKey, { dbIndex }) });
      return;
    }
    await showSheet((close) => (
      <FlushFailureSheet
        dbIndex={dbIndex}
        outcomes={outcomes}
        onClose={() => close(undefined)}
      />
    ));
  };

  return useAsyncAction(() => flush().catch(showErrorToast));
}

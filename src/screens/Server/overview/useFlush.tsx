import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  markBold,
  markCode,
  showErrorToast,
  showToast,
  useSheet,
} from '../../../components/ui';
import {
  useWrite,
  type WriteRequest,
} from '../../../components/write/useWrite';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsCluster } from '../../../hooks/useIsCluster';
import { useSession } from '../../../hooks/useSession';
import {
  countDatabaseKeys,
  flushDatabase,
  type PrimaryOutcomes,
} from '../../../lib/server/flushDatabase';
import { FlushFailureSheet } from './FlushFailureSheet';

/** Counts the keys, asks for the typed confirmation, flushes and reports. */
export function useFlush() {
  const { t } = useTranslation('server');
  const session = useSession();
  const isCluster = useIsCluster();
  const showSheet = useSheet();
  const { submitWrite } = useWrite();
  const { name } = session.connection;
  const { dbIndex } = session;

  const describeKeyCount = ({ results, failures }: PrimaryOutcomes<number>) => {
    if (results.length === 0) return t('flush.everyKey');
    const count = results.reduce((sum, keyCount) => sum + keyCount);
    const keys = t('flush.keys', { count });
    return failures.length > 0 ? t('flush.atLeast', { keys }) : keys;
  };

  const createRequest = (counts: PrimaryOutcomes<number>): WriteRequest => ({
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
    changeTitle: t('flush.action'),
    isDestructive: true,
    typedConfirmation: {
      acceptedTexts: [String(dbIndex), name],
      prompt: t('flush.prompt', {
        dbIndex: markCode(String(dbIndex)),
        name: markCode(name),
      }),
    },
  });

  const confirmAndFlush = async () => {
    const request = createRequest(await countDatabaseKeys(session));
    const outcome = await submitWrite(request, flushDatabase);
    if (outcome.error) showErrorToast(outcome.error);
    if (!('result' in outcome)) return;
    const outcomes = outcome.result;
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

  return useAsyncAction(() => confirmAndFlush().catch(showErrorToast));
}

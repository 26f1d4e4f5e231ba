import { useTranslation } from 'react-i18next';
import { useStoppableRead } from '../../hooks/useStoppableRead';
import type { ByteString } from '../../lib/bytes/byteString';
import { formatName } from '../../lib/bytes/nameText';
import { useSession } from '../../hooks/useSession';
import { createKeySource } from '../../lib/keys/ValueReader';
import {
  type GroupLoss,
  planTrim,
  type TrimRule,
  trimStream,
} from '../../lib/streams/trim';
import { useCountsToast } from '../queues/useCountsToast';
import { markCode, Notice, showToast } from '../ui';
import { useWrite } from '../write/useWrite';

function LossNotice({ losses }: { losses: GroupLoss[] }) {
  const { t } = useTranslation('streams');
  const lines = losses.flatMap(({ name, unreadCount, pendingCount }) => {
    const group = markCode(formatName(name));
    return [
      unreadCount && t('trim.unread', { group, count: unreadCount }),
      pendingCount && t('trim.pending', { group, count: pendingCount }),
    ].filter(Boolean);
  });
  return <Notice tone="warning" message={lines.join('\n')} />;
}

/** Counts what a rule removes, asks, and trims. */
export function useTrim(keyName: ByteString, onDone: () => void) {
  const { t } = useTranslation(['streams', 'queueOperations']);
  const session = useSession();
  const showCountsToast = useCountsToast();
  const write = useWrite();
  const count = useStoppableRead<number>();

  const startTrim = async (rule: TrimRule) => {
    const plan = await count.run(0, (reader, options) =>
      planTrim(createKeySource(session, keyName, reader), rule, options),
    );
    if (plan === undefined) return;
    const { entryCount, losses } = plan;
    if (entryCount === 0) {
      showToast({ message: t('trim.nothing') });
      return;
    }
    const outcome = await write.submitWrite(
      {
        title: t('trim.confirmTitle', { count: entryCount }),
        message: t('trim.confirmMessage', {
          stream: markCode(formatName(keyName)),
          lastId: markCode(plan.steps.at(-1)?.lastId ?? ''),
        }),
        content: losses.length > 0 && <LossNotice losses={losses} />,
        confirmLabel: t('trim.confirm'),
        changeTitle: t('queueOperations:trim.change'),
        isDestructive: true,
        alwaysConfirm: true,
      },
      (writer) => trimStream(writer, keyName, plan),
    );
    if (outcome.change === undefined) return;
    onDone();
    showCountsToast('trim', outcome);
  };

  return {
    startTrim,
    /** Undefined unless it is counting. */
    countedCount: count.progress,
    stopCounting: count.stop,
    isWriting: write.isPending,
    error: count.error ?? write.error,
  };
}

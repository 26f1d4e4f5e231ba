import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Sigma from 'lucide-react-native/icons/sigma';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../hooks/useCanWrite';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatDateTime } from '../../../lib/format';
import {
  countHyperLogLog,
  readHyperLogLog,
} from '../../../lib/values/hyperLogLog';
import { findUnixTimeMs } from '../../../lib/viewer/unixTime';
import { ErrorNotice, Notice, showToast } from '../../ui';
import { useWrite } from '../../write/useWrite';

interface ValueMeaningProps {
  keyName: ByteString;
  bytes: ByteString;
}

/** Says what a string stands for, if it is a Unix time or a HyperLogLog. */
export function ValueMeaning({ keyName, bytes }: ValueMeaningProps) {
  const { t } = useTranslation('value');
  const canWrite = useCanWrite();
  const { submitWrite, error } = useWrite();

  const timeMs = findUnixTimeMs(bytes, Date.now());
  if (timeMs !== undefined) {
    const time = formatDateTime(timeMs);
    return <Notice icon={CalendarClock} message={t('unixTime', { time })} />;
  }
  const hyperLogLog = readHyperLogLog(bytes);
  if (!hyperLogLog) return null;

  async function countMembers() {
    const outcome = await submitWrite(
      {
        title: t('hyperLogLog.confirmTitle'),
        message: t('hyperLogLog.stale'),
        confirmLabel: t('hyperLogLog.count'),
        changeTitle: t('hyperLogLog.changeTitle'),
      },
      (writer) => countHyperLogLog(writer, keyName),
    );
    // The next PFADD can outdate the header before it is read again.
    if (outcome.status === 'applied') {
      showToast({
        message: t('hyperLogLog.members', { count: outcome.result }),
      });
    }
  }

  const count = hyperLogLog.cachedCount;
  const isStale = count === undefined;
  return (
    <>
      <Notice
        icon={Sigma}
        title={t('hyperLogLog.title')}
        message={
          isStale ? t('hyperLogLog.stale') : t('hyperLogLog.members', { count })
        }
        action={
          isStale && canWrite
            ? { label: t('hyperLogLog.count'), onPress: countMembers }
            : undefined
        }
      />
      {error && <ErrorNotice error={error} />}
    </>
  );
}

import Eye from 'lucide-react-native/icons/eye';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Notice,
} from '../../../components/ui';
import { formatSize } from '../../../lib/format';
import { isDocumentType, MISSING_TYPE } from '../../../lib/keys/keyType';
import { countSampleBytes, type KeySample } from '../../../lib/watch/KeySample';
import { getSampleDelayMs } from '../../../lib/watch/WatchHistory';

interface WatchStatusProps {
  sample: KeySample;
  changeCount: number;
  isWatching: boolean;
  onRecord: () => void;
}

/** Says how often the key is read, and how much of it is compared. */
export function WatchStatus({
  sample,
  changeCount,
  isWatching,
  onRecord,
}: WatchStatusProps) {
  const { t } = useTranslation('watch');
  const { type, value, valueError } = sample;

  const describeCoverage = () => {
    if (type === MISSING_TYPE) return t('coverage.missing');
    if (value?.isComplete) return undefined;
    const byteCount = countSampleBytes(value?.elements ?? []);
    if (!value || byteCount === 0) return t('coverage.metadata');
    return isDocumentType(type)
      ? t('coverage.bytes', { size: formatSize(byteCount) })
      : t('coverage.elements', {
          count: value.elements.length,
          totalCount: value.length,
        });
  };
  const interval = isWatching
    ? t('interval', { count: getSampleDelayMs(sample) / 1000 })
    : t('paused');
  const status = {
    icon: isWatching ? Eye : Pause,
    title: t('changeCount', { count: changeCount }),
    message: [interval, describeCoverage()].filter(Boolean).join(' '),
  };
  const action = { label: t('record'), onPress: onRecord };

  return (
    <>
      {changeCount === 0 ? (
        <EmptyState {...status} isInline>
          <Button {...action} variant="secondary" />
        </EmptyState>
      ) : (
        <Notice {...status} action={action} />
      )}
      {valueError && <ErrorNotice error={valueError} />}
    </>
  );
}

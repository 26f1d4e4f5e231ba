import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, KeyName, Stat, StatRow } from '../../../components/ui';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatCount, formatMilliseconds } from '../../../lib/format';
import type { Recording } from '../../../lib/record/recordCalls';
import { getCallerName } from '../../../lib/server/Call';

interface RecordingSummaryProps {
  recording: Recording;
  /** False if the server denies COMMAND, which tells writes from reads. */
  knowsWrites: boolean;
  /** The only key whose calls were kept. */
  keyName?: ByteString;
}

export function RecordingSummary({
  recording: { calls, durationMs },
  knowsWrites,
  keyName,
}: RecordingSummaryProps) {
  const { t } = useTranslation('record');
  const { writeCount, clientCount } = useMemo(
    () => ({
      writeCount: calls.filter(({ isWrite }) => isWrite).length,
      clientCount: new Set(calls.map(getCallerName)).size,
    }),
    [calls],
  );
  return (
    <Card>
      {keyName !== undefined && <KeyName name={keyName} />}
      <StatRow>
        <Stat
          value={formatCount(calls.length)}
          label={t('summary.calls', {
            count: calls.length,
            duration: formatMilliseconds(durationMs),
          })}
        />
        {knowsWrites && (
          <Stat
            value={formatCount(writeCount)}
            label={t('summary.writes', { count: writeCount })}
          />
        )}
        <Stat
          value={formatCount(clientCount)}
          label={t('summary.clients', { count: clientCount })}
        />
      </StatRow>
    </Card>
  );
}

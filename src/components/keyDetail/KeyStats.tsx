import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatSize, formatTtl } from '../../lib/format';
import type { KeyMetadata } from '../../lib/keys/keySnapshot';
import {
  EXPIRY_WARNING_SECONDS,
  getRemainingSeconds,
  TTL_OF_PERSISTENT_KEY,
} from '../../lib/keys/ttl';
import { Stat, StatRow } from '../ui';
import type { KeyStat } from './KeyBody';

const UNKNOWN_VALUE = '–';

function CountdownStat({ expiresAt }: { expiresAt: number }) {
  const { t } = useTranslation('keyDetail');
  // useNow lags by up to a second, which would show more than the TTL that was set.
  const seconds = getRemainingSeconds(
    expiresAt,
    Math.max(useNow(), Date.now()),
  );
  return (
    <Stat
      value={formatTtl(seconds)}
      label={t('stats.expiresIn')}
      color={seconds <= EXPIRY_WARNING_SECONDS ? 'dangerText' : undefined}
    />
  );
}

interface KeyStatsProps {
  /** Undefined while the key loads. */
  metadata?: KeyMetadata;
  stat?: KeyStat;
}

export function KeyStats({ metadata, stat }: KeyStatsProps) {
  const { t } = useTranslation('keyDetail');
  const { expiresAt, memoryBytes } = metadata ?? {};
  const isDenied = (value: unknown) => metadata && value === undefined;
  return (
    <StatRow>
      {expiresAt ? (
        <CountdownStat expiresAt={expiresAt} />
      ) : (
        <Stat
          value={
            expiresAt === null
              ? formatTtl(TTL_OF_PERSISTENT_KEY)
              : UNKNOWN_VALUE
          }
          label={t(isDenied(expiresAt) ? 'stats.ttlDenied' : 'stats.ttl')}
        />
      )}
      <Stat
        value={
          memoryBytes === undefined ? UNKNOWN_VALUE : formatSize(memoryBytes)
        }
        label={t(isDenied(memoryBytes) ? 'stats.memoryDenied' : 'stats.memory')}
      />
      {/* An empty third figure keeps the others from shifting when it loads. */}
      {!metadata && !stat && <Stat value="" label="" />}
      {stat && <Stat {...stat} />}
    </StatRow>
  );
}

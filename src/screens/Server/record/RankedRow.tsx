import { t } from 'i18next';
import { Text } from '../../../components/ui';
import { useSession } from '../../../hooks/useSession';
import { asBytes } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { formatPercent } from '../../../lib/format';
import type { CallFilter, RankedValue } from '../../../lib/record/rankCalls';
import { BarRow } from '../components/BarRow';

/** A key of another database than `sessionDbIndex` names that database. */
export function formatFilter(
  { value, dbIndex }: CallFilter,
  sessionDbIndex: number,
): string {
  if (dbIndex === undefined) return value;
  const name = formatName(asBytes(value));
  return dbIndex === sessionDbIndex
    ? name
    : `${t('server:keyspace.name', { dbIndex })} · ${name}`;
}

interface RankedRowProps {
  rank: RankedValue;
  /** The calls of the whole ranking. */
  totalCount: number;
  onPress: () => void;
}

export function RankedRow({ rank, totalCount, onPress }: RankedRowProps) {
  const { dbIndex } = useSession();
  const { dimension, callCount, writeCount } = rank;
  const isCommand = dimension === 'commands';
  const fraction = callCount / totalCount;
  return (
    <BarRow
      title={
        <Text
          variant="data"
          weight={isCommand ? 'bold' : undefined}
          color={isCommand ? 'accentText' : 'text'}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {formatFilter(rank, dbIndex)}
        </Text>
      }
      figures={
        <>
          {writeCount > 0 && !isCommand && (
            <Text variant="caption" color="secondaryText">
              {t('record:writeCount', { count: writeCount })}
            </Text>
          )}
          <Text variant="label" weight="semibold">
            {t('latency:groups.callCount', { count: callCount })}
          </Text>
        </>
      }
      fraction={fraction}
      barLabel={formatPercent(fraction, fraction < 0.1 ? 1 : 0)}
      onPress={onPress}
    />
  );
}

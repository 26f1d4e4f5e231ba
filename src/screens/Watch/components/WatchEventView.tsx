import dayjs from 'dayjs';
import { t } from 'i18next';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ListRow,
  markBold,
  RichText,
  RowGroup,
  SectionLabel,
  Text,
} from '../../../components/ui';
import { ValueChange } from '../../../components/value/ValueChange';
import { formatCount, formatSize, formatTtl } from '../../../lib/format';
import { TTL_OF_PERSISTENT_KEY } from '../../../lib/keys/ttl';
import type {
  ElementDifference,
  KeyDifference,
} from '../../../lib/watch/compareSamples';
import type { WatchEvent } from '../../../lib/watch/WatchHistory';
import { spacing } from '../../../theme';

function formatTtlMs(ttlMs: number | null): string {
  return formatTtl(
    ttlMs === null ? TTL_OF_PERSISTENT_KEY : Math.round(ttlMs / 1000),
  );
}

interface FigureRowProps {
  kind: 'ttl' | 'length' | 'size' | 'memory';
  before: string;
  after: string;
}

function FigureRow({ kind, before, after }: FigureRowProps) {
  return (
    <ListRow
      title={<Text>{t(`watch:difference.${kind}`)}</Text>}
      figures={
        <RichText color="secondaryText">
          {t('watch:difference.figures', { before, after: markBold(after) })}
        </RichText>
      }
    />
  );
}

/** A difference of the key as a whole. */
function KeyChangeRow({
  difference,
}: {
  difference: Exclude<KeyDifference, ElementDifference>;
}) {
  switch (difference.kind) {
    case 'removed':
      return <ListRow title={<Text>{t('watch:difference.removed')}</Text>} />;
    case 'created':
    case 'replaced': {
      const text = t(`watch:difference.${difference.kind}`, {
        type: markBold(difference.type),
      });
      return <ListRow title={<RichText>{text}</RichText>} />;
    }
    case 'ttl':
      return (
        <FigureRow
          kind="ttl"
          before={formatTtlMs(difference.beforeMs)}
          after={formatTtlMs(difference.afterMs)}
        />
      );
    default: {
      const formatValue =
        difference.kind === 'length' ? formatCount : formatSize;
      return (
        <FigureRow
          kind={difference.kind}
          before={formatValue(difference.before)}
          after={formatValue(difference.after)}
        />
      );
    }
  }
}

function ElementChange({
  name,
  before,
  after,
  isShortened,
}: ElementDifference) {
  const path = useMemo(() => (name === undefined ? undefined : [name]), [name]);
  return (
    <>
      <ValueChange before={before} after={after} path={path} />
      {isShortened && (
        <Text variant="caption" color="secondaryText" style={styles.line}>
          {t('watch:difference.shortened')}
        </Text>
      )}
    </>
  );
}

export const WatchEventView = memo(function WatchEventView({
  event: { time, differences, omittedCount },
}: {
  event: WatchEvent;
}) {
  const keyDifferences = differences.filter((item) => item.kind !== 'element');
  const elementDifferences = differences.filter(
    (item) => item.kind === 'element',
  );
  return (
    <View style={styles.event}>
      <SectionLabel title={dayjs(time).format('HH:mm:ss')} />
      {keyDifferences.length > 0 && (
        <RowGroup>
          {keyDifferences.map((difference) => (
            <KeyChangeRow key={difference.kind} difference={difference} />
          ))}
        </RowGroup>
      )}
      {elementDifferences.map((difference, index) => (
        <ElementChange key={index} {...difference} />
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" color="secondaryText" style={styles.line}>
          {t('watch:difference.omitted', { count: omittedCount })}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  event: { gap: spacing.sm, paddingTop: spacing.sm },
  line: { paddingHorizontal: spacing.xs },
});

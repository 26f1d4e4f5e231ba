import dayjs from 'dayjs';
import { t } from 'i18next';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { markBold, RichText, SectionLabel, Text } from '../../../components/ui';
import { ValueChange } from '../../../components/value/ValueChange';
import { formatCount, formatSize, formatTtl } from '../../../lib/format';
import { TTL_OF_PERSISTENT_KEY } from '../../../lib/keys/ttl';
import type {
  ElementDifference,
  KeyDifference,
} from '../../../lib/watch/compareSamples';
import type { WatchEvent } from '../../../lib/watch/WatchHistory';
import { spacing } from '../../../theme';

function describeDifference(
  difference: Exclude<KeyDifference, ElementDifference>,
): string {
  switch (difference.kind) {
    case 'removed':
      return t('watch:difference.removed');
    case 'created':
    case 'replaced':
      return t(`watch:difference.${difference.kind}`, {
        type: markBold(difference.type),
      });
    case 'ttl': {
      const formatTtlMs = (ttlMs: number | null) =>
        formatTtl(
          ttlMs === null ? TTL_OF_PERSISTENT_KEY : Math.round(ttlMs / 1000),
        );
      return t('watch:difference.ttl', {
        before: formatTtlMs(difference.beforeMs),
        after: markBold(formatTtlMs(difference.afterMs)),
      });
    }
    default: {
      const formatValue =
        difference.kind === 'length' ? formatCount : formatSize;
      return t(`watch:difference.${difference.kind}`, {
        before: formatValue(difference.before),
        after: markBold(formatValue(difference.after)),
      });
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
  return (
    <View style={styles.event}>
      <SectionLabel title={dayjs(time).format('HH:mm:ss')} />
      {differences.map((difference, index) =>
        difference.kind === 'element' ? (
          <ElementChange key={index} {...difference} />
        ) : (
          <RichText key={index} style={styles.line}>
            {describeDifference(difference)}
          </RichText>
        ),
      )}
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

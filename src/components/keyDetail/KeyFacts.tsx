import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemainingSeconds } from '../../hooks/useNow';
import { formatSize, formatTtl } from '../../lib/format';
import type { KeyMetadata } from '../../lib/keys/keySnapshot';
import { EXPIRY_WARNING_SECONDS } from '../../lib/keys/ttl';
import { spacing, useLayout } from '../../theme';
import { Text, TypeBadge } from '../ui';

const factProps = {
  variant: 'caption',
  color: 'secondaryText',
} as const;

function Countdown({ expiresAt }: { expiresAt: number }) {
  const { t } = useTranslation('keyDetail');
  const seconds = useRemainingSeconds(expiresAt);
  return (
    <Text
      {...factProps}
      color={seconds <= EXPIRY_WARNING_SECONDS ? 'dangerText' : factProps.color}
    >
      {t('facts.expiresIn', { duration: formatTtl(seconds) })}
    </Text>
  );
}

function MetadataFacts({ expiresAt, memoryBytes }: KeyMetadata) {
  const { t } = useTranslation('keyDetail');
  const size = memoryBytes === undefined ? undefined : formatSize(memoryBytes);
  return (
    <>
      {expiresAt ? (
        <Countdown expiresAt={expiresAt} />
      ) : (
        <Text {...factProps}>
          {t(expiresAt === null ? 'facts.noExpiry' : 'facts.ttlDenied')}
        </Text>
      )}
      <Text {...factProps} aria-label={size && t('facts.memory', { size })}>
        {size ?? t('facts.memoryDenied')}
      </Text>
    </>
  );
}

interface KeyFactsProps {
  type?: string;
  /** Undefined while the key loads, and if it is gone. */
  metadata?: KeyMetadata;
  lengthText?: string;
}

/** The type, TTL, memory and length of a key, on one line. */
export function KeyFacts({ type, metadata, lengthText }: KeyFactsProps) {
  const columnGap = spacing.md * useLayout().fontScale;
  return (
    <View style={[styles.facts, { columnGap }]}>
      {type !== undefined && <TypeBadge type={type} />}
      {metadata && <MetadataFacts {...metadata} />}
      {metadata && !!lengthText && <Text {...factProps}>{lengthText}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 2,
  },
});

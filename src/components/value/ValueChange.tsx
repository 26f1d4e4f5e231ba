import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTask } from '../../hooks/useTask';
import type { ByteString } from '../../lib/bytes/byteString';
import { type DiffOptions, diffValues } from '../../lib/diff/diffValues';
import { spacing } from '../../theme';
import { Button, ErrorNotice, Spinner, Text } from '../ui';
import { DifferenceCard } from './DifferenceCard';

const PAGE_SIZE = 10;

interface ValueChangeProps extends DiffOptions {
  /** Undefined if the value did not exist. */
  before: ByteString | undefined;
  /** Undefined if the value no longer exists. */
  after: ByteString | undefined;
  beforeLabel?: string;
  afterLabel?: string;
}

/** Every difference between two versions of a value. It does not scroll, so it fits a sheet. */
export function ValueChange({
  before,
  after,
  beforeLabel,
  afterLabel,
  path,
  format,
}: ValueChangeProps) {
  const { t } = useTranslation('value');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const { result, error } = useTask(
    useCallback(
      () => diffValues(before, after, { path, format }),
      [before, after, path, format],
    ),
  );
  if (error) return <ErrorNotice error={error} />;
  if (!result) return <Spinner />;

  const { differences, isTruncated } = result;
  const count = differences.length;
  const hiddenCount = count - shownCount;
  const labels = {
    before: beforeLabel ?? t('change.before'),
    after: afterLabel ?? t('change.after'),
  };
  return (
    <View style={{ gap: spacing.sm }}>
      {count !== 1 && (
        <Text variant="caption" weight="semibold" color="secondaryText">
          {t(isTruncated ? 'change.truncated' : 'change.count', { count })}
        </Text>
      )}
      {differences.slice(0, shownCount).map((difference, index) => (
        <DifferenceCard key={index} difference={difference} labels={labels} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          size="small"
          label={t('change.showMore', { count: hiddenCount })}
          onPress={() => setShownCount(shownCount * 3)}
        />
      )}
    </View>
  );
}

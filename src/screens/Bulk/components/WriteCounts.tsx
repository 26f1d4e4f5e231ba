import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Span, Text } from '../../../components/ui';
import { asBytes } from '../../../lib/bytes/byteString';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { formatCount } from '../../../lib/format';
import { createStyles, radius, spacing } from '../../../theme';

const MAX_LISTED_NAME_COUNT = 12;
const MAX_NAME_LENGTH = 24;

/** The commands of a batch that can change data, most frequent first. */
export function WriteCounts({
  countByName,
}: {
  countByName: ReadonlyMap<string, number>;
}) {
  const { t } = useTranslation('bulk');
  const styles = useStyles();
  const entries = [...countByName].sort((a, b) => b[1] - a[1]);
  const listedEntries = entries
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(([name, count]) => ({
      label: toPreviewText(asBytes(name), MAX_NAME_LENGTH),
      count,
    }));
  const otherCount = entries
    .slice(MAX_LISTED_NAME_COUNT)
    .reduce((sum, [, count]) => sum + count, 0);
  if (otherCount > 0) {
    listedEntries.push({
      label: t('batch.confirm.otherWrites'),
      count: otherCount,
    });
  }

  return (
    <View style={styles.list}>
      {listedEntries.map(({ label, count }, index) => (
        <Text key={index} variant="data" style={styles.entry}>
          <Span isMono weight="bold" color="accentText">
            {label}
          </Span>
          {` × ${formatCount(count)}`}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  entry: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
}));

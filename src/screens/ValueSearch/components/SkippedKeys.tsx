import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  KeyName,
  ListRow,
  RowGroup,
  SectionLabel,
  Text,
  TypeBadge,
} from '../../../components/ui';
import { formatName } from '../../../lib/bytes/nameText';
import { formatSize } from '../../../lib/format';
import type { SearchTotals } from '../../../lib/valueSearch/SearchResults';
import { spacing, useLayout } from '../../../theme';

/** The keys that were too large to search whole. Each opens, where it can be searched on its own. */
export function SkippedKeys({ totals }: { totals: SearchTotals }) {
  const { t } = useTranslation('valueSearch');
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { skippedKeys, skippedCount } = totals;
  if (skippedCount === 0) return null;

  return (
    <View style={styles.section}>
      <SectionLabel title={t('skipped.title')} />
      <RowGroup>
        {skippedKeys.map(({ key, type, byteCount }) => (
          <ListRow
            key={key}
            aria-label={formatName(key)}
            leading={!isCompact && <TypeBadge type={type} />}
            title={<KeyName name={key} />}
            value={byteCount < Infinity ? formatSize(byteCount) : undefined}
            hasChevron
            onPress={() =>
              navigation.navigate('KeyDetail', { keyName: key, keyType: type })
            }
          />
        ))}
      </RowGroup>
      {skippedCount > skippedKeys.length && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('skipped.more', { count: skippedCount - skippedKeys.length })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.md },
});

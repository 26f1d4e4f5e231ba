import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ByteString } from '../../lib/bytes/byteString';
import { formatName } from '../../lib/bytes/nameText';
import type { ErrorInfo } from '../../lib/errors';
import { formatCount } from '../../lib/format';
import type { ConsumerGroup } from '../../lib/values/streamGroups';
import { spacing, useLayout } from '../../theme';
import {
  ErrorNotice,
  ExpandableRows,
  ListRow,
  SectionLabel,
  Text,
} from '../ui';

function GroupFigure({ count, label }: { count?: number; label: string }) {
  const { t } = useTranslation('collections');
  const { isLargeText } = useLayout();
  return (
    <View accessible style={isLargeText ? styles.inlineFigure : styles.figure}>
      <Text variant="label" weight="semibold">
        {count === undefined ? t('groups.unknown') : formatCount(count)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

interface ConsumerGroupsProps {
  keyName: ByteString;
  groups: ConsumerGroup[];
  error?: ErrorInfo;
}

export function ConsumerGroups({
  keyName,
  groups,
  error,
}: ConsumerGroupsProps) {
  const { t } = useTranslation('collections');
  const navigation = useNavigation();
  if (error) return <ErrorNotice title={t('groups.failed')} error={error} />;
  if (groups.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionLabel title={t('groups.title')} />
      <ExpandableRows
        items={groups}
        renderRow={(group) => (
          <ListRow
            key={group.name}
            title={
              <Text variant="data" numberOfLines={1}>
                {formatName(group.name)}
              </Text>
            }
            subtitle={t('groups.consumers', { count: group.consumerCount })}
            figures={
              <View style={styles.figures}>
                <GroupFigure
                  count={group.pendingCount}
                  label={t('groups.pending')}
                />
                <GroupFigure count={group.lag} label={t('groups.lag')} />
              </View>
            }
            hasChevron
            onPress={() =>
              navigation.navigate('ConsumerGroup', {
                keyName,
                groupName: group.name,
              })
            }
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.md,
  },
  inlineFigure: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
  figure: { minWidth: 56, alignItems: 'flex-end' },
});

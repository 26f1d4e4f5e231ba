import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatName } from '../../../lib/bytes/nameText';
import type { ErrorInfo } from '../../../lib/errors';
import { formatCount } from '../../../lib/format';
import type { ConsumerGroup } from '../../../lib/values/streamGroups';
import { spacing } from '../../../theme';
import {
  Button,
  ErrorNotice,
  ListRow,
  RowGroup,
  SectionLabel,
  Text,
} from '../../ui';

const INITIAL_GROUP_COUNT = 3;
const GROUP_COUNT_STEP = 20;

function GroupFigure({ count, label }: { count?: number; label: string }) {
  const { t } = useTranslation('collections');
  return (
    <View accessible style={styles.figure}>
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
  groups: ConsumerGroup[];
  error?: ErrorInfo;
}

export function ConsumerGroups({ groups, error }: ConsumerGroupsProps) {
  const { t } = useTranslation('collections');
  const [visibleCount, setVisibleCount] = useState(INITIAL_GROUP_COUNT);
  if (error) return <ErrorNotice title={t('groups.failed')} error={error} />;
  if (groups.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionLabel title={t('groups.title')} />
      <RowGroup>
        {groups.slice(0, visibleCount).map((group) => (
          <ListRow
            key={group.name}
            title={
              <Text variant="data" numberOfLines={1}>
                {formatName(group.name)}
              </Text>
            }
            subtitle={t('groups.consumers', { count: group.consumerCount })}
            trailing={
              <>
                <GroupFigure
                  count={group.pendingCount}
                  label={t('groups.pending')}
                />
                <GroupFigure count={group.lag} label={t('groups.lag')} />
              </>
            }
          />
        ))}
        {groups.length > visibleCount && (
          <Button
            variant="link"
            label={t('groups.more', { count: groups.length - visibleCount })}
            onPress={() => setVisibleCount(visibleCount + GROUP_COUNT_STEP)}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  figure: { minWidth: 56, alignItems: 'flex-end' },
});

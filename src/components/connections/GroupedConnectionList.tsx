import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  type Connection,
  isProductionGroup,
} from '../../lib/connection/Connection';
import type { ConnectionGroup } from '../../lib/connection/groupConnections';
import { spacing } from '../../theme';
import {
  GroupedRow,
  SectionLabel,
  useListContentStyle,
  VirtualList,
} from '../ui';

type ListItem =
  | { kind: 'group'; key: string; name: string }
  | {
      kind: 'connection';
      key: string;
      connection: Connection;
      isFirst: boolean;
      isLast: boolean;
    };

function flattenGroups(groups: readonly ConnectionGroup[]): ListItem[] {
  return groups.flatMap(({ name, connections }): ListItem[] => [
    { kind: 'group', key: `group:${name}`, name },
    ...connections.map((connection, index) => ({
      kind: 'connection' as const,
      key: connection.id,
      connection,
      isFirst: index === 0,
      isLast: index === connections.length - 1,
    })),
  ]);
}

function GroupLabel({ name }: { name: string }) {
  const { t } = useTranslation('connections');
  return (
    <SectionLabel
      title={name || t('list.ungrouped')}
      style={styles.label}
      {...(isProductionGroup(name) && {
        icon: ShieldAlert,
        color: 'dangerText',
      })}
    />
  );
}

interface GroupedConnectionListProps {
  groups: readonly ConnectionGroup[];
  renderRow: (connection: Connection) => ReactElement;
  header?: ReactElement;
  hasFab?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  onScrollBeginDrag?: () => void;
}

export function GroupedConnectionList({
  groups,
  renderRow,
  header,
  hasFab,
  refreshControl,
  onScrollBeginDrag,
}: GroupedConnectionListProps) {
  const contentStyle = useListContentStyle({ hasFab });
  const items = useMemo(() => flattenGroups(groups), [groups]);
  return (
    <VirtualList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      onScrollBeginDrag={onScrollBeginDrag}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        item.kind === 'group' ? (
          <GroupLabel name={item.name} />
        ) : (
          <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
            {renderRow(item.connection)}
          </GroupedRow>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.lg, paddingBottom: 10 },
});

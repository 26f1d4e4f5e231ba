import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '../ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { isProductionGroup } from '../../lib/connection/Connection';
import { groupConnections } from '../../lib/connection/groupConnections';
import type { RootState } from '../../store/createRootReducer';
import { createStyles, spacing } from '../../theme';
import { ConnectionAvatar } from '../connections/ConnectionAvatar';
import { NavigationRow } from './NavigationRow';

export const MAX_RECENT_CONNECTION_COUNT = 12;

const selectRecentGroups = createSelector(
  (state: RootState) => state.connections.items,
  (state: RootState) => state.session.active?.connectionId,
  (connections, activeId) =>
    groupConnections(
      connections
        .filter(({ id }) => id !== activeId)
        .sort((a, b) => (b.lastUsedAt ?? 0) - (a.lastUsedAt ?? 0))
        .slice(0, MAX_RECENT_CONNECTION_COUNT),
    ),
);

/** The most recently used connections other than the active one, by group. */
export function RecentConnections({
  onSelect,
}: {
  onSelect: (connectionId: string) => void;
}) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const groups = useAppSelector(selectRecentGroups);
  return groups.map(({ name, connections }, index) => (
    <View key={name} style={index === 0 && styles.firstGroup}>
      <SectionLabel
        title={name || t('ungrouped')}
        color={isProductionGroup(name) ? 'dangerText' : 'secondaryText'}
        style={styles.label}
      />
      {connections.map((connection) => (
        <NavigationRow
          key={connection.id}
          label={connection.name}
          leading={<ConnectionAvatar connection={connection} size="medium" />}
          onPress={() => onSelect(connection.id)}
        />
      ))}
    </View>
  ));
}

const useStyles = createStyles(({ colors }) => ({
  firstGroup: {
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
  label: { paddingHorizontal: spacing.md, paddingTop: 6 },
}));

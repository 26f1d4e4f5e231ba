import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../hooks/useAppStore';
import { isProductionGroup } from '../lib/connection/Connection';
import { selectActiveConnection } from '../store/selectors';
import { ConnectionAvatar } from './connections/ConnectionAvatar';
import { SessionSwitcher } from './session/SessionSwitcher';
import { useSessionStatus } from './session/useSessionStatus';
import { Badge, HEADER_MAX_FONT_SCALE, StatusDot, Text } from './ui';

const captionProps = {
  variant: 'caption',
  color: 'secondaryText',
  maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE,
} as const;

interface SessionLabelProps {
  /** For a confirmation. Otherwise the label is a header's, and switches the session. */
  isProminent?: boolean;
  /** Defaults to the session's database. */
  dbIndex?: number;
}

/** The active connection and database, with their status and marks. */
export function SessionLabel({
  isProminent = false,
  dbIndex,
}: SessionLabelProps) {
  const { t } = useTranslation('shell');
  const connection = useAppSelector(selectActiveConnection);
  const { active, profile } = useAppSelector((state) => state.session);
  const status = useSessionStatus();
  if (connection === undefined || active === undefined) return null;

  const { name } = connection;
  const database = t('database.suffix', { dbIndex: dbIndex ?? active.dbIndex });

  const identity = (
    <View style={styles.identity}>
      <View accessible role="img" aria-label={status.label}>
        <ConnectionAvatar connection={connection} size="small" />
        <View style={styles.statusDot}>
          <StatusDot status={status.dot} />
        </View>
      </View>
      {isProminent ? (
        <Text variant="label" style={styles.shrinkable}>
          {name + database}
        </Text>
      ) : (
        // Two texts, so that a long name is cut instead of the database.
        <View accessible aria-label={name + database} style={styles.line}>
          <Text
            {...captionProps}
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.shrinkable}
          >
            {name}
          </Text>
          <Text {...captionProps}>{database}</Text>
        </View>
      )}
    </View>
  );

  return (
    <View style={styles.marks}>
      <View style={styles.identity}>
        {isProminent ? identity : <SessionSwitcher>{identity}</SessionSwitcher>}
        {isProductionGroup(connection.group) && (
          <Badge label={t('marks.production')} color="dangerText" />
        )}
      </View>
      {connection.isReadOnly && <Badge label={t('marks.readOnly')} />}
      {profile?.isReplica && <Badge label={t('marks.replica')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  identity: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  statusDot: { position: 'absolute', right: -2, bottom: -2 },
  line: { flexShrink: 1, flexDirection: 'row' },
  shrinkable: { flexShrink: 1 },
});

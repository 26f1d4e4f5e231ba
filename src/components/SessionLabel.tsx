import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../hooks/useAppStore';
import { isProductionGroup } from '../lib/connection/Connection';
import { selectActiveConnection } from '../store/selectors';
import { Badge, HEADER_MAX_FONT_SCALE, StatusDot, Text } from './ui';

interface SessionLabelProps {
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
  const { active, status, profile } = useAppSelector((state) => state.session);
  if (connection === undefined || active === undefined) return null;

  return (
    <View style={styles.marks}>
      <View style={styles.identity}>
        <View accessible role="img" aria-label={t(`status.${status}`)}>
          <StatusDot status={status} />
        </View>
        <Text
          variant={isProminent ? 'label' : 'caption'}
          color={isProminent ? 'text' : 'secondaryText'}
          numberOfLines={isProminent ? undefined : 1}
          // A long name must not push the database out of view.
          ellipsizeMode="middle"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={styles.name}
        >
          {t('sessionLabel', {
            name: connection.name,
            dbIndex: dbIndex ?? active.dbIndex,
          })}
        </Text>
      </View>
      {isProductionGroup(connection.group) && (
        <Badge label={t('marks.production')} color="dangerText" />
      )}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  name: { flexShrink: 1 },
});

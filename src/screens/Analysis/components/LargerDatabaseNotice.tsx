import { useTranslation } from 'react-i18next';
import { useSwitchSession } from '../../../components/session/useSwitchSession';
import { Notice } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useSession } from '../../../hooks/useSession';
import { findLargerDatabase } from '../../../lib/server/keyspace';
import { keyspaceQuery } from '../../../store/queries/serverQueries';
import { selectDatabaseCount } from '../../../store/selectors';

/** An analysis covers one database, while the server's memory may be in another. */
export function LargerDatabaseNotice() {
  const { t } = useTranslation('analysis');
  const session = useSession();
  const databaseCount = useAppSelector(selectDatabaseCount);
  const { openDatabase } = useSwitchSession();
  const { data: keyspace = [] } = useServerQuery(keyspaceQuery, null);
  const database = findLargerDatabase(keyspace, session.dbIndex);
  if (database === undefined) return null;

  const { dbIndex, keyCount } = database;
  const action = {
    label: t('largerDatabase.open', { dbIndex }),
    onPress: () => openDatabase(dbIndex),
  };
  return (
    <Notice
      message={t('largerDatabase.message', { dbIndex, count: keyCount })}
      action={dbIndex < databaseCount ? action : undefined}
    />
  );
}

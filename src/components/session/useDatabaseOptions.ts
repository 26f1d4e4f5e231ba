import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServerQuery } from '../../hooks/useServerQuery';
import { keyspaceQuery } from '../../store/queries/serverQueries';
import { selectDatabaseCount } from '../../store/selectors';

/** The databases can be chosen at once, and also if the server denies their key counts. */
export function useDatabaseOptions() {
  const { t } = useTranslation('shell');
  const databaseCount = useAppSelector(selectDatabaseCount);
  const { data: keyspace, error } = useServerQuery(keyspaceQuery, null);

  const options = Array.from({ length: databaseCount }, (_, dbIndex) => {
    const stats = keyspace?.find((database) => database.dbIndex === dbIndex);
    return {
      value: dbIndex,
      label: t('database.name', { dbIndex }),
      detail:
        keyspace && t('database.keyCount', { count: stats?.keyCount ?? 0 }),
    };
  });
  return { options, error };
}

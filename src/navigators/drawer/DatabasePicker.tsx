import { useTranslation } from 'react-i18next';
import { ErrorNotice, MenuSheet } from '../../components/ui';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useSession } from '../../hooks/useSession';
import { keyspaceQuery } from '../../store/queries/serverQueries';

interface DatabasePickerProps {
  databaseCount: number;
  onSelect: (dbIndex: number) => void;
}

/** The databases can be chosen at once, and also if the server denies their key counts. */
export function DatabasePicker({
  databaseCount,
  onSelect,
}: DatabasePickerProps) {
  const { t } = useTranslation('shell');
  const session = useSession();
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

  return (
    <MenuSheet
      title={t('database.title')}
      notice={
        error && (
          <ErrorNotice title={t('database.countsUnavailable')} error={error} />
        )
      }
      options={options}
      selectedValue={session.dbIndex}
      onSelect={onSelect}
    />
  );
}

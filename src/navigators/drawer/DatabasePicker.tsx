import { useTranslation } from 'react-i18next';
import { useDatabaseOptions } from '../../components/session/useDatabaseOptions';
import { ErrorNotice, MenuSheet } from '../../components/ui';
import { useSession } from '../../hooks/useSession';

export function DatabasePicker({
  onSelect,
}: {
  onSelect: (dbIndex: number) => void;
}) {
  const { t } = useTranslation('shell');
  const session = useSession();
  const { options, error } = useDatabaseOptions();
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

import { useTranslation } from 'react-i18next';
import { useDatabaseOptions } from '../../components/session/useDatabaseOptions';
import { MenuSheet, Notice } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { describeError } from '../../lib/describeError';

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
          <Notice
            title={t('database.countsUnavailable')}
            {...describeError(error)}
          />
        )
      }
      options={options}
      selectedValue={session.dbIndex}
      onSelect={onSelect}
    />
  );
}

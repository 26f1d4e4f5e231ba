import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../components/ui';

export function ImportConnectionsScreen() {
  const { t } = useTranslation('shell');
  return (
    <Screen>
      <Header title={t('routes.ImportConnections')} leading="back" />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../components/ui';

export function ConnectionEditorScreen() {
  const { t } = useTranslation('shell');
  return (
    <Screen>
      <Header title={t('routes.ConnectionEditor')} leading="back" />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { SessionHeader } from '../../components/SessionHeader';
import { Screen } from '../../components/ui';

export function PubSubScreen() {
  const { t } = useTranslation('shell');
  return (
    <Screen>
      <SessionHeader title={t('routes.PubSub')} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { SessionHeader } from '../../components/SessionHeader';
import { Screen } from '../../components/ui';

export function AnalysisScreen() {
  const { t } = useTranslation('shell');
  return (
    <Screen>
      <SessionHeader title={t('routes.Analysis')} />
    </Screen>
  );
}

import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  markCode,
} from '../../../components/ui';
import { type ErrorInfo, isDenial } from '../../../lib/errors';
import type { Tab } from '../tabs';

const COMMAND_BY_TAB: Record<Tab, string> = {
  overview: 'INFO',
  slowLog: 'SLOWLOG GET',
  clients: 'CLIENT LIST',
  config: 'CONFIG GET',
};

interface TabErrorProps {
  tab: Tab;
  error: ErrorInfo;
  isInline?: boolean;
  onRetry: () => unknown;
}

/** Explains why `tab` has no content, and names the command if it is denied. */
export function TabError({ tab, error, isInline, onRetry }: TabErrorProps) {
  const { t } = useTranslation(['server', 'common']);
  if (!isDenial(error)) {
    return (
      <ErrorState
        title={t(`failed.${tab}`)}
        error={error}
        isInline={isInline}
        onRetry={onRetry}
      />
    );
  }
  const reason = error.code === 'connection.denied' ? 'byAcl' : 'disabled';
  return (
    <EmptyState
      icon={ShieldX}
      iconColor="secondaryText"
      title={t(`denied.${tab}`)}
      message={t(`denied.${reason}`, {
        command: markCode(COMMAND_BY_TAB[tab]),
      })}
      detail={error.detail}
      isInline={isInline}
    >
      <Button variant="secondary" label={t('common:retry')} onPress={onRetry} />
    </EmptyState>
  );
}

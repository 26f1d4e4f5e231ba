import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  markCode,
} from '../../../components/ui';
import { type ErrorInfo, isDenial } from '../../../lib/errors';

export interface FailureTexts {
  /** The command that the content needs, such as `CLIENT LIST`. */
  command: string;
  deniedTitle: string;
  failedTitle: string;
}

interface TabErrorProps extends FailureTexts {
  error: ErrorInfo;
  isInline?: boolean;
  onRetry: () => unknown;
}

/** Explains why a tab has no content, and names the command if it is denied. */
export function TabError({
  command,
  deniedTitle,
  failedTitle,
  error,
  isInline,
  onRetry,
}: TabErrorProps) {
  const { t } = useTranslation(['server', 'common']);
  if (!isDenial(error)) {
    return (
      <ErrorState
        title={failedTitle}
        error={error}
        isInline={isInline}
        onRetry={onRetry}
      />
    );
  }
  const reason = error.code === 'connection.denied' ? 'byAcl' : 'disabled';
  const denial = t(`denied.${reason}`, { command: markCode(command) });
  return (
    <EmptyState
      icon={ShieldX}
      iconColor="secondaryText"
      title={deniedTitle}
      message={reason === 'byAcl' ? `${denial} ${t('denied.advice')}` : denial}
      detail={error.detail}
      isInline={isInline}
    >
      <Button variant="secondary" label={t('common:retry')} onPress={onRetry} />
    </EmptyState>
  );
}

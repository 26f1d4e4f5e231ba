import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorInfo } from '../../lib/errors';
import { ErrorState } from '../ui';

interface CrashStateProps {
  error: ErrorInfo;
  onRetry: () => void;
  children?: ReactNode;
}

/** What an error boundary shows. */
export function CrashState({ error, ...props }: CrashStateProps) {
  const { t } = useTranslation('shell');
  const crash: ErrorInfo = { code: 'shell.crashed', detail: error.detail };
  return <ErrorState title={t('crashTitle')} error={crash} {...props} />;
}

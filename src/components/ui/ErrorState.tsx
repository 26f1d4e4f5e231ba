import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../lib/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './Touchable';

interface ErrorStateProps {
  /** An ErrorInfo or anything thrown. */
  error: unknown;
  title?: string;
  /** The server refused the command, or does not have it. */
  isDenied?: boolean;
  isInline?: boolean;
  onRetry?: PressHandler;
  /** Further buttons. */
  children?: ReactNode;
}

export function ErrorState({
  error,
  title,
  isDenied = false,
  isInline,
  onRetry,
  children,
}: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isDenied ? ShieldX : TriangleAlert}
      iconColor={isDenied ? 'secondaryText' : 'dangerText'}
      title={
        title ?? t(isDenied ? 'errorState.deniedTitle' : 'errorState.title')
      }
      isInline={isInline}
      {...describeError(error)}
    >
      {onRetry && (
        <Button
          label={t('retry')}
          variant={isDenied ? 'secondary' : 'primary'}
          onPress={onRetry}
        />
      )}
      {children}
    </EmptyState>
  );
}

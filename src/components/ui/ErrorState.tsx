import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsExplainedByBanner } from '../../contexts/BannerErrorContext';
import { describeError } from '../../lib/describeError';
import { type ErrorCode, toErrorInfo } from '../../lib/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './Touchable';

/** These end by themselves, and the session's banner follows within a round trip. */
const NOT_READY_CODES: readonly ErrorCode[] = [
  'connection.loading',
  'connection.busy',
  'connection.primaryDown',
  'cluster.down',
];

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
  const isNotReady = NOT_READY_CODES.includes(toErrorInfo(error).code);
  const isInformational = isDenied || isNotReady;
  const failureIcon = isDenied ? ShieldX : TriangleAlert;
  const icon = isNotReady ? Hourglass : failureIcon;
  const { message, detail } = describeError(error);
  const isExplained = useIsExplainedByBanner(error);
  return (
    <EmptyState
      icon={isExplained ? undefined : icon}
      iconColor={isInformational ? 'secondaryText' : 'dangerText'}
      title={
        title ?? t(isDenied ? 'errorState.deniedTitle' : 'errorState.title')
      }
      isInline={isInline}
      message={isExplained ? undefined : message}
      detail={detail}
    >
      {onRetry && (
        <Button
          label={t('retry')}
          variant={isInformational ? 'secondary' : 'primary'}
          onPress={onRetry}
        />
      )}
      {children}
    </EmptyState>
  );
}

import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../lib/describeError';
import { type ErrorCode, toErrorInfo } from '../../lib/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './Touchable';

/** The session's banner explains these, so the screen below it stays calm. */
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
  const isCalm = isDenied || isNotReady;
  const failureIcon = isDenied ? ShieldX : TriangleAlert;
  const failureTitle =
    title ?? t(isDenied ? 'errorState.deniedTitle' : 'errorState.title');
  return (
    <EmptyState
      icon={isNotReady ? Hourglass : failureIcon}
      iconColor={isCalm ? 'secondaryText' : 'dangerText'}
      title={isNotReady ? t('notReady', { ns: 'connection' }) : failureTitle}
      isInline={isInline}
      {...describeError(error)}
    >
      {onRetry && (
        <Button
          label={t('retry')}
          variant={isCalm ? 'secondary' : 'primary'}
          onPress={onRetry}
        />
      )}
      {children}
    </EmptyState>
  );
}

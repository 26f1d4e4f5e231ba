import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  ScreenScrollView,
  SkeletonRows,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import {
  type Endpoint,
  formatEndpoint,
} from '../../../lib/connection/Connector';
import type { ErrorInfo } from '../../../lib/errors';
import type { ServerStatus } from '../../../lib/server/ServerStatus';
import type { PollResult } from '../../../lib/server/StatusReader';
import { selectIsConnected } from '../../../store/selectors';
import { formatShortDateTime } from '../formatFigure';
import { useStaleness } from '../hooks/useStaleness';
import { useServerStatus } from '../hooks/useServerStatus';
import { StaleLabel } from './StaleLabel';
import { TabError } from './TabError';

export interface ShownStatus extends ServerStatus {
  reading: PollResult;
  /** The chosen cluster node. Undefined stands for all nodes, or the only server. */
  address?: string;
  /** False if the figures have stopped updating. */
  isLive: boolean;
}

interface StatusContentProps {
  node?: Endpoint;
  children: (status: ShownStatus) => ReactNode;
  /** Follows the content or the error, but not the loading state. */
  footer?: ReactNode;
}

function findNodeError(
  { nodes }: PollResult,
  address?: string,
): ErrorInfo | undefined {
  if (address === undefined) return undefined;
  const node = nodes.find((item) => item.address === address);
  return node ? node.error : { code: 'server.nodeGone' };
}

/** Polls the server, and renders its status or the loading, stale, denied or failed state. */
export function StatusContent({ node, children, footer }: StatusContentProps) {
  const { t } = useTranslation('server');
  const isConnected = useAppSelector(selectIsConnected);
  const { status, reload } = useServerStatus();
  const { reading, error } = status;
  const { isStale, showsNotice } = useStaleness(reading?.atMs);
  const address = node && formatEndpoint(node);

  const renderError = (cause: ErrorInfo) => (
    <>
      <TabError
        isInline
        command="INFO"
        deniedTitle={t('overview.denied')}
        failedTitle={t('overview.failed')}
        error={cause}
        onRetry={reload}
      />
      {footer}
    </>
  );

  const renderStaleNotice = ({ atMs }: PollResult) => {
    if (isConnected && error) {
      const title = t('stale', { time: formatShortDateTime(atMs) });
      return <ErrorNotice title={title} error={error} onRetry={reload} />;
    }
    return (showsNotice || !isConnected) && <StaleLabel atMs={atMs} />;
  };

  const renderContent = () => {
    if (reading === undefined) {
      if (!isConnected) return renderError({ code: 'connection.notConnected' });
      return error ? renderError(error) : <SkeletonRows rowCount={8} />;
    }
    const nodeError = findNodeError(reading, address);
    if (nodeError) return renderError(nodeError);
    const isLive = isConnected && !error && !isStale;
    return (
      <>
        {renderStaleNotice(reading)}
        {children({ ...status, reading, address, isLive })}
        {footer}
      </>
    );
  };

  return <ScreenScrollView>{renderContent()}</ScreenScrollView>;
}

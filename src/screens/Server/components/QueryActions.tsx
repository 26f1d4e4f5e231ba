import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import { useShare } from '../../../components/useShare';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsCluster } from '../../../hooks/useIsCluster';
import { formatEndpoint } from '../../../lib/connection/Connector';
import { formatDateTime } from '../../../lib/format';
import type { ServerTabName } from '../../../lib/server/ServerLocation';
import type { NodeResult } from '../../../store/queries/defineNodeQuery';
import {
  selectActiveConnectionName,
  selectIsConnected,
} from '../../../store/selectors';

interface QueryActionsProps<Content> {
  tab: ServerTabName;
  query: {
    data?: NodeResult<Content>;
    isRefreshing: boolean;
    reload: () => Promise<void>;
  };
  /** Returns the plain text that Share exports. It must hold no secret. */
  formatReport: (content: Content) => string;
}

/** Refresh and Share, for a tab that shows one node's reply. */
export function QueryActions<Content>({
  tab,
  query: { data, isRefreshing, reload },
  formatReport,
}: QueryActionsProps<Content>) {
  const { t } = useTranslation(['server', 'common']);
  const share = useShare();
  const isCluster = useIsCluster();
  const isConnected = useAppSelector(selectIsConnected);
  const name = useAppSelector(selectActiveConnectionName);

  const shareResult = ({ endpoint, content }: NodeResult<Content>) => {
    const title = t('shareTitle', { tab: t(`tabs.${tab}`), name });
    const heading = [
      title,
      ...(isCluster ? [formatEndpoint(endpoint)] : []),
      formatDateTime(Date.now()),
    ].join('\n');
    return share({ title, text: `${heading}\n\n${formatReport(content)}\n` });
  };

  return (
    <>
      <IconButton
        icon={RefreshCw}
        label={t('common:refresh')}
        isDisabled={!isConnected || isRefreshing}
        onPress={reload}
      />
      <IconButton
        icon={Share}
        label={t('common:share')}
        isDisabled={data === undefined}
        onPress={() => data && shareResult(data)}
      />
    </>
  );
}

import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, Notice } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCanPoll } from '../../../hooks/useCanPoll';
import {
  type GetPollDelay,
  useServerQuery,
} from '../../../hooks/useServerQuery';
import { useWorkspace } from '../../../hooks/useSession';
import {
  type ClientListing,
  getClientPollDelayMs,
} from '../../../lib/clients/ClientMonitor';
import { formatSize } from '../../../lib/format';
import { CLIENT_LINE_BYTES } from '../../../lib/server/clients';
import type { NodeResult } from '../../../store/queries/defineNodeQuery';
import { clientsQuery } from '../../../store/queries/nodeQueries';
import { spacing } from '../../../theme';
import { QueryActions } from '../components/QueryActions';
import { QueryContent } from '../components/QueryContent';
import { formatTime } from '../formatFigure';
import type { ServerTab, TabProps } from '../ServerTab';
import { ClientList } from './ClientList';

const getPollDelayMs: GetPollDelay<NodeResult<ClientListing>> = (
  data,
  hasFailed,
) => (data && !hasFailed ? getClientPollDelayMs(data.content) : null);

function formatClients({ reading }: ClientListing): string {
  return reading?.clients.map(({ line }) => line).join('\n') ?? '';
}

function ClientsActions({ node }: TabProps) {
  const { data, reload } = useServerQuery(clientsQuery, { node });
  return (
    <QueryActions
      tab="clients"
      query={{
        data: data?.content.reading && data,
        // The button would flicker with each poll.
        isRefreshing: false,
        reload,
      }}
      formatReport={formatClients}
    />
  );
}

interface ClientsProps extends NodeResult<ClientListing> {
  initialQuery?: string;
  reload: () => Promise<void>;
}

function Clients({ content, ...props }: ClientsProps) {
  const { t } = useTranslation('clients');
  const { clientMonitor } = useWorkspace();
  const { clientCount = 0, isLarge, reading } = content;
  const size = formatSize(clientCount * CLIENT_LINE_BYTES);
  const loadList = useAsyncAction(() => {
    clientMonitor.allowLargeRead(props.endpoint);
    return props.reload();
  });

  if (reading === undefined) {
    return (
      <EmptyState
        icon={Users}
        title={t('count', { count: clientCount })}
        message={t('large.message', { size })}
      >
        <Button
          label={t('large.load')}
          isLoading={loadList.isPending}
          onPress={() => loadList.run()}
        />
      </EmptyState>
    );
  }
  const time = formatTime(reading.atMs);
  return (
    <>
      {isLarge && (
        <Notice
          message={t('large.listedAt', { time, size, count: clientCount })}
          action={{
            label: t(loadList.isPending ? 'large.loading' : 'large.reload'),
            onPress: () => loadList.run(),
          }}
          style={styles.notice}
        />
      )}
      <ClientList reading={reading} {...props} />
    </>
  );
}

function ClientsContent({ node, client }: TabProps) {
  const { t } = useTranslation('clients');
  const getDelayMs = useCanPoll() ? getPollDelayMs : undefined;
  const query = useServerQuery(clientsQuery, { node }, getDelayMs);
  return (
    <QueryContent
      query={query}
      command="CLIENT LIST"
      deniedTitle={t('denied')}
      failedTitle={t('failed')}
    >
      {(data) => (
        <Clients {...data} initialQuery={client} reload={query.reload} />
      )}
    </QueryContent>
  );
}

export const clientsTab: ServerTab = {
  Content: ClientsContent,
  Actions: ClientsActions,
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

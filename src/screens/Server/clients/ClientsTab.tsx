import { useTranslation } from 'react-i18next';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { clientsQuery } from '../../../store/queries/nodeQueries';
import { QueryActions } from '../components/QueryActions';
import { QueryContent } from '../components/QueryContent';
import type { ServerTab, TabProps } from '../ServerTab';
import { ClientList } from './ClientList';

function ClientsActions({ node }: TabProps) {
  const query = useServerQuery(clientsQuery, { node });
  return (
    <QueryActions
      tab="clients"
      query={query}
      formatReport={(clients) => clients.map(({ line }) => line).join('\n')}
    />
  );
}

function ClientsContent({ node, client }: TabProps) {
  const { t } = useTranslation('clients');
  const query = useServerQuery(clientsQuery, { node });
  return (
    <QueryContent
      query={query}
      command="CLIENT LIST"
      deniedTitle={t('denied')}
      failedTitle={t('failed')}
    >
      {({ content, endpoint }) => (
        <ClientList
          clients={content}
          endpoint={endpoint}
          initialQuery={client}
          reload={query.reload}
        />
      )}
    </QueryContent>
  );
}

export const clientsTab: ServerTab = {
  Content: ClientsContent,
  Actions: ClientsActions,
};

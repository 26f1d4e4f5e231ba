import { useTranslation } from 'react-i18next';
import { useServerQuery } from '../../../hooks/useServerQuery';
import type { ConfigParameter } from '../../../lib/server/configuration';
import { configQuery } from '../../../store/queries/nodeQueries';
import { QueryActions } from '../components/QueryActions';
import { QueryContent } from '../components/QueryContent';
import type { ServerTab, TabProps } from '../ServerTab';
import { ConfigList } from './ConfigList';

function formatParameters(parameters: ConfigParameter[]): string {
  return parameters
    .map(({ name, displayValue }) => `${name} ${displayValue}`)
    .join('\n');
}

function ConfigActions({ node }: TabProps) {
  const query = useServerQuery(configQuery, { node });
  return (
    <QueryActions tab="config" query={query} formatReport={formatParameters} />
  );
}

function ConfigContent({ node, parameter }: TabProps) {
  const { t } = useTranslation('config');
  const query = useServerQuery(configQuery, { node });
  return (
    <QueryContent
      query={query}
      command="CONFIG GET"
      deniedTitle={t('denied')}
      failedTitle={t('failed')}
    >
      {({ content, endpoint }) => (
        <ConfigList
          parameters={content}
          endpoint={endpoint}
          initialQuery={parameter}
          reload={query.reload}
        />
      )}
    </QueryContent>
  );
}

export const configTab: ServerTab = {
  Content: ConfigContent,
  Actions: ConfigActions,
};

import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../components/ui';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useServerQuery } from '../../../hooks/useServerQuery';
import type { UserDenials } from '../../../lib/access/aclLog';
import type { AclUser } from '../../../lib/access/aclUsers';
import { formatDateTime } from '../../../lib/format';
import {
  aclUsersQuery,
  denialsQuery,
} from '../../../store/queries/nodeQueries';
import { combineQueries } from '../combineQueries';
import { QueryActions } from '../components/QueryActions';
import { QuerySection } from '../components/QuerySection';
import { EntrySections } from '../components/EntrySections';
import type { ServerTab, TabProps } from '../ServerTab';
import { DenialList } from './DenialList';
import { describeDenial } from './describeAccess';
import { UserRow } from './UserRow';

function formatAccess(groups: UserDenials[] = [], users: AclUser[] = []) {
  const denialLines = groups
    .flatMap(({ denials }) => denials)
    .map((denial) =>
      [
        formatDateTime(denial.atMs),
        denial.username,
        `${denial.count}×`,
        denial.clientAddress,
        describeDenial(denial),
      ].join('  '),
    );
  const userLines = users.map(({ name, rules }) => `user ${name} ${rules}`);
  return [...denialLines, '', ...userLines].join('\n').trim();
}

function AccessActions({ node }: TabProps) {
  const denials = useServerQuery(denialsQuery, { node });
  const users = useServerQuery(aclUsersQuery, { node });
  return (
    <QueryActions
      tab="access"
      query={combineQueries(denials, users)}
      formatReport={() =>
        formatAccess(denials.data?.content, users.data?.content)
      }
    />
  );
}

function AccessContent({ node }: TabProps) {
  const { t } = useTranslation('access');
  const denials = useServerQuery(denialsQuery, { node });
  const users = useServerQuery(aclUsersQuery, { node });
  const refreshControl = useRefreshControl(
    combineQueries(denials, users).reload,
  );

  return (
    <EntrySections
      entries={users.data?.content ?? []}
      getKey={({ name }) => name}
      renderEntry={(user) => <UserRow user={user} />}
      refreshControl={refreshControl}
    >
      <QuerySection
        title={t('denials.title')}
        command="ACL LOG"
        query={denials}
      >
        {(groups) => <DenialList groups={groups} />}
      </QuerySection>
      <QuerySection title={t('users.title')} command="ACL LIST" query={users}>
        {({ length }) => (
          <SectionLabel title={t('users.count', { count: length })} />
        )}
      </QuerySection>
    </EntrySections>
  );
}

export const accessTab: ServerTab = {
  Content: AccessContent,
  Actions: AccessActions,
};

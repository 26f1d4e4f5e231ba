import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import {
  CardColumns,
  ExpandableRows,
  ListRow,
  SectionLabel,
  Text,
  useExpandableItems,
} from '../../../components/ui';
import { useSession } from '../../../hooks/useSession';
import type { Denial, UserDenials } from '../../../lib/access/aclLog';
import { formatRelativeTime } from '../../../lib/format';
import { getCallerName } from '../../../lib/server/Call';
import { NoteCard } from '../components/NoteCard';
import { useShowLocation } from '../hooks/useShowLocation';
import { describeDenial } from './describeAccess';

/** A client that guesses user names fills the log with a user for each entry. */
const INITIAL_USER_COUNT = 5;

function DenialRow({ denial }: { denial: Denial }) {
  const { t } = useTranslation(['access', 'clients']);
  const session = useSession();
  const showLocation = useShowLocation();
  const { reason, count, atMs, clientName } = denial;
  const client = getCallerName(denial);
  const source = session.isOwnClient(clientName) ? t('clients:own') : client;
  return (
    <ListRow
      title={
        <Text
          variant={reason === 'auth' ? 'heading' : 'data'}
          numberOfLines={2}
        >
          {describeDenial(denial)}
        </Text>
      }
      subtitle={[source, formatRelativeTime(atMs, Date.now())]
        .filter(Boolean)
        .join(' · ')}
      figures={
        <Text variant="label" weight="semibold">
          {t('denials.count', { count })}
        </Text>
      }
      hasChevron
      onPress={() => showLocation({ tab: 'clients', client })}
    />
  );
}

export function DenialList({ groups }: { groups: readonly UserDenials[] }) {
  const { t } = useTranslation('access');
  const { shownItems, showMoreButton } = useExpandableItems(
    groups,
    INITIAL_USER_COUNT,
  );
  return (
    <>
      <SectionLabel title={t('denials.title')} />
      {groups.length === 0 && <NoteCard message={t('denials.empty')} />}
      {groups.length > 0 && (
        <CardColumns>
          {shownItems.map(({ username, denials }) => (
            <ExpandableRows
              key={username}
              heading={
                <ListRow
                  icon={UserX}
                  title={username}
                  value={t('denials.total', {
                    count: denials.reduce((sum, { count }) => sum + count, 0),
                  })}
                />
              }
              items={denials}
              initialCount={4}
              renderRow={(denial) => (
                <DenialRow
                  key={`${denial.reason} ${denial.object}`}
                  denial={denial}
                />
              )}
            />
          ))}
        </CardColumns>
      )}
      {showMoreButton}
    </>
  );
}

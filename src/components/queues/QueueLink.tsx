import { useNavigation } from '@react-navigation/native';
import ListTodo from 'lucide-react-native/icons/list-todo';
import { useTranslation } from 'react-i18next';
import { useServerQuery } from '../../hooks/useServerQuery';
import { mayBelongToQueue } from '../../lib/bullmq/findQueues';
import { splitQueueId } from '../../lib/bullmq/layout';
import type { ByteString } from '../../lib/bytes/byteString';
import { formatName } from '../../lib/bytes/nameText';
import { queueOfKeyQuery } from '../../store/queries/queueQueries';
import { ListRow, RowGroup } from '../ui';

interface QueueLinkProps {
  keyName: ByteString;
  /** The loaded fields of a hash, by which a job is recognized. */
  fieldNames?: ByteString[];
}

/** Leads from a key to its BullMQ queue. Renders nothing for other keys. */
export function QueueLink({ keyName, fieldNames }: QueueLinkProps) {
  const { t } = useTranslation('queues');
  const navigation = useNavigation();
  const { data: queue } = useServerQuery(
    queueOfKeyQuery,
    mayBelongToQueue(keyName, fieldNames) ? keyName : undefined,
  );
  if (!queue) return null;
  return (
    <RowGroup>
      <ListRow
        icon={ListTodo}
        title={formatName(splitQueueId(queue).name)}
        subtitle={t('link')}
        hasChevron
        onPress={() => navigation.navigate('Queue', { queue })}
      />
    </RowGroup>
  );
}

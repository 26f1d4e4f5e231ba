import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { EntrySheet } from '../../../components/streams/EntrySheet';
import {
  Button,
  ErrorNotice,
  markCode,
  Notice,
  SheetLayout,
  SkeletonRows,
} from '../../../components/ui';
import { useServerQuery } from '../../../hooks/useServerQuery';
import type { ByteString } from '../../../lib/bytes/byteString';
import type { EntryId } from '../../../lib/streams/entryId';
import { streamEntryQuery } from '../../../store/queries/streamQueries';

interface PendingEntrySheetProps {
  keyName: ByteString;
  id: EntryId;
  onClose: () => void;
}

export function PendingEntrySheet({ id, ...props }: PendingEntrySheetProps) {
  const { t } = useTranslation(['streams', 'collections', 'common']);
  const { data, error, isLoading, reload } = useServerQuery(streamEntryQuery, {
    key: props.keyName,
    id,
  });
  if (data) return <EntrySheet {...props} entry={data} />;

  return (
    <SheetLayout
      title={t('collections:stream.editTitle')}
      message={markCode(id)}
      buttons={
        <Button
          label={t('common:close')}
          variant="secondary"
          onPress={props.onClose}
        />
      }
    >
      {isLoading && <SkeletonRows rowCount={3} />}
      {error && <ErrorNotice error={error} onRetry={reload} />}
      {data === null && (
        <Notice
          icon={Trash}
          title={t('pending.deleted')}
          message={t('pending.deletedMessage')}
        />
      )}
    </SheetLayout>
  );
}

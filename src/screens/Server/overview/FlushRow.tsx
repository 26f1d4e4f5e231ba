import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Spinner } from '../../../components/ui';
import { useIsCluster } from '../../../hooks/useIsCluster';
import { useSession } from '../../../hooks/useSession';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { useFlush } from './useFlush';

export function FlushRow() {
  const { t } = useTranslation('server');
  const { dbIndex } = useSession();
  const isCluster = useIsCluster();
  const canWrite = useCanWrite();
  const flush = useFlush();
  const description = t(
    isCluster ? 'flush.descriptionCluster' : 'flush.description',
    { dbIndex },
  );
  return (
    <RowGroup>
      <ListRow
        aria-label={t('flush.action')}
        accessibilityHint={description}
        icon={Trash2}
        color="dangerText"
        title={t('flush.action')}
        subtitle={description}
        trailing={flush.isPending && <Spinner />}
        isDisabled={!canWrite}
        onPress={() => flush.run()}
      />
    </RowGroup>
  );
}

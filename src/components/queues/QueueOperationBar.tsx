import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWorkspace } from '../../hooks/useSession';
import { BottomBar } from '../ui';
import { ProgressRow } from './ProgressRow';

/** The running queue operation. Renders nothing if there is none. */
export function QueueOperationBar() {
  const { t } = useTranslation(['queueOperations', 'common']);
  const { queueJob } = useWorkspace();
  const operation = useAppSelector((state) => state.queueOperation);
  if (operation === null) return null;
  return (
    <BottomBar>
      <ProgressRow
        title={operation.title}
        detail={t('progress', { ...operation })}
        fraction={operation.doneCount / operation.totalCount}
        stopLabel={t('common:cancel')}
        onStop={() => queueJob.abort()}
      />
    </BottomBar>
  );
}

import { useTranslation } from 'react-i18next';
import { BottomBar, Button } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { cancelJob } from '../../../store/bulkJobThunks';

export function CancelJobBar() {
  const { t } = useTranslation(['bulk', 'common']);
  const dispatch = useAppDispatch();
  const isCancelling = useAppSelector((state) => state.bulk.isCancellingJob);
  return (
    <BottomBar isNarrow>
      <Button
        variant="secondary"
        label={isCancelling ? t('job.cancelling') : t('common:cancel')}
        isDisabled={isCancelling}
        onPress={() => dispatch(cancelJob())}
      />
    </BottomBar>
  );
}

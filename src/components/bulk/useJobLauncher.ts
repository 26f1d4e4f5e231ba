import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatOutcomes,
  getJobTitle,
  isForeignJob,
  listOutcomes,
} from './describeJob';
import { showErrorToast, showToast } from '../ui';
import { isSuccessful } from '../../lib/bulk/JobReport';
import type { AppThunk } from '../../store/AppThunk';
import { bulkDraftChanged, type BulkJob } from '../../store/bulkSlice';
import { useAppDispatch, useAppStore } from '../../hooks/useAppStore';
import { useOpenSection } from '../../hooks/useOpenSection';

export type LaunchJob = ReturnType<typeof useJobLauncher>;

/**
 * The returned function runs a job's thunk and never rejects. A toast reports
 * the result, unless the caller shows it and is on screen. Resolves with
 * true if the job finished without a failure.
 */
export function useJobLauncher({ showsResult = false } = {}) {
  const { t } = useTranslation('bulk');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const openSection = useOpenSection();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const announceResult = (job: BulkJob) => {
    const isSuccess = isSuccessful(job.report);
    const openResult = () => {
      dispatch(bulkDraftChanged({ tab: job.kind }));
      openSection('Bulk');
    };
    // The navigation object of an unmounted screen is no longer usable.
    const canOpenResult = !isSuccess && isMounted.current;
    showToast({
      tone: isSuccess ? 'success' : 'danger',
      message: t('job.summary', {
        title: getJobTitle(job),
        counts: formatOutcomes(listOutcomes(job)),
        target: t('job.target', { ...job.target }),
        context: isForeignJob(job, store.getState().session.active)
          ? 'foreign'
          : undefined,
      }),
      action: canOpenResult
        ? { label: t('job.details'), onPress: openResult }
        : undefined,
    });
  };

  return async (startJob: AppThunk<Promise<BulkJob>>): Promise<boolean> => {
    try {
      const job = await dispatch(startJob);
      const isOnScreen = isMounted.current && navigation.isFocused();
      if (!showsResult || !isOnScreen) announceResult(job);
      return isSuccessful(job.report);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}

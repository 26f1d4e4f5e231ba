import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import {
  markCode,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useSession } from '../../../hooks/useSession';
import { fetchExactSize } from '../../../lib/analysis/keyInspection';
import type { KeyUsage } from '../../../lib/analysis/KeyStatistics';
import { formatName } from '../../../lib/bytes/nameText';
import { keyMeasured } from '../../../store/analysisSlice';

/** The returned function replaces the sampled size of a largest key with its exact one. */
export function useMeasureKey() {
  const { t } = useTranslation('analysis');
  const dispatch = useAppDispatch();
  const session = useSession();
  const confirm = useConfirm();

  return async (usage: KeyUsage) => {
    const { key } = usage;
    try {
      const byteCount = await fetchExactSize(session.main, usage, (count) =>
        confirm({
          icon: Ruler,
          title: t('measure.title', { count }),
          message: t('measure.message', { name: markCode(formatName(key)) }),
          confirmLabel: t('measure.confirm'),
        }),
      );
      if (byteCount === null) showToast({ message: t('measure.gone') });
      else if (byteCount) dispatch(keyMeasured({ key, byteCount }));
    } catch (error) {
      showErrorToast(error);
    }
  };
}

import Eraser from 'lucide-react-native/icons/eraser';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton, showToast } from '../../../components/ui';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import { useShare } from '../../../components/useShare';
import { formatTranscript } from '../../../lib/cli/cliHistory';
import { saveTranscript } from '../../../store/cliThunks';
import { selectActiveConnectionName } from '../../../store/selectors';

/** The header's Export and Clear buttons. */
export function CliActions() {
  const { t } = useTranslation(['cli', 'common']);
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const workspace = useWorkspace();
  const share = useShare();
  const items = useAppSelector((state) => state.cli.items);
  const name = useAppSelector(selectActiveConnectionName);

  const exportTranscript = () => {
    const title = t('exportTitle', { name });
    const entries = items.map((item) => item.entry);
    const text = formatTranscript(entries, {
      heading: title,
      truncationNote: t('exportText.truncated'),
    });
    return share({ title, text });
  };
  const clearTranscript = () => {
    dispatch(saveTranscript(workspace, []));
    const restoreTranscript = () =>
      dispatch(
        saveTranscript(workspace, [...items, ...store.getState().cli.items]),
      );
    showToast({
      message: t('cleared'),
      action: { label: t('common:undo'), onPress: restoreTranscript },
    });
  };

  const isDisabled = items.length === 0;
  return (
    <>
      <IconButton
        icon={Share}
        label={t('export')}
        isDisabled={isDisabled}
        onPress={exportTranscript}
      />
      <IconButton
        icon={Eraser}
        label={t('common:clear')}
        isDisabled={isDisabled}
        onPress={clearTranscript}
      />
    </>
  );
}

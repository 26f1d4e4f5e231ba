import Eraser from 'lucide-react-native/icons/eraser';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import { useAppSelector, useAppStore } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import { useShare } from '../../../components/useShare';
import { formatFeed } from '../../../lib/pubsub/feedText';
import { selectActiveConnection } from '../../../store/selectors';

/** The header's Pause, Export and Clear buttons. */
export function FeedActions() {
  const { t } = useTranslation(['pubsub', 'common']);
  const store = useAppStore();
  const workspace = useWorkspace();
  const share = useShare();
  const isPaused = useAppSelector(({ pubSub }) => pubSub.feed.isPaused);
  const hasItems = useAppSelector(({ pubSub }) => pubSub.feed.items.length > 0);
  const hasWaitingItems = useAppSelector(
    ({ pubSub }) => pubSub.feed.waitingCount > 0,
  );

  const exportFeed = () => {
    const state = store.getState();
    const title = t('exportTitle', {
      name: selectActiveConnection(state)?.name,
    });
    const text = formatFeed(state.pubSub.feed.items, {
      heading: title,
      gapNote: t('gap'),
    });
    return share({ title, text });
  };

  return (
    <>
      <IconButton
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'resume' : 'pause')}
        isSelected={isPaused}
        onPress={() => workspace.feed?.setPaused(!isPaused)}
      />
      <IconButton
        icon={Share}
        label={t('export')}
        isDisabled={!hasItems}
        onPress={exportFeed}
      />
      <IconButton
        icon={Eraser}
        label={t('common:clear')}
        isDisabled={!hasItems && !hasWaitingItems}
        onPress={() => workspace.feed?.clear()}
      />
    </>
  );
}

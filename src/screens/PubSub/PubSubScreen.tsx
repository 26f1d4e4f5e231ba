import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionHeader } from '../../components/SessionHeader';
import { Screen } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useWorkspace } from '../../hooks/useSession';
import { openPubSub } from '../../store/pubSubThunks';
import { Feed } from './components/Feed';
import { FeedActions } from './components/FeedActions';
import { PublishBar } from './components/PublishBar';

export function PubSubScreen() {
  const { t } = useTranslation('pubsub');
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  useLayoutEffect(() => {
    dispatch(openPubSub(workspace));
  }, [dispatch, workspace]);

  return (
    <Screen>
      <SessionHeader title={t('title')} actions={<FeedActions />} />
      <Feed />
      <PublishBar />
    </Screen>
  );
}

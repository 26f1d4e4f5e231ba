import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STREAM_VIEW } from '../../components/keyDetail/collection/collectionViews';
import { ElementRow } from '../../components/keyDetail/collection/ElementRow';
import { KeyTitle } from '../../components/keyDetail/KeyTitle';
import { LoadingContent } from '../../components/queues/LoadingContent';
import { PagedList } from '../../components/queues/PagedList';
import { SessionHeader } from '../../components/SessionHeader';
import { EntrySheet } from '../../components/streams/EntrySheet';
import {
  BottomBar,
  Button,
  EmptyState,
  ErrorNotice,
  Notice,
  Screen,
  useSheet,
} from '../../components/ui';
import type { StreamEntry } from '../../lib/values/stream';
import type { ScreenProps } from '../../routes';
import { useFollowedEntries } from './useFollowedEntries';

export function StreamFollowScreen({ route }: ScreenProps<'StreamFollow'>) {
  const { t } = useTranslation('streams');
  const { keyName } = route.params;
  const showSheet = useSheet();
  const [isPaused, setIsPaused] = useState(false);
  const { entries, hasGap, isFollowing, error, reload, removeEntry } =
    useFollowedEntries(keyName, isPaused);
  const status = isFollowing ? 'live' : 'paused';

  const openEntry = (entry: StreamEntry) =>
    showSheet((close) => (
      <EntrySheet
        keyName={keyName}
        entry={entry}
        onDeleted={() => removeEntry(entry.id)}
        onClose={() => close()}
      />
    ));

  const header = error ? (
    <ErrorNotice error={error} onRetry={reload} />
  ) : (
    <Notice
      icon={isFollowing ? Radio : Pause}
      title={t(`follow.${status}`)}
      message={t(`follow.${status}Message`)}
    />
  );
  const footer = (
    <>
      {entries?.length === 0 && (
        <EmptyState
          isInline
          title={t('follow.emptyTitle')}
          message={t('follow.emptyMessage')}
        />
      )}
      {hasGap && (
        <EmptyState
          isInline
          title={t('follow.gapTitle')}
          message={t('follow.gapMessage')}
        />
      )}
    </>
  );

  return (
    <Screen>
      <SessionHeader title={<KeyTitle keyName={keyName} />} leading="back" />
      {entries ? (
        <PagedList
          rows={entries}
          pageIndex={0}
          header={header}
          footer={footer}
          renderRow={(entry) => (
            <ElementRow
              {...STREAM_VIEW.summarize(entry)}
              type="stream"
              wholeByteCount={entry.excerpt?.byteCount}
              onPress={() => openEntry(entry)}
            />
          )}
          onRefresh={reload}
        />
      ) : (
        <LoadingContent
          error={error}
          errorTitle={t('follow.failed')}
          onRetry={reload}
        />
      )}
      {entries && (
        <BottomBar>
          <Button
            variant={isPaused ? 'primary' : 'secondary'}
            icon={isPaused ? Play : Pause}
            label={t(isPaused ? 'follow.resume' : 'follow.pause')}
            onPress={() => setIsPaused(!isPaused)}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

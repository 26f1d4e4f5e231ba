import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { LoadingContent } from '../../components/queues/LoadingContent';
import { PagedList } from '../../components/queues/PagedList';
import { Pager } from '../../components/queues/Pager';
import { RefreshButton } from '../../components/queues/RefreshButton';
import { SessionHeader } from '../../components/SessionHeader';
import {
  EmptyState,
  IconButton,
  Screen,
  SkeletonRows,
  useSheet,
} from '../../components/ui';
import { useCanWrite } from '../../hooks/useCanWrite';
import { formatName } from '../../lib/bytes/nameText';
import type { PendingEntry } from '../../lib/streams/groupSnapshot';
import type { Consumer } from '../../lib/streams/groupState';
import type { ScreenProps } from '../../routes';
import { GroupSummary } from './components/GroupSummary';
import { PendingActionBar } from './components/PendingActionBar';
import { PendingEntrySheet } from './components/PendingEntrySheet';
import { PendingHeader } from './components/PendingHeader';
import { PendingRow } from './components/PendingRow';
import { useGroupActions } from './hooks/useGroupActions';
import { useGroupView } from './hooks/useGroupView';

export function ConsumerGroupScreen({ route }: ScreenProps<'ConsumerGroup'>) {
  const { t } = useTranslation('streams');
  const { keyName, groupName } = route.params;
  const address = { key: keyName, group: groupName };
  const showSheet = useSheet();
  const canWrite = useCanWrite();
  const view = useGroupView(address);
  const { snapshot, page, error, pageIndex, refresh } = view;
  const { showGroupMenu, removeConsumer } = useGroupActions(address, refresh);

  const openEntry = ({ id }: PendingEntry) =>
    showSheet((close) => (
      <PendingEntrySheet keyName={keyName} id={id} onClose={() => close()} />
    ));
  const deleteConsumer = async (consumer: Consumer) => {
    if (await removeConsumer(consumer)) view.showConsumer(undefined);
  };

  const emptyState = view.consumer === undefined ? 'empty' : 'consumerEmpty';
  const footer = (
    <>
      {!page && !error && <SkeletonRows rowCount={4} />}
      {page?.entries.length === 0 && pageIndex === 0 && (
        <EmptyState
          isInline
          icon={CircleCheck}
          iconColor="successText"
          title={t(`pending.${emptyState}.title`)}
          message={t(`pending.${emptyState}.message`)}
        />
      )}
      <Pager
        pageIndex={pageIndex}
        rowCount={page?.entries.length ?? 0}
        totalCount={page?.range?.count}
        hasNext={page?.hasMoreEntries ?? false}
        onPrevious={view.showPreviousPage}
        onNext={view.showNextPage}
      />
    </>
  );

  return (
    <Screen>
      <SessionHeader
        title={formatName(groupName)}
        leading="back"
        actions={
          <>
            <RefreshButton onPress={refresh} />
            <IconButton
              icon={Ellipsis}
              label={t('group.actions')}
              isDisabled={!snapshot}
              onPress={() => snapshot && showGroupMenu(snapshot.group)}
            />
          </>
        }
      />
      {snapshot ? (
        <PagedList
          rows={page?.entries ?? []}
          pageIndex={pageIndex}
          summary={
            <GroupSummary keyName={keyName} snapshot={snapshot} view={view} />
          }
          header={
            <PendingHeader view={view} onDeleteConsumer={deleteConsumer} />
          }
          footer={footer}
          renderRow={(entry) => (
            <PendingRow
              entry={entry}
              isSelected={view.isSelected(entry)}
              canSelect={canWrite}
              onToggle={() => view.toggleEntry(entry)}
              onOpen={() => openEntry(entry)}
            />
          )}
          onRefresh={refresh}
        />
      ) : (
        <LoadingContent
          error={error}
          errorTitle={t('group.failed')}
          onRetry={refresh}
        />
      )}
      <PendingActionBar address={address} view={view} />
    </Screen>
  );
}

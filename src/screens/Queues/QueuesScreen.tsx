import ListTodo from 'lucide-react-native/icons/list-todo';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressRow } from '../../components/queues/ProgressRow';
import { QueueOperationBar } from '../../components/queues/QueueOperationBar';
import { SessionHeader } from '../../components/SessionHeader';
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  ScreenScrollView,
  SkeletonRows,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStoppableRead } from '../../hooks/useStoppableRead';
import { findQueues, type QueueSearch } from '../../lib/bullmq/findQueues';
import { isDenial } from '../../lib/errors';
import {
  getScannedFraction,
  type ScanCoverage,
} from '../../lib/scan/NodeCursor';
import { selectIsConnected } from '../../store/selectors';
import { QueueList } from './QueueList';

const NO_COVERAGE: ScanCoverage = { scannedKeyCount: 0, unreachableNodes: [] };

export function QueuesScreen() {
  const { t } = useTranslation(['queues', 'shell']);
  const isConnected = useAppSelector(selectIsConnected);
  const [search, setSearch] = useState<QueueSearch>();
  const { run, stop, progress, error } = useStoppableRead<ScanCoverage>();
  const startSearch = async () => setSearch(await run(NO_COVERAGE, findQueues));

  const renderContent = () => {
    if (progress) {
      return (
        <ScreenScrollView>
          <Card>
            <ProgressRow
              title={t('search.running')}
              detail={t('search.scanned', { count: progress.scannedKeyCount })}
              fraction={getScannedFraction(progress)}
              stopLabel={t('search.stop')}
              onStop={stop}
            />
          </Card>
          <SkeletonRows rowCount={3} />
        </ScreenScrollView>
      );
    }
    if (error) {
      return (
        <ErrorState
          error={error}
          title={t('search.failed')}
          isDenied={isDenial(error)}
          onRetry={startSearch}
        />
      );
    }
    if (search) return <QueueList search={search} onSearch={startSearch} />;
    return (
      <EmptyState
        icon={ListTodo}
        title={t('search.introTitle')}
        message={t('search.introMessage')}
      >
        <Button
          label={t('search.start')}
          isDisabled={!isConnected}
          onPress={startSearch}
        />
      </EmptyState>
    );
  };

  return (
    <Screen>
      <SessionHeader
        title={t('shell:routes.Queues')}
        actions={
          !!search?.queues.length && (
            <IconButton
              icon={ScanSearch}
              label={t('search.again')}
              isDisabled={!isConnected || progress !== undefined}
              onPress={startSearch}
            />
          )
        }
      />
      {renderContent()}
      <QueueOperationBar />
    </Screen>
  );
}

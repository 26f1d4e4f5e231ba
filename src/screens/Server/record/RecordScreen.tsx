import CircleDot from 'lucide-react-native/icons/circle-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NodeLabel } from '../../../components/NodeLabel';
import { SessionHeader } from '../../../components/SessionHeader';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  ScreenScrollView,
  SegmentedControl,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useIsCluster } from '../../../hooks/useIsCluster';
import { useSession } from '../../../hooks/useSession';
import { formatEndpoint } from '../../../lib/connection/Connector';
import { getFirstPrimary } from '../../../lib/connection/getFirstPrimary';
import { describeError } from '../../../lib/describeError';
import type { CaptureProgress } from '../../../lib/record/captureCalls';
import { recordCalls } from '../../../lib/record/recordCalls';
import type { ScreenProps } from '../../../routes';
import { loadCommandCatalog } from '../../../store/queries/commandQueries';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { JobProgress } from './JobProgress';
import { DEFAULT_RECORD_SECONDS, describeCost, RecordCard } from './RecordCard';
import { RecordingView } from './RecordingView';
import { ServerRankings } from './ServerRankings';
import { useForegroundJob } from './useForegroundJob';

const DURATIONS_SECONDS = [DEFAULT_RECORD_SECONDS, 15, 30];

export function RecordScreen({ route, navigation }: ScreenProps<'Record'>) {
  const { t } = useTranslation(['record', 'shell']);
  const { node, keyName, shouldStart } = route.params;
  const session = useSession();
  const dispatch = useAppDispatch();
  const isCluster = useIsCluster();
  const isConnected = useAppSelector(selectIsConnected);
  const [seconds, setSeconds] = useState(DEFAULT_RECORD_SECONDS);
  const [endpoint, setEndpoint] = useState(node);

  const job = useForegroundJob(
    async (signal, onProgress: (progress: CaptureProgress) => void) => {
      const { main, dbIndex } = session;
      const key =
        keyName === undefined ? undefined : { dbIndex, name: keyName };
      const target = key
        ? main.locateKey(key.name)
        : (node ?? getFirstPrimary(main).endpoint);
      setEndpoint(target);
      const catalog = await dispatch(loadCommandCatalog(session));
      const recording = await recordCalls(session, {
        endpoint: target,
        durationMs: seconds * 1000,
        key,
        catalog,
        signal,
        onProgress,
      });
      return { recording, knowsKeys: catalog.size > 0 };
    },
  );
  const { start, result, progress, error } = job;

  useEffect(() => {
    if (!shouldStart) return;
    navigation.setParams({ shouldStart: false });
    void start();
  }, [navigation, shouldStart, start]);

  const durationControl = (
    <SegmentedControl
      options={DURATIONS_SECONDS.map((value) => ({
        value,
        label: t('seconds', { seconds: value }),
      }))}
      value={seconds}
      onChange={setSeconds}
    />
  );

  const renderContent = () => {
    if (result) {
      return (
        <RecordingView
          {...result}
          keyName={keyName}
          node={isCluster ? endpoint : undefined}
        />
      );
    }
    if (job.isRunning) {
      return (
        <EmptyState
          icon={CircleDot}
          iconColor="dangerText"
          title={t('running')}
          message={t('progress', { count: progress?.callCount ?? 0 })}
        >
          <JobProgress
            label={t('running')}
            fraction={progress?.fraction ?? 0}
            onStop={job.stop}
          />
        </EmptyState>
      );
    }
    if (error) {
      return (
        <ScreenScrollView isNarrow>
          <Notice
            tone="warning"
            title={t('notStarted')}
            {...describeError(error)}
          />
          {keyName === undefined && <ServerRankings node={node} />}
          <RecordCard
            seconds={seconds}
            keyName={keyName}
            onRecord={() => start()}
          >
            {durationControl}
          </RecordCard>
        </ScreenScrollView>
      );
    }
    return (
      <EmptyState
        icon={CircleDot}
        title={t(keyName === undefined ? 'intro' : 'keyIntro')}
        message={describeCost(seconds, keyName)}
      >
        {durationControl}
        <Button
          label={t('start')}
          isDisabled={!isConnected}
          onPress={() => start()}
        />
      </EmptyState>
    );
  };

  return (
    <Screen>
      <SessionHeader
        title={t('shell:routes.Record')}
        leading="back"
        actions={
          result && (
            <IconButton
              icon={RotateCcw}
              label={t('again')}
              onPress={job.clearResult}
            />
          )
        }
      />
      {isCluster && endpoint && (
        <View style={styles.node}>
          <NodeLabel address={formatEndpoint(endpoint)} />
        </View>
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  node: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: spacing.md,
  },
});

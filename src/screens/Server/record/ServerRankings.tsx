import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  markCode,
  Notice,
  RichText,
  Stat,
  Text,
  useConfirm,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useSession } from '../../../hooks/useSession';
import type { Endpoint } from '../../../lib/connection/Connector';
import {
  formatCount,
  formatDateTime,
  formatLatency,
  formatSize,
} from '../../../lib/format';
import {
  type HotKeys,
  trackHotKeys,
  TRACKING_SECONDS,
} from '../../../lib/record/hotKeys';
import { rankKeyFrequencies } from '../../../lib/record/keyFrequencies';
import type { ScanProgress } from '../../../lib/scan/scanKeyspace';
import { rankingMethodsQuery } from '../../../store/queries/nodeQueries';
import { NoteCard } from '../components/NoteCard';
import { QuerySection } from '../components/QuerySection';
import { formatInterval } from '../formatInterval';
import { JobProgress } from './JobProgress';
import { KeyRanking } from './KeyRanking';
import { useForegroundJob } from './useForegroundJob';

interface MethodCardProps {
  message: string;
  label: string;
  isLoading?: boolean;
  hasResult: boolean;
  onPress: () => unknown;
}

function MethodCard({ message, hasResult, ...buttonProps }: MethodCardProps) {
  return (
    <Card>
      <RichText variant="label" weight="regular" color="secondaryText">
        {message}
      </RichText>
      <Button variant={hasResult ? 'secondary' : 'primary'} {...buttonProps} />
    </Card>
  );
}

function HotKeysRanking({ endpoint }: { endpoint: Endpoint }) {
  const { t } = useTranslation('record');
  const session = useSession();
  const confirm = useConfirm();
  const [hotKeys, setHotKeys] = useState<HotKeys>();
  const tracking = useAsyncAction(async (discardedStartMs?: number) => {
    const node = session.main.forNode(endpoint);
    setHotKeys(await trackHotKeys(node, { discardedStartMs }));
  });

  const replaceTracking = async ({ startMs }: HotKeys) => {
    const isConfirmed = await confirm({
      title: t('hotKeys.replaceTitle'),
      message: t('hotKeys.replaceMessage'),
      confirmLabel: t('hotKeys.replace'),
      isDestructive: true,
    });
    if (isConfirmed) await tracking.run(startMs);
  };

  const renderResult = (result: HotKeys) => {
    const { isOwn, isActive, startMs, byServerTime, byBytes } = result;
    const duration = formatInterval(result.durationMs);
    const replaceAction = {
      label: t('hotKeys.replace'),
      onPress: () => replaceTracking(result),
    };
    return (
      <>
        {!isOwn && (
          <Notice
            message={t(isActive ? 'hotKeys.running' : 'hotKeys.finished', {
              time: formatDateTime(startMs),
            })}
            action={isActive ? undefined : replaceAction}
          />
        )}
        <KeyRanking
          title={t('hotKeys.byServerTime', { duration })}
          ranking={byServerTime}
          format={(microseconds) => formatLatency(microseconds / 1000)}
        />
        <KeyRanking
          title={t('hotKeys.byBytes', { duration })}
          ranking={byBytes}
          format={formatSize}
        />
      </>
    );
  };

  return (
    <>
      <MethodCard
        message={t('hotKeys.offer', {
          command: markCode('HOTKEYS'),
          seconds: TRACKING_SECONDS,
        })}
        label={t('hotKeys.start')}
        hasResult={hotKeys !== undefined}
        isLoading={tracking.isPending}
        onPress={() => tracking.run()}
      />
      {tracking.error && <ErrorNotice error={tracking.error} />}
      {hotKeys && !tracking.isPending && renderResult(hotKeys)}
    </>
  );
}

function FrequencyRanking({ endpoint }: { endpoint: Endpoint }) {
  const { t } = useTranslation('record');
  const session = useSession();
  const { start, stop, isRunning, progress, result, error } = useForegroundJob(
    (signal, onProgress: (value: ScanProgress) => void) =>
      rankKeyFrequencies(session, { endpoint, signal, onProgress }),
  );

  if (isRunning) {
    const count = progress?.matchCount ?? 0;
    return (
      <Card>
        <Stat value={formatCount(count)} label={t('frequencies.progress')} />
        <JobProgress
          label={t('frequencies.progress')}
          fraction={count / (progress?.totalKeyCount ?? Infinity)}
          onStop={stop}
        />
      </Card>
    );
  }
  return (
    <>
      <MethodCard
        message={t('frequencies.offer', { command: markCode('OBJECT FREQ') })}
        label={t('frequencies.start')}
        hasResult={result !== undefined}
        onPress={() => start()}
      />
      {error && <ErrorNotice error={error} />}
      {result && (
        <>
          <KeyRanking
            title={t(
              `frequencies.${result.isComplete ? 'title' : 'partialTitle'}`,
              {
                count: result.readKeyCount,
              },
            )}
            ranking={result.ranking}
            format={formatCount}
          />
          <Text variant="caption" color="secondaryText" align="center">
            {t('frequencies.scale')}
          </Text>
        </>
      )}
    </>
  );
}

/** What the server can rank by itself, where a recording cannot start. */
export function ServerRankings({ node }: { node?: Endpoint }) {
  const { t } = useTranslation('record');
  const query = useServerQuery(rankingMethodsQuery, { node });
  const endpoint = query.data?.endpoint;
  return (
    <QuerySection title={t('rankings.title')} command="INFO" query={query}>
      {(methods) => (
        <>
          {endpoint && methods.includes('hotKeys') && (
            <HotKeysRanking endpoint={endpoint} />
          )}
          {endpoint && methods.includes('frequencies') && (
            <FrequencyRanking endpoint={endpoint} />
          )}
          {methods.length === 0 && (
            <NoteCard
              message={t('rankings.none', { command: markCode('HOTKEYS') })}
            />
          )}
        </>
      )}
    </QuerySection>
  );
}

import type { ClusterOutage } from '../cluster/fetchClusterLayout';
import type { CommandRunner } from '../resp/CommandRunner';
import { isStateError, type RespReply } from '../resp/reply';
import { getCountedBytes, getLimitBehavior } from '../server/memoryLimit';
import {
  getNumberField,
  type InfoSections,
  parseInfoReplies,
  parseNumber,
} from '../server/parseInfo';
import type { Endpoint } from './Connector';

/** What keeps one connected server from serving every command. */
export type NodeCondition =
  | { kind: 'loading'; progress?: number; remainingSeconds?: number }
  /** `killCommand` is absent if a module blocks the server. */
  | { kind: 'busy'; killCommand?: 'SCRIPT' | 'FUNCTION' }
  | { kind: 'primaryDown' }
  | { kind: 'persistenceFailed'; isAppendOnlyFile: boolean }
  | { kind: 'outOfMemory'; usedBytes: number; maxBytes: number }
  | { kind: 'writePause'; remainingSeconds?: number }
  | { kind: 'unresponsive' };

export type ServerCondition =
  | (NodeCondition & { endpoint: Endpoint })
  | ({ kind: 'clusterDown' } & ClusterOutage);

/** True if screens have failed to load, so that they read again afterwards. */
export function blocksReads(
  condition?: Pick<ServerCondition, 'kind'>,
): boolean {
  const kind = condition?.kind;
  return (
    kind === 'loading' ||
    kind === 'busy' ||
    kind === 'primaryDown' ||
    kind === 'clusterDown'
  );
}

interface Evidence {
  replies: readonly (RespReply | undefined)[];
  info?: InfoSections;
  /** With eviction on, memory use can pass the limit briefly and refuse nothing. */
  hasRefusedForMemory?: boolean;
}

function readLoading(info?: InfoSections): NodeCondition {
  const fields = info?.get('persistence');
  // A replica that loads straight from its socket knows no total.
  if (!parseNumber(fields?.get('loading_total_bytes')))
    return { kind: 'loading' };
  return {
    kind: 'loading',
    progress: (parseNumber(fields?.get('loading_loaded_perc')) ?? 0) / 100,
    remainingSeconds: parseNumber(fields?.get('loading_eta_seconds')),
  };
}

function readMemoryCondition({
  info,
  hasRefusedForMemory,
}: Evidence): NodeCondition | undefined {
  if (info === undefined) return undefined;
  const maxBytes = getNumberField(info, 'maxmemory');
  const usedBytes = getCountedBytes(info) ?? 0;
  const canRefuse = hasRefusedForMemory || getLimitBehavior(info) === 'refuses';
  return canRefuse && maxBytes && usedBytes > maxBytes
    ? { kind: 'outOfMemory', usedBytes, maxBytes }
    : undefined;
}

function readWritePause({ info }: Evidence): NodeCondition | undefined {
  const fields = info?.get('clients');
  if (fields?.get('paused_actions') !== 'write') return undefined;
  const remainingMs = parseNumber(fields?.get('paused_timeout_milliseconds'));
  return {
    kind: 'writePause',
    remainingSeconds: remainingMs ? Math.ceil(remainingMs / 1000) : undefined,
  };
}

/** Returns the most limiting condition that `evidence` shows. */
export function readCondition(evidence: Evidence): NodeCondition | undefined {
  const errors = evidence.replies.filter(isStateError);
  const findMessage = (prefix: string) =>
    errors.find((error) => error.prefix === prefix)?.message;

  const busyMessage = findMessage('BUSY');
  if (busyMessage) {
    const killCommand = (['SCRIPT', 'FUNCTION'] as const).find((name) =>
      busyMessage.includes(`${name} KILL`),
    );
    return { kind: 'busy', killCommand };
  }
  const isLoading = evidence.info?.get('persistence')?.get('loading') === '1';
  if (isLoading || findMessage('LOADING')) return readLoading(evidence.info);
  if (findMessage('MASTERDOWN')) return { kind: 'primaryDown' };
  const persistenceMessage = findMessage('MISCONF');
  if (persistenceMessage) {
    const isAppendOnlyFile = persistenceMessage.includes('AOF');
    return { kind: 'persistenceFailed', isAppendOnlyFile };
  }
  return readWritePause(evidence) ?? readMemoryCondition(evidence);
}

interface FetchOptions {
  signal: AbortSignal;
  hasRefusedForMemory: boolean;
  /** The app's sockets that await a reply. */
  waitingClientIds: number[];
}

/** Takes one round trip. */
export async function fetchCondition(
  runner: CommandRunner,
  { signal, hasRefusedForMemory, waitingClientIds }: FetchOptions,
): Promise<NodeCondition | undefined> {
  const clientListCommands =
    waitingClientIds.length > 0
      ? [['CLIENT', 'LIST', 'ID', ...waitingClientIds]]
      : [];
  // Redis 6 takes one section per INFO, and answers PING on a stale replica.
  const [pingReply, sizeReply, persistence, memory, clients, clientList] =
    await runner.runBatch(
      [
        ['PING'],
        ['DBSIZE'],
        ['INFO', 'persistence'],
        ['INFO', 'memory'],
        ['INFO', 'clients'],
        ...clientListCommands,
      ],
      { signal },
    );
  const info = parseInfoReplies(persistence, memory, clients);
  const replies = [pingReply, sizeReply];
  // Only Valkey reports a pause. Elsewhere it shows as a blocked client.
  const isBlocked =
    typeof clientList === 'string' && / flags=\w*b/.test(clientList);
  return (
    readCondition({ replies, info, hasRefusedForMemory }) ??
    (isBlocked ? { kind: 'writePause' } : undefined)
  );
}

import { t } from 'i18next';
import { describeError } from '../describeError';
import { type ErrorInfo, isDenial } from '../errors';
import type { Finding } from '../findings/Finding';
import { listFindings } from '../findings/listFindings';
import { listNodeEvents, type ServerEvent } from './events';
import { appendSample, type MetricSample } from './metricHistory';
import type { NodeSample } from './NodeSample';
import type { PollResult } from './StatusReader';

const MAX_EVENT_COUNT = 100;
/** After a longer pause in the readings, the time at which a finding began or ended is unknown. */
const MAX_WATCHED_GAP_MS = 15_000;
/** Findings that need a rate can first appear this long after the readings start. */
const WARM_UP_MS = 1500;

/** All that the readings of one connection have shown. */
export interface ServerStatus {
  /** The latest poll that a node answered. */
  reading?: PollResult;
  /** Why the latest poll failed. */
  error?: ErrorInfo;
  samples: MetricSample[];
  /** The latest sample of each node, however old. */
  latestSamples: Map<string, NodeSample>;
  /** Those of `reading`, the most severe first. */
  findings: Finding[];
  /** Newest first. */
  events: ServerEvent[];
  /** The start of the current series of readings. */
  watchedSinceMs: number;
}

export function createStatus(): ServerStatus {
  return {
    samples: [],
    latestSamples: new Map(),
    findings: [],
    events: [],
    watchedSinceMs: 0,
  };
}

/** Keeps the items of the node at `address` and those of no node, or all if it is undefined. */
export function selectByNode<Item extends { address?: string }>(
  items: readonly Item[],
  address: string | undefined,
): Item[] {
  return items.filter(
    (item) => !address || !item.address || item.address === address,
  );
}

function listTopologyEvents(
  { reading, latestSamples }: ServerStatus,
  { atMs, isCluster }: PollResult,
  nodeSamples: ReadonlyMap<string, NodeSample>,
): ServerEvent[] {
  const formerAddress = reading?.nodes[0]?.address;
  return [...nodeSamples].flatMap(([address, sample]): ServerEvent[] => {
    // Only Sentinel moves a connection to another address.
    if (!isCluster && formerAddress && formerAddress !== address) {
      const text = t('findings:events.moved', { address, formerAddress });
      return [{ kind: 'failover', severity: 'warning', atMs, address, text }];
    }
    const before = latestSamples.get(address);
    return before ? listNodeEvents(address, before, sample) : [];
  });
}

function listFindingEvents(
  before: readonly Finding[],
  after: readonly Finding[],
  { atMs, nodes }: PollResult,
): ServerEvent[] {
  const findMatch = (
    findings: readonly Finding[],
    { kind, address }: Finding,
  ) =>
    findings.find((other) => other.kind === kind && other.address === address);
  const hasBegun = (finding: Finding) => {
    const earlier = findMatch(before, finding);
    return earlier === undefined || earlier.stage !== finding.stage;
  };
  // The findings of a node that stops answering have not ended: they are unknown.
  const hasEnded = (finding: Finding) =>
    !findMatch(after, finding) &&
    !nodes.some(({ address, info }) => address === finding.address && !info);
  const begun = after.filter(hasBegun);
  const ended = before.filter(hasEnded).map((finding): Finding => ({
    ...finding,
    severity: 'notice',
    title: t('findings:events.ended', { title: finding.title }),
  }));
  return [...begun, ...ended]
    .filter(({ isEvent }) => !isEvent)
    .map(({ address, severity, title }) => ({
      kind: 'other',
      atMs,
      address,
      severity,
      text: title,
    }));
}

function listOutageEvents(
  status: ServerStatus,
  { atMs, error }: PollResult,
): ServerEvent[] {
  const isOutage = (cause?: ErrorInfo) => !!cause && !isDenial(cause);
  if (!status.reading || isOutage(error) === isOutage(status.error)) return [];
  const { message } = describeError(error);
  const text = error
    ? t('findings:events.readingFailed', { message })
    : t('findings:events.readingResumed');
  return [
    { kind: 'other', severity: error ? 'warning' : 'notice', atMs, text },
  ];
}

function addEvents(
  events: readonly ServerEvent[],
  newEvents: readonly ServerEvent[],
): ServerEvent[] {
  return [...newEvents, ...events]
    .sort((first, second) => second.atMs - first.atMs)
    .slice(0, MAX_EVENT_COUNT);
}

/** Returns the status after the poll `result`. */
export function advanceStatus(
  status: ServerStatus,
  result: PollResult,
): ServerStatus {
  const samples = appendSample(status.samples, result);
  const outageEvents = listOutageEvents(status, result);
  if (result.error) {
    const events = addEvents(status.events, outageEvents);
    return { ...status, samples, events, error: result.error };
  }

  const nodeSamples = samples.at(-1)?.nodeSamples ?? new Map<never, never>();
  const events = addEvents(status.events, [
    ...outageEvents,
    ...listTopologyEvents(status, result, nodeSamples),
  ]);
  const findings = listFindings(result, samples, events);

  const formerAtMs = status.reading?.atMs ?? -Infinity;
  const isContinued = result.atMs - formerAtMs <= MAX_WATCHED_GAP_MS;
  const watchedSinceMs = isContinued ? status.watchedSinceMs : result.atMs;
  const findingEvents =
    formerAtMs - watchedSinceMs >= WARM_UP_MS
      ? listFindingEvents(status.findings, findings, result)
      : [];
  return {
    reading: result,
    samples,
    latestSamples: new Map([...status.latestSamples, ...nodeSamples]),
    findings,
    events: addEvents(events, findingEvents),
    watchedSinceMs,
  };
}

import type { Metrics } from './metrics';
import { createNodeSample, type NodeSample } from './NodeSample';
import type { PollResult } from './StatusReader';
import { summarizeNodes } from './summarizeNodes';

export const POLL_INTERVAL_MS = 2000;
const MAX_SAMPLE_COUNT = 60;
const MAX_HISTORY_MS = MAX_SAMPLE_COUNT * POLL_INTERVAL_MS;
/** A chart spans at least this long, so that its first points do not fill it. */
const MIN_WINDOW_MS = 10 * POLL_INTERVAL_MS;
/** Samples further apart than this are not joined by a line. */
const MAX_SAMPLE_DISTANCE_MS = 2.5 * POLL_INTERVAL_MS;

export type ChartedMetric = 'opsPerSecond' | 'usedMemoryBytes' | 'clientCount';

export interface MetricSample {
  atMs: number;
  totals: Metrics;
  /** The number of primaries that `totals` lacks. */
  failedNodeCount: number;
  /** By address, for the nodes that answered. */
  nodeSamples: Map<string, NodeSample>;
}

// An interface would not satisfy the chart's Record<string, unknown>.
export type ChartPoint = {
  atMs: number;
  /** Null is a gap. */
  value: number | null;
  isPartial?: boolean;
};

export function appendSample(
  samples: readonly MetricSample[],
  { atMs, nodes }: Pick<PollResult, 'atMs' | 'nodes'>,
): MetricSample[] {
  const { metrics, failedNodes } = summarizeNodes(nodes);
  const sample: MetricSample = {
    atMs,
    totals: metrics,
    failedNodeCount: failedNodes.length,
    nodeSamples: new Map(
      nodes.flatMap(({ address, info, ownLookups }) =>
        info
          ? [[address, createNodeSample(info, atMs, ownLookups)] as const]
          : [],
      ),
    ),
  };
  const recentSamples = samples.filter(
    (earlier) => earlier.atMs < atMs && atMs - earlier.atMs <= MAX_HISTORY_MS,
  );
  return [...recentSamples, sample].slice(-MAX_SAMPLE_COUNT);
}

/** Returns the samples of the node at `address`, oldest first. */
export function listNodeHistory(
  samples: readonly MetricSample[],
  address: string,
): NodeSample[] {
  return samples.flatMap(({ nodeSamples }) => nodeSamples.get(address) ?? []);
}

/** Returns the series of the node at `address`, or of the totals if it is undefined. */
export function listChartPoints(
  samples: readonly MetricSample[],
  metric: ChartedMetric,
  address?: string,
): ChartPoint[] {
  const isTotal = address === undefined;
  const points = samples.flatMap((sample, index): ChartPoint[] => {
    const { atMs, failedNodeCount } = sample;
    const metrics = isTotal
      ? sample.totals
      : sample.nodeSamples.get(address)?.metrics;
    const point = {
      atMs,
      value: metrics?.[metric] ?? null,
      isPartial: isTotal && failedNodeCount > 0,
    };
    const previous = samples[index - 1] ?? sample;
    // Totals over different nodes are not comparable.
    const followsGap =
      atMs - previous.atMs > MAX_SAMPLE_DISTANCE_MS ||
      (isTotal && previous.failedNodeCount !== failedNodeCount);
    return followsGap
      ? [{ atMs: (previous.atMs + atMs) / 2, value: null }, point]
      : [point];
  });

  const windowStartMs = (samples.at(-1)?.atMs ?? 0) - MIN_WINDOW_MS;
  return (samples[0]?.atMs ?? -Infinity) > windowStartMs
    ? [{ atMs: windowStartMs, value: null }, ...points]
    : points;
}

/** Returns the change over the points since the last gap. */
export function measureChange(points: readonly ChartPoint[]) {
  const gapIndex = points.map(({ value }) => value).lastIndexOf(null);
  const first = points[gapIndex + 1];
  const last = points.at(-1);
  if (!first || !last || first.value === null || last.value === null) {
    return undefined;
  }
  return {
    amount: last.value - first.value,
    durationMs: last.atMs - first.atMs,
  };
}

import { type Metrics, sumMetrics } from './metrics';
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
  metricsByAddress: Map<string, Metrics>;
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
  { atMs, nodes }: PollResult,
): MetricSample[] {
  const { metrics, failedNodes } = summarizeNodes(nodes);
  const sample: MetricSample = {
    atMs,
    totals: metrics,
    failedNodeCount: failedNodes.length,
    metricsByAddress: new Map(
      nodes.map(({ address, info }) => [
        address,
        sumMetrics(info ? [info] : []),
      ]),
    ),
  };
  const recentSamples = samples.filter(
    (earlier) => earlier.atMs < atMs && atMs - earlier.atMs <= MAX_HISTORY_MS,
  );
  return [...recentSamples, sample].slice(-MAX_SAMPLE_COUNT);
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
      : sample.metricsByAddress.get(address);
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

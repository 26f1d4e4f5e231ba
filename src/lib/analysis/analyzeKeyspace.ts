import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../createThrottle';
import { type ErrorInfo, toErrorInfo } from '../errors';
import {
  KeyMetadataReader,
  type MetadataOptions,
  type ScannedKey,
} from '../scan/KeyMetadataReader';
import type { ScanCoverage } from '../scan/NodeCursor';
import { MATCH_ALL } from '../scan/pattern';
import { scanKeyspace, type ScanResult } from '../scan/scanKeyspace';
import { runTaskInSlices, type Task } from '../task';
import { KeyStatistics, type StatisticsReport } from './KeyStatistics';

export interface AnalysisReport extends StatisticsReport {
  status: 'running' | 'failed' | ScanResult['outcome'];
  /** The part of the keyspace that the totals describe. */
  coverage: ScanCoverage;
  /** Why the status is `failed`. */
  error?: ErrorInfo;
}

interface AnalysisOptions extends MetadataOptions {
  pattern: ByteString;
  separators: readonly ByteString[];
  /** Undefined analyzes every match. */
  keyLimit?: number;
  signal?: AbortSignal;
  /** Called at the start, then throttled, and never after the analysis has ended. */
  onProgress?: (report: AnalysisReport) => void;
}

function* addKeys(statistics: KeyStatistics, keys: ScannedKey[]): Task<void> {
  let addedCount = 0;
  for (const key of keys) {
    statistics.addKey(key);
    if (++addedCount % 100 === 0) yield;
  }
}

/** Never rejects: after a failure, the report holds the totals up to it. */
export async function analyzeKeyspace(
  executor: CommandExecutor,
  options: AnalysisOptions,
): Promise<AnalysisReport> {
  const { pattern, separators, keyLimit, signal } = options;
  const scope = pattern === MATCH_ALL ? undefined : pattern;
  const statistics = new KeyStatistics(separators, scope);
  const reader = new KeyMetadataReader(executor, options);
  let coverage: ScanCoverage = { scannedKeyCount: 0, unreachableNodes: [] };
  const reportProgress = () =>
    options.onProgress?.({
      ...statistics.createReport(),
      status: 'running',
      coverage,
    });
  const throttle = createThrottle(reportProgress, PROGRESS_INTERVAL_MS);

  reportProgress();
  try {
    const result = await scanKeyspace(executor, {
      pattern,
      keyLimit,
      isSample: true,
      signal,
      onBatch: async (keys, node) =>
        runTaskInSlices(addKeys(statistics, await reader.read(keys, node))),
      onProgress: (progress) => {
        coverage = progress;
        throttle.schedule();
      },
    });
    const status = result.outcome;
    return { ...statistics.createFinalReport(), status, coverage: result };
  } catch (cause) {
    const report = statistics.createFinalReport();
    return { ...report, status: 'failed', coverage, error: toErrorInfo(cause) };
  } finally {
    throttle.cancel();
  }
}

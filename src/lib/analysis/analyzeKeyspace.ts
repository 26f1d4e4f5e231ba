import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { createThrottle, PROGRESS_INTERVAL_MS } from '../createThrottle';
import { type ErrorInfo, toErrorInfo } from '../errors';
import type { ScanCoverage } from '../scan/NodeCursor';
import { scanKeyspace, type ScanResult } from '../scan/scanKeyspace';
import { KeyStatistics, type StatisticsReport } from './KeyStatistics';

export interface AnalysisReport extends StatisticsReport {
  status: 'running' | 'failed' | ScanResult['outcome'];
  /** The part of the keyspace that the totals describe. */
  coverage: ScanCoverage;
  /** Why the status is `failed`. */
  error?: ErrorInfo;
}

interface AnalysisOptions {
  pattern: ByteString;
  /** Undefined analyzes every match. */
  keyLimit?: number;
  signal?: AbortSignal;
  /** Called at the start, then throttled, and never after the analysis has ended. */
  onProgress?: (report: AnalysisReport) => void;
}

/** Never rejects: after a failure, the report holds the totals up to it. */
export async function analyzeKeyspace(
  executor: CommandExecutor,
  { pattern, keyLimit, signal, onProgress }: AnalysisOptions,
): Promise<AnalysisReport> {
  const statistics = new KeyStatistics(pattern);
  let coverage: ScanCoverage = { scannedKeyCount: 0, unreachableNodes: [] };
  const createReport = (status: AnalysisReport['status']) => ({
    ...statistics.createReport(),
    status,
    coverage,
  });
  const reportProgress = () => onProgress?.(createReport('running'));
  const throttle = createThrottle(reportProgress, PROGRESS_INTERVAL_MS);

  reportProgress();
  try {
    const result = await scanKeyspace(executor, {
      pattern,
      keyLimit,
      signal,
      getKeyCommands: (key) => statistics.listCommands(key),
      onBatch: (scannedKeys, progress) => {
        for (const scannedKey of scannedKeys) statistics.addKey(scannedKey);
        coverage = progress;
        throttle.schedule();
      },
    });
    coverage = result;
    return createReport(result.outcome);
  } catch (error) {
    return { ...createReport('failed'), error: toErrorInfo(error) };
  } finally {
    throttle.cancel();
  }
}

import type { Session } from '../../../src/lib/connection/Session';
import { MATCH_ALL } from '../../../src/lib/scan/pattern';
import {
  type ScannedKey,
  scanKeyspace,
  type ScanOptions,
  type ScanProgress,
} from '../../../src/lib/scan/scanKeyspace';

/** Runs a scan on the job socket and returns everything that it reported. */
export async function collectScan(
  session: Session,
  options: Partial<ScanOptions> = {},
) {
  const batches: ScannedKey[][] = [];
  const progressReports: ScanProgress[] = [];
  const result = await scanKeyspace(session.jobs, {
    pattern: MATCH_ALL,
    ...options,
    onBatch(keys, progress) {
      batches.push(keys);
      progressReports.push(progress);
      options.onBatch?.(keys, progress);
    },
  });
  const keys = batches.flat();
  const names = keys.map(({ key }) => key);
  return { result, batches, keys, names, progressReports };
}

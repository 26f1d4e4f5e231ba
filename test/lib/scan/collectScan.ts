import type { ByteString } from '../../../src/lib/bytes/byteString';
import type { Session } from '../../../src/lib/connection/Session';
import { MATCH_ALL } from '../../../src/lib/scan/pattern';
import {
  scanKeyspace,
  type ScanOptions,
  type ScanProgress,
} from '../../../src/lib/scan/scanKeyspace';

/** Runs a scan on the job socket and returns everything that it reported. */
export async function collectScan(
  session: Session,
  options: Partial<ScanOptions> = {},
) {
  const batches: ByteString[][] = [];
  const progressReports: ScanProgress[] = [];
  const result = await scanKeyspace(session.jobs, {
    pattern: MATCH_ALL,
    ...options,
    onBatch(keys, node) {
      batches.push(keys);
      return options.onBatch?.(keys, node);
    },
    onProgress: (progress) => progressReports.push(progress),
  });
  return { result, batches, names: batches.flat(), progressReports };
}

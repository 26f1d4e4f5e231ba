import { AppError } from '../errors';
import { formatSize } from '../format';
import { getCountedBytes } from '../server/memoryLimit';
import { getNumberField, type InfoSections } from '../server/parseInfo';

/** The capture is killed once the server holds more than this for it. */
export const MAX_BUFFER_BYTES = 1024 ** 2;
/** The time, database and address that MONITOR puts before each command. */
const LINE_PREFIX_BYTES = 48;
/** MONITOR writes a byte that is not printable as four characters. */
const MAX_EXPANSION = 4;

/** Without `maxmemory`, the machine's memory is the limit. */
function findFreeByteCount(info: InfoSections): number | undefined {
  const getBytes = (name: string) => getNumberField(info, name);
  const maxBytes = getBytes('maxmemory');
  const countedBytes = getCountedBytes(info);
  if (maxBytes === undefined || countedBytes === undefined) return undefined;
  if (maxBytes > 0) return Math.max(0, maxBytes - countedBytes);
  const systemBytes = getBytes('total_system_memory');
  const residentBytes = Math.max(
    getBytes('used_memory') ?? 0,
    getBytes('used_memory_rss') ?? 0,
  );
  return systemBytes ? Math.max(0, systemBytes - residentBytes) : undefined;
}

/** Throws unless the server could hold the whole capture, as it must if the phone reads none of it. */
export function checkCaptureHeadroom(
  info: InfoSections,
  durationMs: number,
): void {
  const freeByteCount = findFreeByteCount(info);
  const inputKbps = getNumberField(info, 'instantaneous_input_kbps');
  const commandRate = getNumberField(info, 'instantaneous_ops_per_sec') ?? 0;
  if (freeByteCount === undefined || inputKbps === undefined) {
    throw new AppError(
      'record.headroomUnknown',
      'INFO lacks the memory limit or instantaneous_input_kbps',
    );
  }
  const byteRate = inputKbps * 1024 + commandRate * LINE_PREFIX_BYTES;
  // The constant part is for a burst that the current rate does not show.
  const requiredByteCount =
    (byteRate * MAX_EXPANSION * durationMs) / 1000 + 2 * MAX_BUFFER_BYTES;
  if (requiredByteCount <= freeByteCount) return;
  throw new AppError(
    'record.noHeadroom',
    `The capture needs ${requiredByteCount} bytes, and ${freeByteCount} are free`,
    {
      params: {
        requiredSize: formatSize(requiredByteCount),
        freeSize: formatSize(freeByteCount),
      },
    },
  );
}

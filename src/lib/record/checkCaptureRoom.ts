import { AppError } from '../errors';
import { formatSize } from '../format';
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
  const usedBytes = getBytes('used_memory');
  const maxBytes = getBytes('maxmemory');
  const limitBytes =
    maxBytes === 0 ? getBytes('total_system_memory') : maxBytes;
  if (!limitBytes || usedBytes === undefined) return undefined;
  const countedBytes =
    maxBytes === 0
      ? Math.max(usedBytes, getBytes('used_memory_rss') ?? 0)
      : usedBytes - (getBytes('mem_not_counted_for_evict') ?? 0);
  return Math.max(0, limitBytes - countedBytes);
}

/** Throws unless the server could hold the whole capture, as it must if the phone reads none of it. */
export function checkCaptureRoom(info: InfoSections, durationMs: number): void {
  const freeByteCount = findFreeByteCount(info);
  const inputKbps = getNumberField(info, 'instantaneous_input_kbps');
  const commandRate = getNumberField(info, 'instantaneous_ops_per_sec') ?? 0;
  if (freeByteCount === undefined || inputKbps === undefined) {
    throw new AppError(
      'record.roomUnknown',
      'INFO lacks the memory limit or instantaneous_input_kbps',
    );
  }
  const byteRate = inputKbps * 1024 + commandRate * LINE_PREFIX_BYTES;
  // The constant part is for a burst that the current rate does not show.
  const requiredByteCount =
    (byteRate * MAX_EXPANSION * durationMs) / 1000 + 2 * MAX_BUFFER_BYTES;
  if (requiredByteCount <= freeByteCount) return;
  throw new AppError(
    'record.noRoom',
    `The capture needs ${requiredByteCount} bytes, and ${freeByteCount} are free`,
    {
      params: {
        requiredSize: formatSize(requiredByteCount),
        freeSize: formatSize(freeByteCount),
      },
    },
  );
}

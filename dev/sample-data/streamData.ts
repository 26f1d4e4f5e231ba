import type { Command } from '../../src/lib/resp/encodeCommands';
import { HOUR, mapRange, MINUTE, ORDER_STATES, pickItem } from './sampleValues';

const ENTRY_COUNT = 1000;
const STUCK_COUNT = 40;
const STUCK_AGE_MS = (2 * HOUR + 15 * MINUTE) * 1000;
const ENTRY_INTERVAL_MS = 8000;

/** The consumer `worker-1` of the group `fulfillment` died two hours ago, with 40 entries pending. */
export function createStuckStream(key: string): Command[] {
  const startMs = Date.now() - STUCK_AGE_MS;
  const getId = (index: number) => `${startMs + index * ENTRY_INTERVAL_MS}-0`;
  const readEntries = (consumer: string, count: number): Command => [
    ...['XREADGROUP', 'GROUP', 'fulfillment', consumer],
    ...['COUNT', count, 'STREAMS', key, '>'],
  ];
  return [
    ...mapRange(ENTRY_COUNT, (index) => [
      [
        ...['XADD', key, getId(index), 'order', 77_060 + index],
        ...['state', pickItem(ORDER_STATES, index)],
      ],
    ]),
    ['XGROUP', 'CREATE', key, 'fulfillment', 0],
    ['XGROUP', 'CREATE', key, 'billing', '$'],
    readEntries('worker-1', STUCK_COUNT),
    readEntries('worker-2', 2),
    ...mapRange(STUCK_COUNT, (index) => [
      [
        ...['XCLAIM', key, 'fulfillment', 'worker-1', 0, getId(index)],
        ...['IDLE', STUCK_AGE_MS - index * ENTRY_INTERVAL_MS],
        ...['RETRYCOUNT', index === 0 ? 5 : 1, 'JUSTID'],
      ],
    ]),
    ['XDEL', key, getId(2)],
  ];
}

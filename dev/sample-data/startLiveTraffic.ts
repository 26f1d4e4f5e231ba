import type { Endpoint } from '../../src/lib/connection/Connector';
import type { Command } from '../../src/lib/resp/encodeCommands';
import { AdminClient } from '../server/AdminClient';
import { encodeJson, mapRange, ORDER_STATES, pickItem } from './sampleValues';

const TICK_INTERVAL_MS = 250;
const NEWS = [
  ['news.sport', 'Half time: 2-1'],
  ['news.tech', 'Release 4.2 is out'],
  ['news.shop', 'Winter sale starts at noon'],
  ['news.sport', 'Goal in the 38th minute'],
];

function createTickCommands(tick: number): Command[] {
  const readCount = Math.round(
    40 + 18 * Math.sin(tick / 24) + 6 * Math.sin(tick / 5),
  );
  const reads = mapRange(readCount, (index) => [
    ['EXISTS', `stock:A-${1001 + ((tick * 53 + index * 17) % 620)}`],
  ]);
  const index = Math.floor(tick / 2);
  const order = { id: 77_310 + index, state: pickItem(ORDER_STATES, index) };
  const message =
    tick % 2 === 0 ? ['orders', encodeJson(order)] : pickItem(NEWS, index);
  return [...reads, ['PUBLISH', ...message]];
}

/** Sends the commands of each tick as the client `name`. Returns a stop function. */
export function startClient(
  endpoint: Endpoint,
  name: string,
  intervalMs: number,
  createCommands: (tick: number) => Command[],
): () => void {
  const client = new AdminClient(endpoint);
  let tick = 0;
  const sendCommands = () => {
    const commands = [['CLIENT', 'SETNAME', name], ...createCommands(tick++)];
    // The user may pause the server or close this client from the app; the next tick reconnects.
    client.runAll(commands).catch(() => {});
  };
  const timer = setInterval(sendCommands, intervalMs);
  return () => {
    clearInterval(timer);
    client.close();
  };
}

/** Reads keys and publishes to `orders` and `news.*`. It writes no key. Returns a stop function. */
export function startLiveTraffic(endpoint: Endpoint): () => void {
  return startClient(endpoint, 'shop', TICK_INTERVAL_MS, createTickCommands);
}

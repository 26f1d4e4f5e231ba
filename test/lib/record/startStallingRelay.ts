import { connect, type Socket } from 'node:net';
import { startTcpServer } from '../../../dev/server/startTcpServer';
import type { Endpoint } from '../../../src/lib/connection/Connector';

/** The replies of the socket that sent MONITOR, the replies of all sockets, or everything. */
type StallScope = 'monitor' | 'replies' | 'link';

/** A TCP relay to `target` that stops reading, so that the server's output piles up. */
export async function startStallingRelay({ host, port }: Endpoint) {
  const pairs: { client: Socket; upstream: Socket; isMonitor: boolean }[] = [];
  let scope: StallScope | undefined;

  const server = await startTcpServer((client) => {
    const upstream = connect({ host, port, noDelay: true });
    const pair = { client, upstream, isMonitor: false };
    pairs.push(pair);
    client.on('data', (chunk: Buffer) => {
      pair.isMonitor ||= chunk.includes('MONITOR');
      if (scope !== 'link') upstream.write(chunk);
    });
    // While stalled, only a command can end the monitor.
    client.on('close', () => scope === undefined && upstream.destroy());
    upstream.on('data', (chunk: Buffer) => client.write(chunk));
    upstream.on('error', () => client.destroy());
    upstream.on('close', () => scope === undefined && client.end());
  });

  return {
    ...server,
    stall(value: StallScope) {
      scope = value;
      for (const { upstream, isMonitor } of pairs) {
        if (isMonitor || scope !== 'monitor') upstream.pause();
      }
    },
    resume() {
      scope = undefined;
      for (const { upstream } of pairs) upstream.resume();
    },
    async stop() {
      for (const { upstream } of pairs) upstream.destroy();
      await server.stop();
    },
  };
}

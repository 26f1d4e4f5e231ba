import { connect, type Socket } from 'node:net';
import type { Endpoint } from '../../src/lib/connection/Connector';
import { startTcpServer, type TcpServer } from './startTcpServer';

export interface LinkProxy extends TcpServer {
  /** Delays each reply by `delayMs`. */
  setDelay: (delayMs: number) => void;
  /** Holds all replies, at once or from the first write that contains the command `fromCommand`. */
  holdReplies: (fromCommand?: string) => void;
  releaseReplies: () => void;
}

/** A TCP relay to `target` that imitates a slow, stalled or broken link. */
export async function startLinkProxy(target: Endpoint): Promise<LinkProxy> {
  const upstreams = new Set<Socket>();
  let delayMs = 0;
  let isHolding = false;
  let holdTrigger: string | undefined;

  function setHolding(shouldHold: boolean): void {
    isHolding = shouldHold;
    holdTrigger = undefined;
    for (const upstream of upstreams) {
      if (shouldHold) upstream.pause();
      else upstream.resume();
    }
  }

  const server = await startTcpServer((client) => {
    const { host, port } = target;
    const upstream = connect({ host, port, noDelay: true });
    upstreams.add(upstream);
    client.on('data', (chunk: Buffer) => {
      if (holdTrigger && chunk.includes(holdTrigger)) setHolding(true);
      upstream.write(chunk);
    });
    client.on('close', () => upstream.destroy());
    upstream.on('data', (chunk: Buffer) => {
      setTimeout(() => client.write(chunk), delayMs);
    });
    upstream.on('error', () => client.destroy());
    upstream.on('close', () => {
      upstreams.delete(upstream);
      setTimeout(() => client.end(), delayMs);
    });
    if (isHolding) upstream.pause();
  });

  return {
    ...server,
    setDelay(value) {
      delayMs = value;
    },
    holdReplies(fromCommand) {
      if (fromCommand) holdTrigger = `\r\n${fromCommand}\r\n`;
      else setHolding(true);
    },
    releaseReplies: () => setHolding(false),
  };
}

import { connect, type Socket } from 'node:net';
import type { Endpoint } from '../../src/lib/connection/Connector';
import { startTcpServer, type TcpServer } from './startTcpServer';

export type Direction = 'request' | 'reply';

export interface LinkProxy extends TcpServer {
  /** Delays each reply by `delayMs`. */
  setDelay: (delayMs: number) => void;
  /** Holds all replies, at once or from the first write that contains the command `fromCommand`. */
  holdReplies: (fromCommand?: string) => void;
  releaseReplies: () => void;
  /** The bytes relayed so far, over all sockets. */
  getByteCount: (direction: Direction) => number;
  /** Relays `byteCount` more bytes in `direction`, and ends the socket that would carry the next. */
  cutAfter: (direction: Direction, byteCount: number) => void;
}

/** A TCP relay to `target` that imitates a slow, stalled or broken link. */
export async function startLinkProxy(target: Endpoint): Promise<LinkProxy> {
  const upstreams = new Set<Socket>();
  let delayMs = 0;
  let isHolding = false;
  let holdTrigger: string | undefined;
  const byteCounts = { request: 0, reply: 0 };
  const cutOffsets = { request: Infinity, reply: Infinity };

  function relayChunk(direction: Direction, chunk: Buffer, socket: Socket) {
    if (!socket.writable) return;
    const allowedCount = cutOffsets[direction] - byteCounts[direction];
    byteCounts[direction] += Math.min(chunk.length, allowedCount);
    if (chunk.length <= allowedCount) {
      socket.write(chunk);
      return;
    }
    cutOffsets[direction] = Infinity;
    socket.end(chunk.subarray(0, allowedCount));
  }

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
      relayChunk('request', chunk, upstream);
    });
    client.on('close', () => upstream.destroy());
    upstream.on('data', (chunk: Buffer) => {
      setTimeout(() => relayChunk('reply', chunk, client), delayMs);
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
    getByteCount: (direction) => byteCounts[direction],
    cutAfter(direction, byteCount) {
      cutOffsets[direction] = byteCounts[direction] + byteCount;
    },
  };
}

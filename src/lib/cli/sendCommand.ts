import type { ByteString } from '../bytes/byteString';
import { createAskingRunner } from '../cluster/createAskingRunner';
import type { CommandExecutor } from '../connection/CommandExecutor';
import type { Endpoint } from '../connection/Connector';
import { getFirstPrimary } from '../connection/getFirstPrimary';
import type { RespReply } from '../resp/reply';
import { REPLY_TIMEOUT_MS, type RequestOptions } from '../resp/RespClient';
import type { CliSockets } from './CliSockets';
import { getBlockingTimeoutMs } from './commandRules';
import type { CommandArguments } from './parseCommandLine';

/** The time that the reply to a blocking command has to arrive after its timeout. */
const BLOCKING_GRACE_MS = 3000;
const MAX_KEPT_BYTE_COUNT = 4 * 1024 * 1024;
const MAX_KEPT_ELEMENT_COUNT = 200_000;

/** `sendCommand` updates this, so it is also valid after a rejection. */
export interface Delivery {
  /** The node that answered or failed. */
  endpoint?: Endpoint;
  durationMs: number;
  /** The size of the whole reply, if only its start was kept. */
  fullReplyByteCount?: number;
}

interface Destination {
  executor: CommandExecutor;
  sockets: CliSockets;
  routingKey?: ByteString;
  /** Takes every command, with no redirection, while a transaction lives there. */
  pinnedEndpoint?: Endpoint;
  keylessEndpoint?: Endpoint;
  maxReplyByteCount?: number;
}

/** Sends one command on the CLI's socket to the node that `executor` routes it to. */
export function sendCommand(
  args: CommandArguments,
  delivery: Delivery,
  {
    executor,
    sockets,
    routingKey,
    pinnedEndpoint,
    keylessEndpoint,
    maxReplyByteCount = MAX_KEPT_BYTE_COUNT,
  }: Destination,
): Promise<RespReply> {
  const options: RequestOptions = {
    timeoutMs: Math.max(
      REPLY_TIMEOUT_MS,
      getBlockingTimeoutMs(args) + BLOCKING_GRACE_MS,
    ),
    replyLimit: {
      byteCount: maxReplyByteCount,
      elementCount: MAX_KEPT_ELEMENT_COUNT,
      onExceeded: (byteCount) => (delivery.fullReplyByteCount = byteCount),
    },
  };
  return executor.routeTask({
    target:
      pinnedEndpoint ??
      routingKey ??
      keylessEndpoint ??
      getFirstPrimary(executor).endpoint,
    isPinned: pinnedEndpoint !== undefined,
    open(endpoint) {
      delivery.endpoint = endpoint;
      return sockets.getClient(endpoint);
    },
    async run(client, { isAsking }) {
      const runner = isAsking ? createAskingRunner(client) : client;
      const startedAt = Date.now();
      try {
        const [reply = null] = await runner.runBatch([args], options);
        return reply;
      } finally {
        delivery.durationMs += Date.now() - startedAt;
      }
    },
  });
}

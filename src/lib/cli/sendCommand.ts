import type { ByteString } from '../bytes/byteString';
import {
  MAX_REDIRECTION_COUNT,
  parseRedirection,
} from '../cluster/redirection';
import { getFirstPrimary } from '../connection/getFirstPrimary';
import type { Endpoint } from '../connection/Connector';
import type { Session } from '../connection/Session';
import { hasErrorCode } from '../errors';
import type { RespReply } from '../resp/reply';
import { REPLY_TIMEOUT_MS, type RespClient } from '../resp/RespClient';
import type { CliSockets } from './CliSockets';
import { getBlockingTimeoutMs } from './commandRules';
import type { CommandArguments } from './parseCommandLine';

/** The time that the reply to a blocking command has to arrive after its timeout. */
const BLOCKING_GRACE_MS = 3000;

/** How far a command got. `sendCommand` updates it, so it is also valid after a rejection. */
export interface Delivery {
  endpoint?: Endpoint;
  wasSent: boolean;
  durationMs: number;
}

interface Route {
  session: Session;
  sockets: CliSockets;
  routingKey?: ByteString;
  /** Takes every command, with no redirection, while a transaction lives there. */
  pinnedEndpoint?: Endpoint;
  keylessEndpoint?: Endpoint;
}

function chooseEndpoint(route: Route): Endpoint {
  const { main } = route.session;
  if (route.pinnedEndpoint) return route.pinnedEndpoint;
  if (route.routingKey) return main.locateKey(route.routingKey);
  return route.keylessEndpoint ?? getFirstPrimary(main).endpoint;
}

/** The main executor owns the slot map, and corrects it when one of its own commands is misrouted. */
function refreshRoute({ session, routingKey }: Route): void {
  if (routingKey === undefined) return;
  session.main
    .forKey(routingKey)
    .runBatch([['EXISTS', routingKey]])
    .catch(() => undefined);
}

async function runOnClient(
  client: RespClient,
  args: CommandArguments,
  isAsking: boolean,
  delivery: Delivery,
): Promise<RespReply> {
  const timeoutMs = Math.max(
    REPLY_TIMEOUT_MS,
    getBlockingTimeoutMs(args) + BLOCKING_GRACE_MS,
  );
  const commands = isAsking ? [['ASKING'], args] : [args];
  const startedAt = Date.now();
  try {
    const replies = await client.runBatch(commands, { timeoutMs });
    return replies[commands.length - 1] ?? null;
  } catch (error) {
    delivery.wasSent = !hasErrorCode(error, 'connection.notConnected');
    throw error;
  } finally {
    delivery.durationMs += Date.now() - startedAt;
  }
}

/** Sends one command to the node of its key, and follows a bounded number of redirections. */
export async function sendCommand(
  args: CommandArguments,
  delivery: Delivery,
  route: Route,
): Promise<{ reply: RespReply; endpoint: Endpoint }> {
  let endpoint = chooseEndpoint(route);
  let isAsking = false;
  for (let redirectionCount = 0; ; redirectionCount++) {
    delivery.endpoint = endpoint;
    let client: RespClient;
    try {
      client = await route.sockets.getClient(endpoint);
    } catch (error) {
      refreshRoute(route);
      throw error;
    }
    const reply = await runOnClient(client, args, isAsking, delivery);
    const redirection = parseRedirection(reply, endpoint);
    if (redirection?.kind === 'MOVED') refreshRoute(route);
    const canFollow =
      !route.pinnedEndpoint && redirectionCount < MAX_REDIRECTION_COUNT;
    if (!redirection || !canFollow) return { reply, endpoint };
    endpoint = redirection.endpoint;
    isAsking = redirection.kind === 'ASK';
  }
}

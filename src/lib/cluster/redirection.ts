import type { Endpoint } from '../connection/Connector';
import { ServerError } from '../resp/reply';

export const MAX_REDIRECTION_COUNT = 5;
/** The delays before each retry of a command whose reply is TRYAGAIN, which means that it did not run. */
export const MIGRATION_RETRY_DELAYS_MS = [100, 200, 400, 800];

export interface Redirection {
  /** `ASK` holds for one command, which ASKING must precede; `MOVED` holds from now on. */
  kind: 'MOVED' | 'ASK';
  slot: number;
  endpoint: Endpoint;
}

const REDIRECTION = /^(MOVED|ASK) (\d+) (.*):(\d+)$/;

/** A node that announces no host, or the unknown host `?`, is reached at `dialedHost`. */
export function resolveHost(
  announcedHost: string | null,
  dialedHost: string,
): string {
  return !announcedHost || announcedHost === '?' ? dialedHost : announcedHost;
}

/** `source` is the node that sent `reply`. */
export function parseRedirection(
  reply: unknown,
  source: Endpoint,
): Redirection | undefined {
  const match = reply instanceof ServerError && REDIRECTION.exec(reply.message);
  if (!match) return undefined;
  const [, kind, slot, host = '', port] = match;
  return {
    kind: kind === 'ASK' ? 'ASK' : 'MOVED',
    slot: Number(slot),
    endpoint: { host: resolveHost(host, source.host), port: Number(port) },
  };
}

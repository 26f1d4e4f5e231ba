import { encodeUtf8 } from '../bytes/byteString';
import { AppError } from '../errors';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import { expectValue, ServerError } from '../resp/reply';
import type { TransportStage } from '../resp/RespTransport';

export type ConnectStage = TransportStage | 'auth' | 'ping';

export interface Credentials {
  username?: string;
  password?: string;
}

/** Sends AUTH alone: Redis 8 does not answer a failed AUTH that is not first in a pipeline. */
export async function authenticateClient(
  runner: CommandRunner,
  { username, password }: Credentials,
): Promise<void> {
  if (!username && !password) return;
  const values = username ? [username, password ?? ''] : [password ?? ''];
  const [reply] = await runner.runBatch([['AUTH', ...values.map(encodeUtf8)]]);
  if (!(reply instanceof ServerError)) return;
  // A server that lacks AUTH echoes its arguments in the error.
  const detail = reply.message.replace(/, with args beginning with:.*/, '');
  const isTemporary =
    reply.prefix === 'BUSY' || detail.includes('max number of clients');
  if (isTemporary) throw reply;
  throw new AppError('connection.wrongPassword', detail, { detail });
}

/** Skips database 0, since proxies and some ACL users reject SELECT. */
export async function selectDatabase(
  runner: CommandRunner,
  dbIndex: number,
): Promise<void> {
  if (dbIndex !== 0) await runCommand(runner, ['SELECT', dbIndex]);
}

/** Returns the round-trip time in milliseconds. */
export async function measurePing(runner: CommandRunner): Promise<number> {
  const startedAt = Date.now();
  const [reply] = await runner.runBatch([['PING']]);
  // An ACL user may be denied PING, which still proves the connection.
  const isDenied = reply instanceof ServerError && reply.prefix === 'NOPERM';
  if (!isDenied) expectValue(reply);
  return Date.now() - startedAt;
}

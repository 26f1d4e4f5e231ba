import { encodeUtf8 } from '../bytes/byteString';
import { AppError, hasErrorCode } from '../errors';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import { type RespReply, ServerError } from '../resp/reply';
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
  if (reply.prefix === 'BUSY') throw reply;
  throw new AppError('connection.wrongPassword', detail, { detail });
}

/** Skips database 0, since proxies and some ACL users reject SELECT. */
export async function selectDatabase(
  runner: CommandRunner,
  dbIndex: number,
): Promise<undefined> {
  if (dbIndex !== 0) await runCommand(runner, ['SELECT', dbIndex]);
}

/** Any reply but a refused sign-in proves the connection. */
export async function measurePing(
  runner: CommandRunner,
): Promise<{ reply?: RespReply; roundTripMs: number }> {
  const startedAt = Date.now();
  const [reply] = await runner.runBatch([['PING']]);
  const isSignInRefused = hasErrorCode(
    reply,
    'connection.passwordRequired',
    'connection.wrongPassword',
  );
  if (isSignInRefused) throw reply;
  return { reply, roundTripMs: Date.now() - startedAt };
}

import type { ByteString } from '../bytes/byteString';
import { createTtlCommand, type TtlSeconds } from '../keys/ttl';
import type { Command } from '../resp/encodeCommands';
import { type RespReply, ServerError } from '../resp/reply';
import type { Writer } from '../write/Writer';
import type { KeyOutcomeCounter } from './KeyOutcomeCounter';

export interface TtlOptions {
  ttlSeconds: TtlSeconds;
  /** Leaves keys that have a TTL as they are. It has no effect on PERSIST. */
  isOnlyWithoutTtl: boolean;
}

/** Reads and sets the TTL atomically. It runs once per key, so that an ACL fails only the keys that it forbids. */
const EXPIRE_NX_SCRIPT =
  "return redis.call('TTL',KEYS[1])==-1 and redis.call('EXPIRE',KEYS[1],ARGV[1]) or 0";

/** The reply to `EXPIRE key seconds NX` on Redis 6.2 and KeyDB. */
function isArityError(reply: RespReply | undefined): boolean {
  return (
    reply instanceof ServerError &&
    reply.message.includes('wrong number of arguments')
  );
}

/** Sets or removes the TTL of one batch after another. */
export class TtlWriter {
  private hasNxOption = true;

  constructor(
    private readonly writer: Writer,
    private readonly options: TtlOptions,
    private readonly counter: KeyOutcomeCounter,
  ) {}

  async writeBatch(keys: readonly ByteString[]): Promise<void> {
    const { ttlSeconds, isOnlyWithoutTtl } = this.options;
    const createCommand = (key: ByteString) =>
      createTtlCommand(key, ttlSeconds);
    // After PERSIST or NX, a reply of 0 does not say whether the key exists.
    const sendAndCheck = (
      targetKeys: readonly ByteString[],
      getCommand: (key: ByteString) => Command,
    ) =>
      this.sendCommands(targetKeys, (key) => [
        getCommand(key),
        ['EXISTS', key],
      ]);

    if (ttlSeconds === null) {
      await sendAndCheck(keys, createCommand);
    } else if (isOnlyWithoutTtl) {
      const remainingKeys = this.hasNxOption
        ? await sendAndCheck(keys, (key) => [...createCommand(key), 'NX'])
        : keys;
      if (remainingKeys.length === 0) return;
      this.hasNxOption = false;
      await sendAndCheck(remainingKeys, (key) => [
        'EVAL',
        EXPIRE_NX_SCRIPT,
        1,
        key,
        ttlSeconds,
      ]);
    } else {
      await this.sendCommands(keys, (key) => [createCommand(key)]);
    }
  }

  /** Records the outcomes, except for the keys that got an arity error, which it returns. */
  private async sendCommands(
    keys: readonly ByteString[],
    getCommands: (key: ByteString) => Command[],
  ): Promise<ByteString[]> {
    const { counter } = this;
    const repliesByKey = await counter.sendWrites(
      this.writer,
      keys,
      keys.map((key) => ({ key, commands: getCommands(key) })),
    );
    const refusedKeys: ByteString[] = [];
    keys.forEach((key, index) => {
      const [reply, existsReply = 0] = repliesByKey[index] ?? [];
      if (isArityError(reply)) refusedKeys.push(key);
      else if (reply instanceof ServerError)
        counter.addWriteError([key], reply);
      else if (reply === 1) counter.counts.succeeded++;
      else if (existsReply === 0) counter.counts.missing++;
      else counter.counts.unchanged++;
    });
    return refusedKeys;
  }
}

import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import {
  createTtlCommand,
  TTL_OF_MISSING_KEY,
  TTL_OF_PERSISTENT_KEY,
  type TtlSeconds,
} from '../keys/ttl';
import type { Command } from '../resp/encodeCommands';
import { type RespReply, ServerError } from '../resp/reply';
import type { KeyTally } from './KeyTally';

export interface TtlOptions {
  ttlSeconds: TtlSeconds;
  /** Leaves keys that have a TTL as they are. It has no effect on PERSIST. */
  isOnlyWithoutTtl: boolean;
}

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
    private readonly executor: CommandExecutor,
    private readonly options: TtlOptions,
    private readonly tally: KeyTally,
  ) {}

  async writeBatch(keys: readonly ByteString[]): Promise<void> {
    const { ttlSeconds, isOnlyWithoutTtl } = this.options;
    const createCommand = (key: ByteString) =>
      createTtlCommand(key, ttlSeconds);
    const expireKeys = (targetKeys: readonly ByteString[]) =>
      this.sendCommands(targetKeys, (key) => [createCommand(key)]);

    // After PERSIST or NX, a reply of 0 does not say whether the key exists.
    if (ttlSeconds === null) {
      await this.sendCommands(keys, (key) => [
        createCommand(key),
        ['EXISTS', key],
      ]);
    } else if (isOnlyWithoutTtl) {
      const remainingKeys = this.hasNxOption
        ? await this.sendCommands(keys, (key) => [
            [...createCommand(key), 'NX'],
            ['EXISTS', key],
          ])
        : keys;
      if (remainingKeys.length === 0) return;
      this.hasNxOption = false;
      await expireKeys(await this.filterPersistentKeys(remainingKeys));
    } else {
      await expireKeys(keys);
    }
  }

  /** Records the outcomes, except for the keys that drew an arity error, which it returns. */
  private async sendCommands(
    keys: readonly ByteString[],
    getCommands: (key: ByteString) => Command[],
  ): Promise<ByteString[]> {
    const { tally } = this;
    const repliesByKey = await tally.sendWrites(
      this.executor,
      keys.map((key) => ({ key, commands: getCommands(key) })),
    );
    const refusedKeys: ByteString[] = [];
    keys.forEach((key, index) => {
      const [reply, existsReply = 0] = repliesByKey[index] ?? [];
      if (isArityError(reply)) refusedKeys.push(key);
      else if (reply instanceof ServerError) tally.addWriteError([key], reply);
      else if (reply === 1) tally.counts.succeeded++;
      else if (existsReply === 0) tally.counts.missing++;
      else tally.counts.unchanged++;
    });
    return refusedKeys;
  }

  /** Returns the keys without a TTL, and records the outcomes of the others. */
  private async filterPersistentKeys(
    keys: readonly ByteString[],
  ): Promise<ByteString[]> {
    const { tally } = this;
    const repliesByKey = await this.executor.runForKeys(
      keys.map((key) => ({ key, commands: [['TTL', key]] })),
    );
    const persistentKeys: ByteString[] = [];
    keys.forEach((key, index) => {
      const reply = repliesByKey[index]?.[0];
      if (reply === TTL_OF_PERSISTENT_KEY) persistentKeys.push(key);
      else if (reply === TTL_OF_MISSING_KEY) tally.counts.missing++;
      else if (reply instanceof ServerError) tally.addReadError([key], reply);
      else tally.counts.unchanged++;
    });
    return persistentKeys;
  }
}

import type { ByteString } from '../bytes/byteString';
import {
  createTtlCommand,
  TTL_OF_MISSING_KEY,
  TTL_OF_PERSISTENT_KEY,
  type TtlSeconds,
} from '../keys/ttl';
import type { Command } from '../resp/encodeCommands';
import { type RespReply, ServerError } from '../resp/reply';
import type { Writer } from '../write/Writer';
import type { KeyOutcomeCounter } from './KeyOutcomeCounter';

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
    private readonly writer: Writer,
    private readonly options: TtlOptions,
    private readonly counter: KeyOutcomeCounter,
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

  /** Returns the keys without a TTL, and records the outcomes of the others. */
  private async filterPersistentKeys(
    keys: readonly ByteString[],
  ): Promise<ByteString[]> {
    const { counter } = this;
    const repliesByKey = await this.writer.session.jobs.runForKeys(
      keys.map((key) => ({ key, commands: [['TTL', key]] })),
    );
    const persistentKeys: ByteString[] = [];
    keys.forEach((key, index) => {
      const reply = repliesByKey[index]?.[0];
      if (reply === TTL_OF_PERSISTENT_KEY) persistentKeys.push(key);
      else if (reply === TTL_OF_MISSING_KEY) counter.counts.missing++;
      else if (reply instanceof ServerError) counter.addReadError([key], reply);
      else counter.counts.unchanged++;
    });
    return persistentKeys;
  }
}

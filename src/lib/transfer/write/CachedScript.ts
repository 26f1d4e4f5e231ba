import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { asBytes, type ByteString, toUint8Array } from '../../bytes/byteString';
import type {
  CommandExecutor,
  KeyRequest,
} from '../../connection/CommandExecutor';
import type { Command } from '../../resp/encodeCommands';
import { isStateError } from '../../resp/reply';

/** A script that runs once for each key, so that a cluster routes it and an ACL refuses one key at a time. */
export class CachedScript {
  private readonly source: string;
  private readonly digest: string;
  private isRefused = false;

  constructor(
    private readonly executor: CommandExecutor,
    body: string,
  ) {
    this.source = `if #KEYS == 0 then return 1 end${body}`;
    this.digest = bytesToHex(sha1(toUint8Array(asBytes(this.source))));
  }

  /** Call it before each batch, since a failover empties the cache. Resolves with false if scripts are refused. */
  async load(): Promise<boolean> {
    if (this.isRefused) return false;
    const repliesByNode = await Promise.all(
      this.executor.listPrimaries().map((node) =>
        node.runBatch([
          ['SCRIPT', 'LOAD', this.source],
          ['EVALSHA', this.digest, 0],
        ]),
      ),
    );
    const stateError = repliesByNode.flat().find(isStateError);
    if (stateError) throw stateError;
    this.isRefused = repliesByNode.some(([, reply]) => reply !== 1);
    return !this.isRefused;
  }

  createRequest(key: ByteString, args: Command = []): KeyRequest {
    return { key, commands: [this.createCommand([key], args)] };
  }

  /** `keys` share a slot. */
  createCommand(keys: readonly ByteString[], args: Command): Command {
    return ['EVALSHA', this.digest, keys.length, ...keys, ...args];
  }
}

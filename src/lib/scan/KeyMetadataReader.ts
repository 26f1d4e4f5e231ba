import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import type {
  CommandExecutor,
  ServerNode,
} from '../connection/CommandExecutor';
import type { ScriptAccess } from '../connection/ScriptAccess';
import { MISSING_TYPE, parseKeyType } from '../keys/keyType';
import { TTL_OF_MISSING_KEY } from '../keys/ttl';
import type { Command } from '../resp/encodeCommands';
import {
  expectNumber,
  isUnavailable,
  type RespReply,
  ServerError,
} from '../resp/reply';
import { splitIntoChunks } from '../splitIntoChunks';
import { isScriptRefusal } from '../values/rows/fetchRows';
import { LOOKUPS_PER_KEY, type OwnLookups } from './OwnLookups';

/** About 1 ms of server time, also in a keyspace that exceeds the CPU cache. */
const CHUNK_LIMITS = { count: 100, byteCount: 64 * 1024 };
const REPLIES_PER_KEY = 3;

/**
 * Gives the replies of the pipeline for a fifth of its upload, since it takes
 * each name once. A cluster refuses KEYS of several slots, so there the names
 * are arguments.
 */
const SCRIPT = `#!lua flags=no-writes,allow-cross-slot-keys
local call,replies=redis.call,{}
for i,key in ipairs(#KEYS>0 and KEYS or ARGV) do
replies[3*i-2]=call('TYPE',key)
replies[3*i-1]=call('TTL',key)
replies[3*i]=call('MEMORY','USAGE',key)
end
return replies`;

/** The session's records, which outlast one scan. */
export interface MetadataOptions {
  ownLookups?: OwnLookups;
  scripts?: ScriptAccess;
}

/** Each field is the server's error if it refused that command. */
export interface ScannedKey {
  key: ByteString;
  type: string | ServerError;
  ttlSeconds: number | ServerError;
  /** Sampled, for a collection. */
  byteCount: number | ServerError;
}

const readNumber = (reply: RespReply | undefined) =>
  reply instanceof ServerError ? reply : expectNumber(reply);

/** Leaves out the keys that are gone. */
function parseReplies(
  keys: readonly ByteString[],
  replies: readonly RespReply[],
): ScannedKey[] {
  const scannedKeys: ScannedKey[] = [];
  keys.forEach((key, index) => {
    const typeReply = replies[REPLIES_PER_KEY * index];
    const ttlReply = replies[REPLIES_PER_KEY * index + 1];
    const sizeReply = replies[REPLIES_PER_KEY * index + 2];
    const type =
      typeReply instanceof ServerError ? typeReply : parseKeyType(typeReply);
    const isMissing =
      type === MISSING_TYPE ||
      ttlReply === TTL_OF_MISSING_KEY ||
      sizeReply === null;
    if (isMissing) return;
    scannedKeys.push({
      key,
      type,
      ttlSeconds: readNumber(ttlReply),
      byteCount: readNumber(sizeReply),
    });
  });
  return scannedKeys;
}

/** Reads the type, TTL and size of the keys of one scan: by a read-only script if the server runs it, or else by a pipeline. */
export class KeyMetadataReader {
  /** Settles with the first script, which the others wait for. */
  private canRunScript?: Promise<boolean>;
  /** Set once MEMORY USAGE has proved to be denied or missing, after which it is not sent. */
  private sizeDenial?: ServerError;

  constructor(
    private readonly executor: CommandExecutor,
    private readonly options: MetadataOptions = {},
  ) {}

  /** `node` has listed `keys`. Those that are gone are left out. */
  async read(
    keys: readonly ByteString[],
    node: ServerNode,
  ): Promise<ScannedKey[]> {
    const chunks = await Promise.all(
      splitIntoChunks(keys, CHUNK_LIMITS, (key) => key.length).map((chunk) =>
        this.readChunk(chunk, node),
      ),
    );
    return ([] as ScannedKey[]).concat(...chunks);
  }

  private async readChunk(keys: ByteString[], node: ServerNode) {
    const replies =
      (await this.tryScript(keys, node)) ?? (await this.runPipeline(keys));
    const scannedKeys = parseReplies(keys, replies);
    const foundKeys = scannedKeys.filter(
      ({ type }) => typeof type === 'string',
    );
    this.options.ownLookups?.add(node.endpoint, {
      hitCount: LOOKUPS_PER_KEY * foundKeys.length,
      missCount: LOOKUPS_PER_KEY * (keys.length - scannedKeys.length),
    });
    return scannedKeys;
  }

  private async tryScript(keys: ByteString[], node: ServerNode) {
    const { scripts } = this.options;
    // A server that lacks EVAL_RO also lacks the flags in SCRIPT, so EVAL is no fallback.
    if (scripts && scripts.commandName !== 'EVAL_RO') return undefined;
    if (this.canRunScript) {
      return (await this.canRunScript) ? this.runScript(keys, node) : undefined;
    }
    const replies = this.runScript(keys, node);
    // A node that fails says nothing about the script.
    this.canRunScript = replies.then(Boolean, () => true);
    return replies;
  }

  /** Returns undefined if the script fails, as it does for a key that is denied or has moved. */
  private async runScript(keys: ByteString[], node: ServerNode) {
    const isCluster = this.executor.listPrimaries().length > 1;
    const [reply] = await node.runBatch([
      ['EVAL_RO', SCRIPT, isCluster ? 0 : keys.length, ...keys],
    ]);
    if (isScriptRefusal(reply)) this.options.scripts?.excludeCommand('EVAL_RO');
    return Array.isArray(reply) ? reply : undefined;
  }

  private async runPipeline(keys: ByteString[]): Promise<RespReply[]> {
    const { sizeDenial } = this;
    const repliesByKey = await this.executor.runForKeys(
      keys.map((key) => {
        const commands: Command[] = [
          ['TYPE', key],
          ['TTL', key],
        ];
        if (!sizeDenial) commands.push(['MEMORY', 'USAGE', key]);
        return { key, commands };
      }),
    );
    const replies: RespReply[] = [];
    for (const keyReplies of repliesByKey) {
      const [typeReply = null, ttlReply = null] = keyReplies;
      const sizeReply = sizeDenial ?? keyReplies[2] ?? null;
      if (typeReply instanceof NodeFailure) throw typeReply;
      if (isUnavailable(sizeReply) && !(typeReply instanceof ServerError)) {
        this.sizeDenial = sizeReply;
      }
      replies.push(typeReply, ttlReply, sizeReply);
    }
    return replies;
  }
}

import { type ByteString, encodeUtf8 } from '../bytes/byteString';
import type { ServerNode } from '../connection/CommandExecutor';
import type { Endpoint } from '../connection/Connector';
import type { Session } from '../connection/Session';
import { ServerError } from '../resp/reply';
import { scanKeyspace, type ScanProgress } from '../scan/scanKeyspace';
import { splitIntoChunks } from '../splitIntoChunks';
import { expectAvailable } from './expectAvailable';
import { RANKED_KEY_COUNT, type RankedKey } from './hotKeys';

/** A request waits in the memory of a server that may have none to spare. */
const CHUNK_LIMITS = { count: 1000, byteCount: 32 * 1024 };

export interface KeyFrequencies {
  /** By the server's logarithmic access counter, from 0 to 255. */
  ranking: RankedKey[];
  readKeyCount: number;
  isComplete: boolean;
}

interface FrequencyOptions {
  endpoint: Endpoint;
  /** Ends the scan, and keeps the ranking so far. */
  signal: AbortSignal;
  onProgress?: (progress: ScanProgress) => void;
}

/** Ranks the keys of one node by OBJECT FREQ, which needs an LFU policy and does not count as an access. */
export function rankKeyFrequencies(
  session: Session,
  { endpoint, signal, onProgress }: FrequencyOptions,
): Promise<KeyFrequencies> {
  let ranking: RankedKey[] = [];
  let readKeyCount = 0;

  const readChunk = async (keys: ByteString[], node: ServerNode) => {
    const replies = await node.runBatch(
      keys.map((key) => ['OBJECT', 'FREQ', key]),
    );
    // A key that is gone gives nil. One that is denied or has moved costs only itself.
    const readKeys = keys.flatMap((key, index) => {
      const amount = replies[index];
      return typeof amount === 'number' ? [{ key, amount }] : [];
    });
    if (replies.every((reply) => reply instanceof ServerError)) {
      expectAvailable(replies[0], 'OBJECT FREQ');
    }
    session.ownLookups.add(endpoint, {
      hitCount: readKeys.length,
      missCount: replies.filter((reply) => reply === null).length,
    });
    readKeyCount += readKeys.length;
    // SCAN can repeat a key.
    const byKey = new Map(
      [...ranking, ...readKeys].map((entry) => [entry.key, entry]),
    );
    ranking = [...byKey.values()]
      .sort((first, second) => second.amount - first.amount)
      .slice(0, RANKED_KEY_COUNT);
  };

  return session.runJob(signal, async ({ reader }) => {
    const { outcome, unreachableNodes } = await scanKeyspace(
      { ...reader, listPrimaries: () => [reader.forNode(endpoint)] },
      {
        pattern: encodeUtf8('*'),
        signal,
        onProgress,
        async onBatch(keys, node) {
          const chunks = splitIntoChunks(
            keys,
            CHUNK_LIMITS,
            (key) => key.length,
          );
          for (const chunk of chunks) {
            if (!signal.aborted) await readChunk(chunk, node);
          }
        },
      },
    );
    const isComplete = outcome === 'finished' && unreachableNodes.length === 0;
    return { ranking, readKeyCount, isComplete };
  });
}

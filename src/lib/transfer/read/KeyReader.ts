import type { KeyFailure } from '../../bulk/KeyOutcomeCounter';
import type { ByteString } from '../../bytes/byteString';
import { NodeFailure } from '../../cluster/NodeFailure';
import type { CommandExecutor } from '../../connection/CommandExecutor';
import { groupByNode } from '../../connection/groupByNode';
import type { Session } from '../../connection/Session';
import { AppError, type ErrorInfo } from '../../errors';
import { isStateError, ServerError } from '../../resp/reply';
import { KeyMetadataReader } from '../../scan/KeyMetadataReader';
import { isKnownKeyType } from '../../values/keyTypes';
import { PART_BYTE_LIMIT } from '../../values/rows/Row';
import { planReads, type SizedKey } from '../../valueSearch/planReads';
import { MAX_DOCUMENT_BYTE_COUNT } from '../../valueSearch/wholeReads';
import { getLength, type KeyPart } from '../KeyPart';
import { assertNotAborted, type TransferOptions } from '../TransferOptions';
import { FieldExpiryReader } from './fieldExpiries';
import { LargeKeyReader } from './LargeKeyReader';
import { listWholeReads, parseWholeKey } from './wholeKeys';

/** The most keys that one call of `read` should get. */
export const READ_KEY_COUNT = 5000;
const BATCH_LIMITS = { count: READ_KEY_COUNT, byteCount: PART_BYTE_LIMIT };
const KEY_ERROR_CODE = /^(collections\.|transfer\.(?!cancelled))/;

export interface ReadResult {
  parts: KeyPart[];
  failures: KeyFailure[];
}

function isServerFailure(error: AppError): boolean {
  return error instanceof NodeFailure || isStateError(error);
}

/** Returns what concerns one key. Throws what concerns the link or the whole server. */
function toKeyError(error: unknown): ErrorInfo {
  if (!(error instanceof AppError) || isServerFailure(error)) throw error;
  const { code, info } = error;
  if (error instanceof ServerError || KEY_ERROR_CODE.test(code)) return info;
  throw error;
}

/** Reads keys of every type and size, with no reply much larger than 1 MB. */
export class KeyReader {
  private readonly metadata: KeyMetadataReader;
  private readonly fieldExpiries: FieldExpiryReader;
  private readonly largeKeys: LargeKeyReader;

  constructor(
    private readonly session: Session,
    private readonly executor: CommandExecutor,
    private readonly options: TransferOptions,
  ) {
    this.metadata = new KeyMetadataReader(executor, session);
    this.fieldExpiries = new FieldExpiryReader(executor);
    this.largeKeys = new LargeKeyReader(
      session,
      executor,
      this.fieldExpiries,
      options,
    );
  }

  /** Yields the parts of each key consecutively, in any order of keys. A key that is gone is left out. */
  async *read(keys: readonly ByteString[]): AsyncGenerator<ReadResult> {
    const scannedKeys = await this.readMetadata(keys);
    const failures = scannedKeys.flatMap(({ key, type }): KeyFailure[] => {
      if (type instanceof ServerError)
        return [{ key, error: toKeyError(type) }];
      if (isKnownKeyType(type)) return [];
      return [
        { key, error: { code: 'transfer.unknownType', params: { type } } },
      ];
    });
    yield { parts: [], failures };

    const plan = await planReads(this.executor, scannedKeys, BATCH_LIMITS);
    const largeKeys = [...plan.pagedKeys, ...plan.oversizedKeys];
    for (const batch of plan.batches) {
      assertNotAborted(this.options.signal);
      yield await this.readBatch(batch, largeKeys);
    }
    for (const sizedKey of largeKeys) yield* this.readLargeKey(sizedKey);
  }

  close(): void {
    this.largeKeys.close();
  }

  private async readMetadata(keys: readonly ByteString[]) {
    const keysByNode = await Promise.all(
      groupByNode(this.executor, keys, (key) => key).map(({ node, items }) =>
        this.metadata.read(items, node),
      ),
    );
    return keysByNode.flat();
  }

  /** Adds a string that has outgrown its read to `largeKeys`. */
  private async readBatch(batch: SizedKey[], largeKeys: SizedKey[]) {
    const repliesByKey = await this.executor.runForKeys(
      batch.map((item) => ({ key: item.key, commands: listWholeReads(item) })),
    );
    const groups = groupByNode(this.executor, batch, ({ key }) => key);
    for (const { node, items } of groups) {
      const hitCount = items.flatMap(listWholeReads).length;
      this.session.ownLookups.add(node.endpoint, { hitCount });
    }

    const result: ReadResult = { parts: [], failures: [] };
    const parts: KeyPart[] = [];
    batch.forEach((sizedKey, index) => {
      try {
        const part = parseWholeKey(sizedKey, repliesByKey[index] ?? []);
        if (!part) return;
        if (getLength(part) > MAX_DOCUMENT_BYTE_COUNT) largeKeys.push(sizedKey);
        else parts.push(part);
      } catch (error) {
        result.failures.push({ key: sizedKey.key, error: toKeyError(error) });
      }
    });
    const completedParts = await this.fieldExpiries.addExpiries(parts);
    parts.forEach(({ key }, index) => {
      const part = completedParts[index];
      if (part instanceof ServerError) {
        result.failures.push({ key, error: toKeyError(part) });
      } else if (part && (part.rows.length > 0 || part.stream)) {
        result.parts.push(part);
      }
    });
    return result;
  }

  private async *readLargeKey(sizedKey: SizedKey): AsyncGenerator<ReadResult> {
    const { key, type } = sizedKey;
    let hasParts = false;
    try {
      for await (const part of this.largeKeys.read(sizedKey)) {
        hasParts = true;
        yield { parts: [part], failures: [] };
      }
    } catch (error) {
      yield {
        parts: hasParts ? [{ key, type, rows: [], isIncomplete: true }] : [],
        failures: [{ key, error: toKeyError(error) }],
      };
    }
  }
}

/** A reader for keys whose large reads the user has accepted in a preview or a backup. */
export function createRereader(
  session: Session,
  executor: CommandExecutor,
  signal?: AbortSignal,
): KeyReader {
  const ask = () => Promise.resolve(true);
  return new KeyReader(session, executor, { signal, ask });
}

/** Runs `task` as a job of `session`, with a reader that is closed afterwards. */
export function runWithKeyReader<Result>(
  session: Session,
  options: TransferOptions,
  task: (keyReader: KeyReader, executor: CommandExecutor) => Promise<Result>,
): Promise<Result> {
  return session.runJob(options.signal, ({ reader }) => {
    const keyReader = new KeyReader(session, reader, options);
    return task(keyReader, reader).finally(() => keyReader.close());
  });
}

import type { ByteString } from '../../bytes/byteString';
import type { CommandExecutor } from '../../connection/CommandExecutor';
import type { Session } from '../../connection/Session';
import { AppError } from '../../errors';
import { formatSize } from '../../format';
import { getCopyByteLimit } from '../../keys/keyDump';
import { TTL_OF_MISSING_KEY } from '../../keys/ttl';
import { createKeySource } from '../../keys/ValueReader';
import { expectNumber, ServerError } from '../../resp/reply';
import { runTaskInSlices } from '../../task';
import type { SizedKey } from '../../valueSearch/planReads';
import { extendOutline, hasSameContent, type KeyOutline } from '../KeyOutline';
import { type KeyPart, LENGTH_COMMAND_NAMES, toExpiresAt } from '../KeyPart';
import { assertNotAborted, type TransferOptions } from '../TransferOptions';
import type { FieldExpiryReader } from './fieldExpiries';
import { hasWatchedKeyChanged, KeyWatcher } from './KeyWatcher';
import { createKeyChangedError, PART_READERS } from './readParts';

/** The largest element or JSON document, which a phone holds several times over while it encodes it. */
const MAX_ELEMENT_BYTE_COUNT = 16 * 1024 * 1024;

/** Reads one key at a time in parts, and makes sure that they are of one version. */
export class LargeKeyReader {
  private readonly watcher: KeyWatcher;
  private acceptedByteCount = 0;
  private isLargeReadDeclined = false;

  constructor(
    private readonly session: Session,
    private readonly executor: CommandExecutor,
    private readonly fieldExpiries: FieldExpiryReader,
    private readonly options: TransferOptions,
  ) {
    this.watcher = new KeyWatcher(session);
  }

  /** Yields nothing if the key is gone. If the key changes, it throws instead of yielding the last part. */
  async *read(sizedKey: SizedKey): AsyncGenerator<KeyPart> {
    const { key, type } = sizedKey;
    const watch = await this.watcher.watch([key]).catch(() => undefined);
    let outline: KeyOutline | undefined;
    let lastPart: KeyPart | undefined;
    for await (const part of this.readParts(sizedKey)) {
      if (lastPart) yield lastPart;
      lastPart = part;
      outline = await runTaskInSlices(extendOutline(outline, part));
    }
    const [length, ttlMs = TTL_OF_MISSING_KEY] = (
      await this.executor.forKey(key).runBatch([
        [LENGTH_COMMAND_NAMES[type], key],
        ['PTTL', key],
      ])
    ).map(expectNumber);
    if (ttlMs === TTL_OF_MISSING_KEY && !outline?.length) return;

    if (!lastPart || !outline || outline.length !== length) {
      throw createKeyChangedError();
    }
    const hasChanged =
      (watch && (await hasWatchedKeyChanged(watch))) ??
      (await this.differsFrom(sizedKey, outline));
    if (hasChanged) throw createKeyChangedError();
    yield { ...lastPart, hasMore: undefined, expiresAt: toExpiresAt(ttlMs) };
  }

  close(): void {
    this.watcher.close();
  }

  /** Without WATCH, only a second read shows a change. */
  private async differsFrom(sizedKey: SizedKey, expected: KeyOutline) {
    let outline: KeyOutline | undefined;
    for await (const part of this.readParts(sizedKey)) {
      outline = await runTaskInSlices(extendOutline(outline, part));
    }
    return (
      !outline || !(await runTaskInSlices(hasSameContent(outline, expected)))
    );
  }

  private async *readParts({ key, type, byteCount }: SizedKey) {
    const source = {
      ...createKeySource(this.session, key, this.executor),
      byteCount,
      checkReadSize: (size: number) => this.checkReadSize(key, size),
    };
    for await (const content of PART_READERS[type](source)) {
      assertNotAborted(this.options.signal);
      const [part] = await this.fieldExpiries.addExpiries([
        { key, type, ...content, hasMore: true },
      ]);
      if (part instanceof ServerError) throw part;
      if (part) yield part;
    }
  }

  /** One answer holds for the further keys of about that size. */
  private async checkReadSize(key: ByteString, byteCount: number) {
    if (byteCount === Infinity) {
      throw new AppError('transfer.unknownSize', 'MEMORY USAGE is refused');
    }
    if (byteCount <= MAX_ELEMENT_BYTE_COUNT) {
      if (byteCount <= getCopyByteLimit(this.acceptedByteCount)) return;
      const question = { kind: 'largeRead', key, byteCount } as const;
      this.isLargeReadDeclined ||= !(await this.options.ask(question));
      if (!this.isLargeReadDeclined) {
        this.acceptedByteCount = byteCount;
        return;
      }
    }
    throw new AppError(
      'transfer.elementTooLarge',
      `One reply would have ${byteCount} bytes`,
      { params: { size: formatSize(byteCount) } },
    );
  }
}

import type { JobOptions } from '../bulk/JobReport';
import {
  type CountedJob,
  type KeyJobReport,
  runCountedJob,
} from '../bulk/runCountedJob';
import { getFirstPrimary } from '../connection/getFirstPrimary';
import type { LocalFile } from '../files/LocalFile';
import type { Command } from '../resp/encodeCommands';
import { splitIntoChunks } from '../splitIntoChunks';
import type { Writer } from '../write/Writer';
import { NO_CHECKSUM } from './compareKeys';
import {
  readKeyFile,
  readStoredParts,
  type StoredKey,
} from './file/readKeyFile';
import { isExpired } from './KeyOutline';
import { estimateMemory, type KeyPart } from './KeyPart';
import { ACTIONS, countWrites, type ImportPreview } from './previewImport';
import {
  type AskTransferQuestion,
  assertNotAborted,
  ignoreCancellation,
} from './TransferOptions';
import { CachedScript } from './write/CachedScript';
import { CREATE_SCRIPT, createKeys } from './write/createKeys';
import { KeyStager, type PlannedKey, type StagedKey } from './write/KeyStager';
import { listPartWrites } from './write/listPartWrites';
import { ReplacementGuard } from './write/ReplacementGuard';
import { HeadroomGuard } from './write/HeadroomGuard';

/** What one script or transaction writes in a few milliseconds. */
const MAX_SMALL_BYTE_COUNT = 64 * 1024;
const MAX_SMALL_VALUE_COUNT = 1000;
/** Here `byteCount` counts arguments. */
const TRANSACTION_LIMITS = { count: 1000, byteCount: 5000 };
/** The memory that is written to a large key between two checks of the server's headroom. */
const STEP_BYTE_COUNT = 512 * 1024;

export interface ImportOptions extends JobOptions<KeyJobReport> {
  /** Also writes the keys that the preview found to differ. */
  shouldReplace: boolean;
  ask: AskTransferQuestion;
}

interface PlannedWrite extends PlannedKey {
  outline: StoredKey;
}

/** Returns the only part of a key that one request can write. */
function getSmallPart({ whole, memoryByteCount }: StoredKey) {
  if (whole === undefined || whole.type === 'string') return whole;
  const isSmall =
    memoryByteCount <= MAX_SMALL_BYTE_COUNT &&
    whole.rows.flat().length <= MAX_SMALL_VALUE_COUNT;
  return isSmall ? whole : undefined;
}

class KeyImport {
  private readonly script: CachedScript;
  private readonly stager: KeyStager;
  private readonly replacements: ReplacementGuard;
  private hasStreamCounters = false;

  constructor(
    private readonly job: CountedJob,
    private readonly file: LocalFile,
    private readonly headroom: HeadroomGuard,
    private readonly signal?: AbortSignal,
  ) {
    this.script = new CachedScript(job.reader, CREATE_SCRIPT);
    this.stager = new KeyStager(job.writer, job.counter);
    this.replacements = new ReplacementGuard(job, this.stager, signal);
  }

  async writeBatch(writes: readonly PlannedWrite[]): Promise<void> {
    const hasType = (isMatch: (type: string) => boolean) =>
      writes.some(({ outline }) => isMatch(outline.type));
    const [hasScript] = await Promise.all([
      hasType((type) => type !== 'string') && this.script.load(),
      hasType((type) => type === 'stream') && this.detectStreamCounters(),
      writes.some(({ shouldReplace }) => shouldReplace) &&
        this.replacements.loadScript(),
      this.waitForHeadroom(),
    ]);

    const createdParts: KeyPart[] = [];
    const commandsByKey = new Map<StagedKey, Command[]>();
    const largeWrites: PlannedWrite[] = [];
    for (const write of writes) {
      const { outline, shouldReplace } = write;
      const part = getSmallPart(outline);
      if (part === undefined) {
        largeWrites.push(write);
        continue;
      }
      this.headroom.markWritten(outline.key, outline.memoryByteCount);
      if (!shouldReplace && (hasScript || part.type === 'string')) {
        createdParts.push(part);
      } else {
        const staged = this.stager.createStagedKey(write);
        commandsByKey.set(staged, this.listWrites(staged, part, true));
      }
    }
    const { script, hasStreamCounters } = this;
    await createKeys({ ...this.job, script, hasStreamCounters }, createdParts);
    await this.stageKeys([...commandsByKey.keys()], () =>
      this.stager.writeCommands(commandsByKey),
    );
    for (const write of largeWrites) {
      this.job.reportProgress();
      const staged = this.stager.createStagedKey(write);
      await this.stageKeys([staged], () =>
        this.writeParts(staged, write.outline),
      );
    }
    this.job.reportProgress();
  }

  close(): void {
    this.replacements.close();
  }

  /** The release that counts a stream's entries gave XSETID options, and so a negative arity. */
  private async detectStreamCounters(): Promise<void> {
    const [reply] = await getFirstPrimary(this.job.reader).runBatch([
      ['COMMAND', 'INFO', 'XSETID'],
    ]);
    const [entry] = Array.isArray(reply) ? reply : [];
    this.hasStreamCounters = Array.isArray(entry) && Number(entry[1]) < 0;
  }

  private async waitForHeadroom(): Promise<void> {
    this.job.counter.assertServerAvailable();
    assertNotAborted(this.signal);
    await this.headroom.checkHeadroom();
    await this.job.waitUntilReady();
    assertNotAborted(this.signal);
  }

  private listWrites({ name }: StagedKey, part: KeyPart, isNew: boolean) {
    const { hasStreamCounters } = this;
    return listPartWrites({ name, isNew, hasStreamCounters }, part);
  }

  private async stageKeys(stagedKeys: StagedKey[], write: () => Promise<void>) {
    try {
      await write();
      await this.replacements.failChangedKeys(stagedKeys);
      await this.stager.commitKeys(stagedKeys);
    } finally {
      await this.stager.discardKeys(stagedKeys);
    }
  }

  private async writeParts(staged: StagedKey, { position }: StoredKey) {
    let commands: Command[] = [];
    let byteCount = 0;
    let isNew = true;
    for await (const part of readStoredParts(this.file, position)) {
      commands = commands.concat(this.listWrites(staged, part, isNew));
      byteCount += estimateMemory(part);
      isNew &&= commands.length === 0;
      if (part.hasMore && byteCount < STEP_BYTE_COUNT) continue;

      await this.waitForHeadroom();
      this.headroom.markWritten(part.key, byteCount);
      const getSize = (command: Command) => command.length;
      for (const chunk of splitIntoChunks(
        commands,
        TRANSACTION_LIMITS,
        getSize,
      )) {
        await this.stager.writeCommands(new Map([[staged, chunk]]));
        if (staged.hasFailed) return;
      }
      commands = [];
      byteCount = 0;
    }
  }
}

/**
 * Writes the keys of `file` that `preview` found to be new, each whole or not
 * at all. One that has been created or changed since stays as it is. Never rejects.
 */
export function importKeys(
  writer: Writer,
  file: LocalFile,
  preview: ImportPreview,
  options: ImportOptions,
): Promise<KeyJobReport> {
  const { shouldReplace, ask, signal } = options;
  const { newSizes, differentSizes } = preview;
  const sizes = shouldReplace ? [...newSizes, ...differentSizes] : newSizes;

  const writeFile = async (job: CountedJob) => {
    const headroom = new HeadroomGuard(job.reader, sizes, ask);
    const planWrites = (batch: StoredKey[], batchIndex: number) =>
      batch.flatMap((outline, index): PlannedWrite[] => {
        const action = preview.actions[batchIndex]?.[index];
        const isReplacement = shouldReplace && action === ACTIONS.replace;
        if (action !== ACTIONS.create && !isReplacement) return [];
        if (isExpired(outline)) {
          job.counter.counts.missing++;
          headroom.markWritten(outline.key, outline.memoryByteCount);
          return [];
        }
        const checksum = preview.checksums[batchIndex]?.[index] ?? NO_CHECKSUM;
        return [{ outline, shouldReplace: isReplacement, checksum }];
      });

    const keyImport = new KeyImport(job, file, headroom, signal);
    try {
      let batchIndex = 0;
      for await (const batch of readKeyFile(file, signal)) {
        const writes = planWrites(batch, batchIndex++);
        if (writes.length > 0) await keyImport.writeBatch(writes);
      }
    } catch (error) {
      ignoreCancellation(error);
    } finally {
      keyImport.close();
    }
  };
  const totalCount = countWrites(preview, shouldReplace);
  return runCountedJob(writer, totalCount, options, writeFile);
}

import type { CountedJob } from '../../bulk/runCountedJob';
import type { ByteString } from '../../bytes/byteString';
import type { RespReply } from '../../resp/reply';
import { compareKeys, NO_CHECKSUM } from '../compareKeys';
import { createRereader, type KeyReader } from '../read/KeyReader';
import { CachedScript } from './CachedScript';
import { DIGEST_FUNCTION, MAX_DIGESTED_BYTE_COUNT } from './digestFunction';
import type { KeyStager, StagedKey } from './KeyStager';

/**
 * Returns the digest of a small key. With one in ARGV, it removes the staging
 * key KEYS[2] and returns 0 if the key exists with another digest. A sampled
 * size is cheap, but can miss one huge element.
 */
const GUARD_SCRIPT = `${DIGEST_FUNCTION}
local key = KEYS[1]
local function isSmall(sampleCount)
  local size = redis.pcall('MEMORY', 'USAGE', key, 'SAMPLES', sampleCount)
  return type(size) == 'number' and size <= ${MAX_DIGESTED_BYTE_COUNT}
end
local digest = isSmall(5) and isSmall(0) and getDigest(key)
if not ARGV[1] then return digest end
if digest == ARGV[1] or redis.call('EXISTS', key) == 0 then return 1 end
redis.call('UNLINK', KEYS[2])
return 0`;

/** Keeps a key from being replaced if it is no longer what the preview compared. */
export class ReplacementGuard {
  private readonly script: CachedScript;
  private readonly keyReader: KeyReader;
  private hasScript = false;

  constructor(
    private readonly job: CountedJob,
    private readonly stager: KeyStager,
    signal?: AbortSignal,
  ) {
    this.script = new CachedScript(job.reader, GUARD_SCRIPT);
    this.keyReader = createRereader(job.writer.session, job.reader, signal);
  }

  /** Call it before each batch that has a replacement. */
  async loadScript(): Promise<void> {
    this.hasScript = await this.script.load();
  }

  /**
   * Fails each of `stagedKeys` whose key has changed. The digests precede the
   * comparison, so a write to a small key after it makes the commit fail.
   */
  async failChangedKeys(stagedKeys: readonly StagedKey[]): Promise<void> {
    const guardedKeys = stagedKeys.filter(
      ({ hasFailed, checksum }) => !hasFailed && checksum !== NO_CHECKSUM,
    );
    if (guardedKeys.length === 0) return;
    const outlines = guardedKeys.map(({ outline }) => outline);
    const digests = await this.fetchDigests(outlines.map(({ key }) => key));
    const comparisons = await compareKeys(this.keyReader, outlines);
    guardedKeys.forEach((staged, index) => {
      const { key } = staged.outline;
      const comparison = comparisons.get(key);
      const digest = digests[index];
      if (comparison?.status === 'unreadable') {
        this.stager.failKeyWith(staged, comparison.error);
      } else if (comparison && comparison.checksum !== staged.checksum) {
        this.stager.failKeyWith(staged, {
          code: 'transfer.changedSincePreview',
        });
      } else if (typeof digest === 'string') {
        const keys = [key, staged.name];
        staged.guardCommand = this.script.createCommand(keys, [digest]);
      }
    });
  }

  close(): void {
    this.keyReader.close();
  }

  private async fetchDigests(keys: ByteString[]): Promise<RespReply[]> {
    if (!this.hasScript) return [];
    const replies = await this.job.reader.runForKeys(
      keys.map((key) => this.script.createRequest(key)),
    );
    return replies.flat();
  }
}

import type { KeyOutcomeCounter } from '../../bulk/KeyOutcomeCounter';
import { asBytes, type ByteString } from '../../bytes/byteString';
import { NodeFailure } from '../../cluster/NodeFailure';
import type { KeyRequest } from '../../connection/CommandExecutor';
import type { ErrorInfo } from '../../errors';
import { runTransactions } from '../../keys/transaction';
import type { Command } from '../../resp/encodeCommands';
import { expectArray, type RespReply, ServerError } from '../../resp/reply';
import type { Writer } from '../../write/Writer';
import type { KeyOutline } from '../KeyOutline';
import { LENGTH_COMMAND_NAMES } from '../KeyPart';
import { createStagingName } from './createStagingName';
import { getRemainingMs } from './listPartWrites';

/** How long a staging key outlives its last write, if the app cannot remove it. */
const STAGING_TTL_MS = 10 * 60 * 1000;

export interface PlannedKey {
  outline: KeyOutline;
  shouldReplace: boolean;
  /** Of the key that it replaces, as the preview read it, or else `NO_CHECKSUM`. */
  checksum: number;
}

export interface StagedKey extends PlannedKey {
  name: ByteString;
  /** Starts the commit. If the key has changed, it removes the staging key and replies with 0. */
  guardCommand?: Command;
  /** `open` while the staging key may exist. */
  phase: 'unwritten' | 'open' | 'closed';
  /** As the server reported it after the latest write. */
  length?: number;
  hasFailed?: boolean;
}

const isServerError = (reply: unknown) => reply instanceof ServerError;

function listCommitCommands(staged: StagedKey): Command[] {
  const { name, shouldReplace, guardCommand } = staged;
  const { key, expiresAt } = staged.outline;
  const ttlCommand = expiresAt
    ? ['PEXPIRE', name, getRemainingMs(expiresAt)]
    : ['PERSIST', name];
  if (!shouldReplace) {
    return [ttlCommand, ['RENAMENX', name, key], ['UNLINK', name]];
  }
  // RENAME onto a large key would block while it frees it, and after UNLINK an
  // evicted staging key would leave neither version.
  const oldName = asBytes(`${name}:old`);
  return [
    ...(guardCommand ? [guardCommand] : []),
    ttlCommand,
    ['RENAME', key, oldName],
    ['RENAMENX', name, key],
    ['RENAMENX', oldName, key],
    ['UNLINK', oldName],
  ];
}

/** Builds keys under expiring names, and gives each its own name only once it is complete. */
export class KeyStager {
  private transactionCheck?: Promise<RespReply[]>;

  constructor(
    private readonly writer: Writer,
    private readonly counter: KeyOutcomeCounter,
  ) {}

  createStagedKey(planned: PlannedKey): StagedKey {
    const { isCluster } = this.writer.session;
    const name = createStagingName(planned.outline.key, isCluster);
    return { ...planned, name, phase: 'unwritten' };
  }

  /** Runs the commands of each key as one transaction, all in one round trip. A key that fails is counted. */
  async writeCommands(
    commandsByKey: ReadonlyMap<StagedKey, Command[]>,
  ): Promise<void> {
    const stagedKeys = [...commandsByKey.keys()];
    if (!(await this.canRunTransactions(stagedKeys))) return;
    const requests = [...commandsByKey].map(([staged, commands]) => {
      const { name, outline } = staged;
      staged.phase = 'open';
      return {
        key: name,
        commands: [
          ['EXISTS', name],
          ...commands,
          ['PEXPIRE', name, STAGING_TTL_MS],
          [LENGTH_COMMAND_NAMES[outline.type], name],
        ],
      };
    });
    const results = await this.sendTransactions(stagedKeys, requests);
    for (const staged of stagedKeys) {
      const result = results.get(staged.name);
      if (result instanceof NodeFailure) throw result;
      const replies = isServerError(result) ? [result] : expectArray(result);
      const error = replies.find(isServerError);
      const wasRemoved = staged.length !== undefined && replies[0] === 0;
      if (error || wasRemoved) this.failKey(staged, error);
      else staged.length = Number(replies.at(-1));
    }
  }

  /** Verifies the length of each key that has not failed, and then renames it and sets its TTL atomically. */
  async commitKeys(stagedKeys: readonly StagedKey[]): Promise<void> {
    for (const staged of stagedKeys) {
      const { length, expiringFieldCount } = staged.outline;
      const missingCount = length - (staged.length ?? -Infinity);
      const isComplete =
        missingCount >= 0 && missingCount <= expiringFieldCount;
      if (!staged.hasFailed && !isComplete) this.failKey(staged);
    }
    const completeKeys = stagedKeys.filter(({ hasFailed }) => !hasFailed);
    if (completeKeys.length === 0) return;
    const requests = completeKeys.map((staged) => ({
      key: staged.name,
      commands: listCommitCommands(staged),
    }));
    const results = await this.counter.countUnanswered(
      completeKeys.map(({ outline }) => outline.key),
      this.sendTransactions(completeKeys, requests),
    );
    for (const staged of completeKeys) {
      const result = results.get(staged.name);
      if (isServerError(result)) {
        this.failKey(staged, result);
        continue;
      }
      staged.phase = 'closed';
      const replies = expectArray(result);
      const renameReply = replies.at(staged.shouldReplace ? -3 : -2);
      if (staged.guardCommand && replies[0] === 0) {
        this.failKeyWith(staged, { code: 'transfer.changedSincePreview' });
      } else if (renameReply === 1) this.counter.counts.succeeded++;
      else if (renameReply === 0) this.counter.counts.unchanged++;
      else this.failKey(staged);
    }
  }

  /** Removes the staging keys that were not committed. Never rejects, since they also expire. */
  async discardKeys(stagedKeys: readonly StagedKey[]): Promise<void> {
    const requests = stagedKeys
      .filter(({ phase }) => phase === 'open')
      .map(({ name }) => ({ key: name, commands: [['UNLINK', name]] }));
    if (requests.length === 0) return;
    const { writer } = this;
    await writer
      .send([], () => writer.session.jobs.runForKeys(requests))
      .catch(() => undefined);
  }

  /** Counts `staged` as failed, so that it is not committed. */
  failKeyWith(staged: StagedKey, error: ErrorInfo): void {
    staged.hasFailed = true;
    this.counter.addFailure([staged.outline.key], error);
  }

  /** If an ACL denies MULTI, the commands after it would run one by one. */
  private async canRunTransactions(stagedKeys: readonly StagedKey[]) {
    const [first] = stagedKeys;
    if (first === undefined) return false;
    this.transactionCheck ??= this.writer.session.jobs.runExclusive(
      first.name,
      async (runner) => {
        const replies = await runner.runBatch([['MULTI'], ['EXEC']]);
        const isOpen = !isServerError(replies[0]) && isServerError(replies[1]);
        if (isOpen) await runner.runBatch([['DISCARD']]);
        return replies;
      },
    );
    const error = (await this.transactionCheck).find(isServerError);
    if (error) for (const staged of stagedKeys) this.failKey(staged, error);
    return error === undefined;
  }

  private sendTransactions(
    stagedKeys: readonly StagedKey[],
    requests: KeyRequest[],
  ) {
    const { writer } = this;
    return writer.send(
      stagedKeys.map(({ outline }) => outline.key),
      () => runTransactions(writer.session.jobs, requests),
    );
  }

  /** Without `error`, the staging key was not what had been written. */
  private failKey(staged: StagedKey, error?: ServerError): void {
    if (!error)
      return this.failKeyWith(staged, { code: 'transfer.stagingLost' });
    staged.hasFailed = true;
    this.counter.addWriteError([staged.outline.key], error);
  }
}

import { EMPTY_BYTES } from '../bytes/byteString';
import type { ChangeDetails } from '../changes/Change';
import { createEditRevert, type Revert } from '../changes/Revert';
import { hasErrorCode } from '../errors';
import type { CheckAndSet } from '../keys/checkAndSet';
import { MISSING_TYPE } from '../keys/keyType';
import { MAX_UNDO_BYTE_COUNT } from '../keys/planUndo';
import type { KeySource } from '../keys/ValueReader';
import type { RespReply, RespValue } from '../resp/reply';
import type {
  AppliedChange,
  Collection,
  CollectionElement,
  EditTarget,
  ElementChange,
  ElementDraft,
} from './Collection';
import { ElementConflictError } from './elementErrors';
import { COUNT_COMMAND_NAMES, countBytes } from './rows/Row';

export const EMPTY_DRAFT: ElementDraft = {
  field: EMPTY_BYTES,
  value: EMPTY_BYTES,
  score: '',
  listEnd: 'right',
  pairs: [],
};

export interface ElementEdit<Element> extends CheckAndSet {
  /** What was written, given the replies to the writes. */
  getChange: (writeReplies?: RespValue[]) => AppliedChange<Element> & {
    /** True if the last element was removed, which deletes the key. */
    isKeyDeleted: boolean;
  };
}

/** The key that a removal deleted, which its revert creates again. */
interface DeletedKey {
  ttlMs: number;
}

export function toEditTarget({ key, scripts }: KeySource): EditTarget {
  return { key, scriptCommandName: scripts.commandName };
}

/** A value that was not read whole cannot be written back. */
export function canRestore<Element extends CollectionElement>(
  collection: Collection<Element>,
  element: Element,
): boolean {
  return (
    !collection.isImmutable &&
    !element.excerpt &&
    countBytes(collection.listContents(element)) <= MAX_UNDO_BYTE_COUNT
  );
}

function toChange<Element>(
  before: Element | undefined,
  after: Element | undefined,
): ElementChange<Element> | undefined {
  if (before) return { before, after };
  return after ? { after } : undefined;
}

function toNumber(reply: RespReply | undefined): number | undefined {
  return typeof reply === 'number' ? reply : undefined;
}

/** Adds, replaces or removes one element, and records the change with its revert. */
export function createElementEdit<Element extends CollectionElement>(
  collection: Collection<Element>,
  target: EditTarget,
  change: ElementChange<Element>,
  deletedKey?: DeletedKey,
): ElementEdit<Element> {
  const { key } = target;
  const { type } = collection;
  const plan = collection.planChange(target, change);
  let keyState: { ttlMs?: number; totalCount?: number } = {};

  const getChange = (writeReplies?: RespValue[]) => {
    const applied: AppliedChange<Element> =
      plan.getChange?.(writeReplies) ?? change;
    const { before, after, totalCount = keyState.totalCount } = applied;
    const isKeyDeleted = !change.after && totalCount === 1 && type !== 'stream';
    return { before, after, isKeyDeleted };
  };

  const describeChange = (writeReplies?: RespValue[]): ChangeDetails => {
    const { before, after, isKeyDeleted } = getChange(writeReplies);
    const [removed, written] = [before, after ?? change.after].map(
      (element) => element && collection.describeElement(element),
    );
    const inverse = toChange(after, before);
    const canRevert = inverse && (!before || canRestore(collection, before));
    const keyToRestore = isKeyDeleted
      ? { ttlMs: keyState.ttlMs ?? -1 }
      : undefined;
    return {
      element: removed?.name ?? written?.name,
      before: before?.excerpt ? undefined : removed?.value,
      after: written?.value,
      revert: canRevert
        ? createRevert(collection, target, inverse, keyToRestore)
        : undefined,
      verify: createVerify(
        collection,
        target,
        toChange(before, after),
        inverse,
      ),
    };
  };

  return {
    key,
    expectedType: deletedKey ? MISSING_TYPE : type,
    reads: [['PTTL', key], [COUNT_COMMAND_NAMES[type], key], ...plan.reads],
    planWrites([ttlReply, countReply, ...replies]) {
      keyState = {
        ttlMs: toNumber(ttlReply),
        totalCount: toNumber(countReply),
      };
      const writes = plan.planWrites(replies);
      return deletedKey && deletedKey.ttlMs >= 0
        ? [...writes, ['PEXPIRE', key, Math.max(1, deletedKey.ttlMs)]]
        : writes;
    },
    async recover(writer, error) {
      if (!plan.recover) throw error;
      // A denied transaction ends before `planWrites`.
      if (hasErrorCode(error, 'connection.transactionDenied')) {
        const runner = writer.session.main.forKey(key);
        const [ttlReply] = await runner.runBatch([['PTTL', key]]);
        keyState = { ttlMs: toNumber(ttlReply) };
      }
      return plan.recover(writer, error, () => writer.record(describeChange()));
    },
    describeChange,
    getChange,
  };
}

/** Runs `inverse`. After a conflict, it offers to start from what the server holds. */
function createRevert<Element extends CollectionElement>(
  collection: Collection<Element>,
  target: EditTarget,
  inverse: ElementChange<Element>,
  deletedKey: DeletedKey | undefined,
): Revert {
  const findConflict = (error: unknown) => {
    if (!(error instanceof ElementConflictError)) return undefined;
    const { code, current } = error as ElementConflictError<Element>;
    const isIdentified = current
      ? code !== 'collections.listChanged' && !current.excerpt
      : code === 'collections.elementMissing';
    const overwrite = toChange(current, inverse.after);
    if (!isIdentified || !overwrite) return undefined;
    return {
      current: current && collection.describeElement(current).value,
      edit: createElementEdit(collection, target, overwrite),
    };
  };
  return createEditRevert(
    createElementEdit(collection, target, inverse, deletedKey),
    findConflict,
  );
}

/** After a lost reply: `change` was applied if the check of only its `inverse` passes, and the reverse. */
function createVerify<Element extends CollectionElement>(
  collection: Collection<Element>,
  target: EditTarget,
  change: ElementChange<Element> | undefined,
  inverse: ElementChange<Element> | undefined,
): ChangeDetails['verify'] {
  if (!change || !inverse) return undefined;
  return async (executor) => {
    const passesCheck = async (candidate: ElementChange<Element>) => {
      const { reads, planWrites } = collection.planChange(target, candidate);
      const replies = await executor.forKey(target.key).runBatch(reads);
      try {
        planWrites(replies);
        return true;
      } catch {
        return false;
      }
    };
    const canApply = await passesCheck(change);
    const canRevert = await passesCheck(inverse);
    return canApply === canRevert ? undefined : canRevert;
  };
}

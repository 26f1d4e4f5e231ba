import { AppError, hasErrorCode } from '../../errors';
import {
  type CheckAndSet,
  findUncheckedFallback,
  MAX_ATTEMPT_COUNT,
  runCheckAndSet,
} from '../../keys/checkAndSet';
import { createKeySource, type KeySource } from '../../keys/ValueReader';
import { expectArray, expectNumber, type RespValue } from '../../resp/reply';
import type { Writer } from '../../write/Writer';
import type { EditPlan, EditTarget, ElementChange } from '../Collection';
import {
  createElementChangedError,
  createElementMissingError,
  ElementConflictError,
} from '../elementErrors';
import { isScriptRefusal } from '../rows/fetchRows';
import { type ListElement, toListElement } from './ListElement';
import { createRangeRead, createWindowCheck, locateWindow } from './listRanges';
import {
  createWindow,
  type ListWindow,
  NEIGHBOR_BYTE_LIMIT,
  NEIGHBOR_COUNT,
  spliceWindow,
} from './listWindow';
import {
  createWriteScript,
  listIndexedWrites,
  type ListWrite,
} from './listWrites';

function createListBusyError(): AppError {
  return new AppError(
    'collections.listBusy',
    'The list changed between the check and the write',
  );
}

function createListChangedError(current?: ListWindow): AppError {
  return new ElementConflictError(
    'collections.listChanged',
    current && toListElement(current),
  );
}

/** Writes at the index of `window` only if nothing there has changed. */
function planUnchangedWrite(
  target: EditTarget,
  window: ListWindow,
  write: ListWrite,
): Pick<CheckAndSet, 'reads' | 'planWrites'> {
  const check = createWindowCheck(target, window);
  return {
    reads: check.commands,
    planWrites(replies) {
      const writes =
        check.isUnchanged(replies) &&
        listIndexedWrites(target.key, window, write);
      if (!writes) throw createListBusyError();
      return writes;
    },
  };
}

/** Returns where the element of `window` is now, or throws the conflict. */
async function locateElement(
  source: KeySource,
  window: ListWindow,
): Promise<ListWindow> {
  const { fit, current, isReplaced } = await locateWindow(source, window);
  if (current && isReplaced) {
    throw createElementChangedError(toListElement(current));
  }
  if (!fit) throw createListChangedError(current);
  if (!fit.items[fit.offset]) throw createElementMissingError();
  return fit;
}

/** Returns where the gap is that the removal of the element of `window` left. */
async function locateGap(
  source: KeySource,
  window: ListWindow,
): Promise<ListWindow> {
  const [{ fit: gap }, { fit: element }] = await Promise.all([
    locateWindow(source, spliceWindow(window, 1)),
    locateWindow(source, window),
  ]);
  // An earlier attempt whose reply was lost may have restored it.
  const isRestored =
    element?.items[element.offset] !== undefined &&
    element.items.length > (gap?.items.length ?? 0);
  if (isRestored) {
    throw new AppError('collections.elementPresent', 'The gap is filled');
  }
  if (!gap) throw createListChangedError();
  // If pops have passed the gap, the element goes to that end.
  const offset = Math.min(Math.max(0, gap.offset), gap.items.length);
  return { ...gap, offset };
}

/** Resolves with where the write happened, or with undefined if the list changed first. */
async function writeAtWindow(
  writer: Writer,
  target: EditTarget,
  window: ListWindow,
  write: ListWrite,
): Promise<ListWindow | undefined> {
  const { key } = target;
  if (target.scriptCommandName) {
    const reply = await writer.send([key], async () => {
      const [scriptReply] = await writer.session.main
        .forKey(key)
        .runBatch([createWriteScript(key, window, write)]);
      return isScriptRefusal(scriptReply) ? undefined : scriptReply;
    });
    if (reply === null) return undefined;
    if (reply !== undefined) {
      const [start = 0, listLength = 0] = expectArray(reply).map(expectNumber);
      return { ...window, start, listLength };
    }
  }
  try {
    const plan = planUnchangedWrite(target, window, write);
    await runCheckAndSet(writer, { key, expectedType: 'list', ...plan });
    return window;
  } catch (error) {
    if (isBusyError(error)) return undefined;
    if (!findUncheckedFallback(error)) throw error;
    throw new AppError(
      'collections.listUnguarded',
      'The server refuses both scripts and transactions',
    );
  }
}

function isBusyError(error: unknown): boolean {
  return hasErrorCode(error, 'collections.listBusy', 'keyDetail.keyBusy');
}

/** Updates or removes `before`, or puts the removed element `after` back. It never writes by an unchecked index. */
export function planPositionedChange(
  target: EditTarget,
  change: ElementChange<ListElement>,
): EditPlan<ListElement> {
  const { before, after } = change;
  const element = change.before ?? change.after;
  const expected = createWindow(element.position, element.position.offset);
  const write: ListWrite = after
    ? { action: before ? 'set' : 'insert', value: after.value }
    : { action: 'remove' };
  let window = before ? expected : spliceWindow(expected, 1);

  return {
    ...planUnchangedWrite(target, window, write),

    async recover(writer, error, record) {
      const canRetry = isBusyError(error) || findUncheckedFallback(error);
      // A list that a removal deleted is created again in a transaction or not at all.
      if (!canRetry || window.listLength === 0) throw error;
      const source = createKeySource(writer.session, target.key);
      const locate = before ? locateElement : locateGap;
      for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
        window = await locate(source, expected);
        record();
        const written = await writeAtWindow(writer, target, window, write);
        if (written) {
          window = written;
          return [];
        }
      }
      throw createListBusyError();
    },

    getChange: () => ({
      before: before && {
        ...toListElement(window),
        value: before.value,
        excerpt: before.excerpt,
      },
      after:
        after &&
        toListElement(
          spliceWindow(window, before ? 1 : 0, { value: after.value }),
        ),
      totalCount: window.listLength,
    }),
  };
}

/** Pushes `element`, and reads its neighbors in the same transaction, for the revert. */
export function planPush(
  target: EditTarget,
  element: ListElement,
): EditPlan<ListElement> {
  const { key } = target;
  const isLeft = element.listEnd === 'left';
  const createEndRead = (count: number) =>
    createRangeRead(target, isLeft ? 0 : -count, count);
  let read = createEndRead(1);

  const plan: Pick<CheckAndSet, 'reads' | 'planWrites'> = {
    reads: [
      ['LLEN', key],
      ['MEMORY', 'USAGE', key],
    ],
    planWrites([lengthReply, memoryReply]) {
      const fittingCount =
        typeof memoryReply === 'number'
          ? (NEIGHBOR_BYTE_LIMIT * expectNumber(lengthReply)) / memoryReply
          : 1;
      read = createEndRead(
        1 + Math.min(NEIGHBOR_COUNT, Math.floor(fittingCount)),
      );
      const name = isLeft ? 'LPUSHX' : 'RPUSHX';
      return [[name, key, element.value], ...read.commands];
    },
  };

  const findPushed = ([lengthReply, ...replies]: RespValue[]) => {
    const range = read.parseReplies(replies);
    const offset = isLeft ? 0 : range.listLength - 1 - range.start;
    const isFound = range.listLength === lengthReply && range.items[offset];
    if (!isFound) return undefined;
    const window = spliceWindow({ ...range, offset }, 1, {
      value: element.value,
    });
    return toListElement(window);
  };

  return {
    ...plan,
    // A push overwrites nothing and creates no key, so it needs no guard.
    async recover(writer, error, record) {
      const fallback = findUncheckedFallback(error);
      if (!fallback) throw error;
      record();
      const edit = { key, expectedType: 'list', ...plan };
      const replies = await runCheckAndSet(writer, edit, fallback.isolation);
      if (replies[0] !== 0) return replies;
      throw new AppError('connection.keyMissing', 'The list no longer exists');
    },
    getChange: (replies) => ({ after: replies && findPushed(replies) }),
  };
}

import type { ByteString } from '../bytes/byteString';
import { AppError } from '../errors';
import {
  type CheckAndSet,
  type Isolation,
  runCheckAndSet,
} from '../keys/checkAndSet';
import type { KeySize } from '../keys/keySizes';
import type { Writer } from '../write/Writer';

/** The checked write that takes a change back. */
export interface Revert {
  /** The copies of whole keys that it holds and writes, beyond the change's `before`. */
  keySizes?: readonly KeySize[];
  /**
   * `writer` can belong to another session than the change, so a revert holds
   * no session. Rejects with `RevertConflictError` if the key has changed since.
   */
  run: (writer: Writer, isolation: Isolation) => Promise<unknown>;
}

export interface RevertConflict {
  /** The value as it is now; undefined if it is gone or cannot be shown. */
  current?: ByteString;
  /** What `overwrite` writes, if that is not the change's `before`. */
  restored?: ByteString;
  /** Names that were free after the change and are in use now. */
  existingKeys?: readonly ByteString[];
  /** Reverts over the current state. */
  overwrite: Revert;
}

export class RevertConflictError extends AppError {
  constructor(readonly conflict: RevertConflict) {
    super('changes.changedSince', 'The key changed after the change to revert');
  }
}

/** Returns the value that `error` reports as changed, and the edit that replaces it. */
export type FindEditConflict = (
  error: unknown,
) =>
  | (Pick<RevertConflict, 'current' | 'restored'> & { edit: CheckAndSet })
  | undefined;

/** Returns the revert that runs `edit`. Errors that are no conflict are shown as they are. */
export function createEditRevert(
  edit: CheckAndSet,
  findConflict?: FindEditConflict,
): Revert {
  return {
    async run(writer, isolation) {
      try {
        return await runCheckAndSet(writer, edit, isolation);
      } catch (error) {
        const conflict = findConflict?.(error);
        if (conflict === undefined) throw error;
        throw new RevertConflictError({
          current: conflict.current,
          restored: conflict.restored,
          overwrite: createEditRevert(conflict.edit, findConflict),
        });
      }
    },
  };
}

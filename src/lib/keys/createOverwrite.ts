import type { CheckAndSet } from './checkAndSet';

/**
 * Returns the edit of `expectedValue`, changed to replace whatever value it finds. For a
 * user who chose that, since a counter can change faster than a conflict is
 * answered. Every other check of the edit still applies.
 *
 * `getCurrent` returns the newer value if `error` reports only a changed value.
 */
export function createOverwrite<Value>(
  createEdit: (expected: Value) => CheckAndSet,
  expectedValue: Value,
  getCurrent: (error: unknown) => Value | undefined,
): CheckAndSet {
  const expectedEdit = createEdit(expectedValue);
  let plannedEdit = expectedEdit;
  return {
    ...expectedEdit,
    describeChange: (replies) => plannedEdit.describeChange?.(replies) ?? {},
    async recover(writer, error) {
      if (!plannedEdit.recover) throw error;
      return plannedEdit.recover(writer, error);
    },
    planWrites(replies) {
      try {
        plannedEdit = createEdit(expectedValue);
        return plannedEdit.planWrites(replies);
      } catch (error) {
        const current = getCurrent(error);
        if (current === undefined) throw error;
        plannedEdit = createEdit(current);
        return plannedEdit.planWrites(replies);
      }
    },
  };
}

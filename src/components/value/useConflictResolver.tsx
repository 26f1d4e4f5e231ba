import { useCallback } from 'react';
import { useSheet } from '../ui';
import {
  type ConflictChoice,
  ConflictSheet,
  type ConflictVersions,
} from './ConflictSheet';

/** The returned function resolves with undefined if the user goes back to editing. */
export function useConflictResolver() {
  const showSheet = useSheet();
  return useCallback(
    (versions: ConflictVersions) =>
      showSheet<ConflictChoice | undefined>((close) => (
        <ConflictSheet {...versions} onDone={close} />
      )),
    [showSheet],
  );
}

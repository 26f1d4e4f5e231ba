import { useCallback, useContext, useEffect, useId } from 'react';
import {
  type DraftRegistry,
  DraftRegistryContext,
  DraftScopeContext,
} from '../contexts/DraftContext';
import { useRequiredContext } from '../contexts/useRequiredContext';

export function useDraftRegistry(): DraftRegistry {
  return useRequiredContext(DraftRegistryContext, 'DraftRegistryContext');
}

/**
 * While `isDirty`, leaving the enclosing screen or dismissing the enclosing
 * sheet asks first. Call `markSaved` before navigating away after a save,
 * since `isDirty` changes only with the next render.
 */
export function useUnsavedChanges(isDirty: boolean) {
  const drafts = useDraftRegistry();
  const scope = useContext(DraftScopeContext);
  const draftId = useId();
  const markSaved = useCallback(
    () => drafts.remove(draftId),
    [drafts, draftId],
  );

  // Runs after every render, so that an edit after `markSaved` is protected again.
  useEffect(() => {
    if (!isDirty) return;
    drafts.add(draftId, scope);
    return markSaved;
  });

  return { markSaved };
}

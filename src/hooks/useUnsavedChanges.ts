import { useCallback, useContext, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ui/sheets/useConfirm';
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

/**
 * The returned function resolves with true if nothing is unsaved or the user
 * agrees to lose it. `scope` limits the check to one screen or sheet.
 */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const drafts = useDraftRegistry();
  const confirm = useConfirm();
  return useCallback(
    async (scope?: string) =>
      !drafts.hasDrafts(scope) ||
      confirm({
        title: t('unsavedChanges.title'),
        message: t('unsavedChanges.message'),
        confirmLabel: t('discard'),
        cancelLabel: t('unsavedChanges.keepEditing'),
        isDestructive: true,
      }),
    [confirm, drafts, t],
  );
}

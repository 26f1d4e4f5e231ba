import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftRegistry } from '../../../hooks/useUnsavedChanges';
import { useConfirm } from './useConfirm';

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

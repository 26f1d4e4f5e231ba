import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useDraftRegistry } from '../../hooks/useUnsavedChanges';
import { listRunningWork } from '../../store/runningWork';
import { type ConfirmOptions, useConfirm } from '../ui';

interface SessionEndOptions extends Pick<
  ConfirmOptions,
  'title' | 'confirmLabel'
> {
  /** Channels belong to no database, so Pub/Sub outlasts a change of database. */
  keepsSubscriptions?: boolean;
}

/**
 * The returned function resolves with true if closing the active session stops
 * no work and discards no draft, or if the user agrees to that.
 */
export function useConfirmSessionEnd() {
  const { t } = useTranslation(['connections', 'common']);
  const store = useAppStore();
  const drafts = useDraftRegistry();
  const confirm = useConfirm();
  return useCallback(
    async ({ keepsSubscriptions, ...options }: SessionEndOptions) => {
      const hasDrafts = drafts.hasDrafts();
      const consequences = [
        ...listRunningWork(store.getState()).filter(
          (kind) => !(keepsSubscriptions && kind === 'subscriptions'),
        ),
        ...(hasDrafts ? (['drafts'] as const) : []),
      ];
      if (consequences.length === 0) return true;
      return confirm({
        ...options,
        message: consequences.map((kind) => t(`sessionEnd.${kind}`)).join(' '),
        cancelLabel: hasDrafts
          ? t('common:unsavedChanges.keepEditing')
          : undefined,
        isDestructive: true,
      });
    },
    [confirm, drafts, store, t],
  );
}

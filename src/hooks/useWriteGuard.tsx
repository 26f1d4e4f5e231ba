import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteTarget } from '../components/WriteTarget';
import { type ConfirmOptions, showToast, useConfirm } from '../components/ui';
import { selectWriteDecision } from '../store/selectors';
import { useAppSelector, useAppStore } from './useAppStore';
import { useSession } from './useSession';

export interface WriteRequest extends ConfirmOptions {
  /** Asks also where the write policy would not. `typedConfirmation` implies it. */
  alwaysConfirm?: boolean;
  /** The database that the write goes to, if it is not the session's. */
  dbIndex?: number;
}

/** The write policy as the user meets it. Every write awaits `confirmWrite` first. */
export function useWriteGuard() {
  const { t } = useTranslation('shell');
  const store = useAppStore();
  const session = useSession();
  const confirm = useConfirm();
  const canWrite = useAppSelector(
    (state) => selectWriteDecision(state).kind !== 'refuse',
  );

  const confirmWrite = useCallback(
    async ({ alwaysConfirm = false, dbIndex, ...options }: WriteRequest) => {
      const checkPolicy = () => {
        const state = store.getState();
        if (state.session.active?.id !== session.id) return 'refuse';
        const decision = selectWriteDecision(state);
        if (decision.kind === 'refuse') {
          const message = t(`writeRefused.${decision.reason}`);
          showToast({ tone: 'danger', message });
        }
        return decision.kind;
      };

      const decision = checkPolicy();
      if (decision === 'refuse') return false;
      const needsConfirmation =
        decision === 'confirm' ||
        alwaysConfirm ||
        options.typedConfirmation !== undefined;
      if (!needsConfirmation) return true;

      const content = (
        <>
          {options.content}
          <WriteTarget dbIndex={dbIndex} />
        </>
      );
      const isConfirmed = await confirm({ ...options, content });
      // The connection may have dropped while the question was open.
      return isConfirmed && checkPolicy() !== 'refuse';
    },
    [confirm, session, store, t],
  );

  return { canWrite, confirmWrite };
}

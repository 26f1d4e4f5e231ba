import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootState } from '../../store/createRootReducer';
import { SETTINGS_FORMAT } from '../../store/settingsSlice';

/** Long enough to fetch a password or a key name from another app. */
export const LOCK_TIMEOUT_MS = 60_000;

/** Unreadable settings may have had the lock turned on. */
function selectIsLockRequired({ settings, device }: RootState): boolean {
  return (
    settings.isAppLockEnabled ||
    device.storageFailures.some(
      ({ key, operation }) =>
        key === SETTINGS_FORMAT.key && operation === 'load',
    )
  );
}

/** Locks at launch, and on return after `LOCK_TIMEOUT_MS` in the background. */
export function useAppLock() {
  const { t } = useTranslation('lock');
  const { authenticateUser } = useServices();
  const isLockRequired = useAppSelector(selectIsLockRequired);
  const [isLocked, setIsLocked] = useState(isLockRequired);

  const requestUnlock = useCallback(async () => {
    // `unavailable` unlocks: removing the device's passcode takes that passcode.
    if ((await authenticateUser(t('prompt'))) !== 'failure') setIsLocked(false);
  }, [authenticateUser, t]);
  const { run: unlock, error } = useAsyncAction(requestUnlock);

  useEffect(() => {
    if (!isLockRequired) return;
    let backgroundTimeMs: number | undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundTimeMs = Date.now();
      if (appState !== 'active' || backgroundTimeMs === undefined) return;
      const elapsedMs = Date.now() - backgroundTimeMs;
      backgroundTimeMs = undefined;
      // A negative duration means that the clock was set back.
      if (elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS) setIsLocked(true);
    });
    return () => subscription.remove();
  }, [isLockRequired]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    void unlock();
  }, [isLocked, unlock]);

  return { isLocked, unlock, error };
}

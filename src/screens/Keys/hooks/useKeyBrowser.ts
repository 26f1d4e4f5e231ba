import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useAppStore } from '../../../hooks/useAppStore';
import { useSession } from '../../../hooks/useSession';
import { KeyBrowser } from '../../../lib/browser/KeyBrowser';
import { createKeyQuery } from '../../../lib/browser/KeyQuery';
import { startKeyBrowser } from '../../../store/keyBrowserThunks';

/** The names stay outside Redux, since a list can hold hundreds of thousands. */
export function useKeyBrowser() {
  const session = useSession();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [browser] = useState(
    () =>
      new KeyBrowser(
        session,
        createKeyQuery(''),
        () => store.getState().settings.scanPageSize,
      ),
  );

  useEffect(() => store.dispatch(startKeyBrowser(browser)), [browser, store]);
  useEffect(() => browser.setActive(isFocused), [browser, isFocused]);

  const subscribe = useCallback(
    (listener: () => void) => browser.stateChanges.subscribe(listener),
    [browser],
  );
  const state = useSyncExternalStore(subscribe, () => browser.state);
  return { browser, state };
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useWorkspace } from '../../../hooks/useSession';

/** The names stay outside Redux, since a list can hold hundreds of thousands. */
export function useKeyBrowser() {
  const { keyBrowser: browser } = useWorkspace();
  const isFocused = useIsFocused();

  useEffect(() => browser.start(), [browser]);
  useEffect(() => browser.setActive(isFocused), [browser, isFocused]);

  const subscribe = useCallback(
    (listener: () => void) => browser.stateChanges.subscribe(listener),
    [browser],
  );
  const state = useSyncExternalStore(subscribe, () => browser.state);
  return { browser, state };
}

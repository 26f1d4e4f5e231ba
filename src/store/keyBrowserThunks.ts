import type { KeyBrowser } from '../lib/browser/KeyBrowser';
import type { ByteString } from '../lib/bytes/byteString';
import type { AppThunk } from './AppThunk';

/** Starts `browser` and shares its names with other screens. Returns the function that ends both. */
export function startKeyBrowser(browser: KeyBrowser): AppThunk<() => void> {
  return (_dispatch, _getState, context) => {
    context.keyBrowser = browser;
    const stopBrowser = browser.start();
    return () => {
      stopBrowser();
      context.keyBrowser = undefined;
    };
  };
}

/** Returns the names that the Key Browser lists. Sends nothing. */
export function getLoadedKeyNames(): AppThunk<readonly ByteString[]> {
  return (_dispatch, _getState, { keyBrowser }) =>
    keyBrowser?.state.names ?? [];
}

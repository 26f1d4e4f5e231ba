import { AppState } from 'react-native';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../../lib/storage/KeyValueStorage';

const PADDING_KEY = 'padding';
/** More than one memory page, which is the smallest size of MMKV's file. */
const MIN_PADDING_BYTES = 32 * 1024;

/**
 * MMKV appends, so old values stay in its file. `trim` skips a one-page file,
 * and leaves a larger one at up to twice `byteSize` with old bytes at its end.
 * A value too large for that space forces a rewrite and then covers the rest.
 */
function eraseOldValues(mmkv: MMKV): void {
  mmkv.trim();
  mmkv.set(PADDING_KEY, new ArrayBuffer(mmkv.byteSize * 2 + MIN_PADDING_BYTES));
  mmkv.remove(PADDING_KEY);
  mmkv.trim();
}

/** Replaced and removed values are erased from the file when the user leaves the app. */
export function createMmkvStorage(): KeyValueStorage {
  // By default MMKV discards the whole file when its checksum is wrong.
  const mmkv = createMMKV({
    id: 'keyloupe',
    recoveryStrategy: 'recover-on-error',
  });
  // The previous launch may have ended before it erased them.
  let hasOldValues = true;

  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' || !hasOldValues) return;
    try {
      eraseOldValues(mmkv);
      hasOldValues = false;
    } catch {
      // The device's storage is full. The next change of state tries again.
    }
  });

  return {
    get: (key) => mmkv.getString(key),
    set(key, value) {
      hasOldValues = true;
      mmkv.set(key, value);
    },
    remove(key) {
      hasOldValues = true;
      mmkv.remove(key);
    },
  };
}

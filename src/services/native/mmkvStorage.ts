import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../../lib/storage/KeyValueStorage';

export function createMmkvStorage(): KeyValueStorage {
  // By default MMKV discards the whole file when its checksum is wrong.
  const mmkv = createMMKV({
    id: 'keyloupe',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
  };
}

import { encodeUtf8 } from '../../src/lib/bytes/byteString';
import type { SecretStore } from '../../src/lib/connection/SecretStore';
import type { KeyValueStorage } from '../../src/lib/storage/KeyValueStorage';
import type {
  DeviceServices,
  NetworkMonitor,
} from '../../src/services/DeviceServices';
import { createProxyServices } from '../transport/proxyServices';
import { browserFiles, downloadFile } from './browserFiles';
import { CssBlurView } from './CssBlurView';
import { OverlayTextInput } from './OverlayTextInput';

function createStorage(webStorage: Storage, prefix: string): KeyValueStorage {
  return {
    get: (key) => webStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => webStorage.setItem(prefix + key, value),
    remove: (key) => webStorage.removeItem(prefix + key),
  };
}

/** A browser has no secure store, so the preview holds secrets unencrypted. */
function createSecretStore(webStorage: Storage): SecretStore {
  const prefix = 'secret/';
  const storage = createStorage(webStorage, prefix);
  return {
    get: (ref) => Promise.resolve(storage.get(ref)),
    set: (ref, value) => Promise.resolve(storage.set(ref, value)),
    remove: (ref) => Promise.resolve(storage.remove(ref)),
    listRefs: () =>
      Promise.resolve(
        Object.keys(webStorage)
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
      ),
  };
}

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

export function createBrowserServices(
  proxyUrl: string,
  webStorage: Storage,
): DeviceServices {
  return {
    ...createProxyServices(proxyUrl),
    storage: createStorage(webStorage, 'app/'),
    secretStore: createSecretStore(webStorage),
    networkMonitor,
    shareText: ({ title, text }) =>
      downloadFile(`${title}.txt`, encodeUtf8(text)),
    files: browserFiles,
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text) => void navigator.clipboard.writeText(text),
    },
    // A desktop browser has no vibration motor and does not lock the screen during a job.
    triggerHaptic: () => {},
    keepAwake: () => () => {},
    authenticateUser: (prompt) =>
      Promise.resolve(window.confirm(prompt) ? 'success' : 'failure'),
    BlurView: CssBlurView,
    StyledTextInput: OverlayTextInput,
  };
}

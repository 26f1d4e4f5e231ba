import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '../../lib/connection/SecretStore';
import type { AuthenticationResult } from '../DeviceServices';

const ACCOUNT = 'keyloupe';
const SECRET_SERVICE_PREFIX = 'app.keyloupe.secret.';
const APP_LOCK_SERVICE = 'app.keyloupe.appLock';
/** Keeps an item out of iCloud Keychain and out of restores to another device. */
const accessible = ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY;

function getService(ref: string): string {
  return SECRET_SERVICE_PREFIX + ref;
}

/** Values are stored as JSON strings, because Android refuses an empty one. */
export const secretStore: SecretStore = {
  async get(ref) {
    const item = await getGenericPassword({ service: getService(ref) });
    return item ? (JSON.parse(item.password) as string) : undefined;
  },

  async set(ref, value) {
    const result = await setGenericPassword(ACCOUNT, JSON.stringify(value), {
      service: getService(ref),
      accessible,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`Keychain refused to store ref ${ref}`);
  },

  async remove(ref) {
    await resetGenericPassword({ service: getService(ref) });
  },

  async listRefs() {
    // Without `skipUIAuth`, iOS would prompt for the app lock's item.
    const services = await getAllGenericPasswordServices({ skipUIAuth: true });
    return services
      .filter((service) => service.startsWith(SECRET_SERVICE_PREFIX))
      .map((service) => service.slice(SECRET_SERVICE_PREFIX.length));
  },
};

/**
 * The keychain has no prompt of its own, so this stores an item that requires
 * the user's presence and reads it back. Android prompts on the write, iOS on
 * the read. The item is recreated because a new screen lock invalidates it.
 */
export async function authenticateUser(
  prompt: string,
): Promise<AuthenticationResult> {
  const options = {
    service: APP_LOCK_SERVICE,
    accessControl: ACCESS_CONTROL.USER_PRESENCE,
    authenticationPrompt: { title: prompt },
  };
  try {
    const isAvailable =
      (await isPasscodeAuthAvailable()) || (await getSupportedBiometryType());
    if (!isAvailable) return 'unavailable';
    await resetGenericPassword({ service: APP_LOCK_SERVICE });
    await setGenericPassword(ACCOUNT, APP_LOCK_SERVICE, {
      ...options,
      accessible,
      storage: STORAGE_TYPE.AES_GCM,
    });
    return (await getGenericPassword(options)) ? 'success' : 'failure';
  } catch {
    return 'failure';
  }
}

import { PermissionsAndroid, Platform } from 'react-native';

/** Android 17. iOS asks by itself, and does not tell the app the answer. */
const FIRST_RESTRICTED_API_LEVEL = 37;

const LOOPBACK_PATTERN = /^(localhost|127(\.\d+){3}|::1)$/i;
const PRIVATE_IPV4 =
  /^(10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^(f[cd][\da-f]{2}|fe80):/i;
const LOCAL_NAME = /^[^.:]+$|\.(local|lan|home\.arpa)\.?$/i;

let firstRequest: Promise<unknown> | undefined;

/** Any other name can resolve to a local address too, but JavaScript cannot tell. */
export function isLocalNetworkHost(host: string): boolean {
  return [PRIVATE_IPV4, PRIVATE_IPV6, LOCAL_NAME].some((pattern) =>
    pattern.test(host),
  );
}

export function needsLocalNetworkPermission(host: string): boolean {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_RESTRICTED_API_LEVEL &&
    !LOOPBACK_PATTERN.test(host)
  );
}

/** Asks at most once per launch, and resolves with whether access is granted now. */
export async function requestLocalNetworkPermission(): Promise<boolean> {
  const permission = PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK;
  await (firstRequest ??= PermissionsAndroid.request(permission));
  return PermissionsAndroid.check(permission);
}

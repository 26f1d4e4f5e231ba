import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

const activeRequests = new Set<symbol>();

export function keepAwake(): () => void {
  const request = Symbol();
  activeRequests.add(request);
  activateKeepAwake();
  return () => {
    activeRequests.delete(request);
    if (activeRequests.size === 0) deactivateKeepAwake();
  };
}

import { Dimensions } from 'react-native';
import { type DeviceName, DEVICES } from '../../dev/browser/devices';

/** Resizes the window, as a rotation or split view does. Call it inside `act` once the app is rendered. */
export function setWindowSize(device: DeviceName, fontScale = 1): void {
  const { width, height } = DEVICES[device];
  const metrics = { width, height, scale: 2, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}

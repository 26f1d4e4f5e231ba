import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { HapticKind } from '../DeviceServices';

const IOS_TYPES = {
  success: 'notificationSuccess',
  failure: 'notificationError',
  selection: 'selection',
} as const;

/** Unlike the iOS types, these follow Android's touch feedback setting. */
const ANDROID_TYPES = {
  success: 'confirm',
  failure: 'reject',
  selection: 'clockTick',
} as const;

export function triggerHaptic(kind: HapticKind): void {
  trigger((Platform.OS === 'ios' ? IOS_TYPES : ANDROID_TYPES)[kind]);
}

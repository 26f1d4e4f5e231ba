import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../DeviceServices';

export const clipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: (text) => NativeClipboard.setString(text),
};

import NativeClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { Clipboard } from '../DeviceServices';

export const clipboard: Clipboard = {
  async getText() {
    const text = await NativeClipboard.getString();
    // On Android the library returns "null" for a copied file or image.
    return Platform.OS === 'android' && text === 'null' ? '' : text;
  },
  setText: (text) => NativeClipboard.setString(text),
};

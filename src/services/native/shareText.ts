import { Platform } from 'react-native';
import Share from 'react-native-share';
import { encodeUtf8 } from '../../lib/bytes/byteString';
import type { DeviceServices } from '../DeviceServices';

/** An Android intent carries UTF-16 through a 1 MB buffer that the whole app shares. */
export const MAX_INTENT_TEXT_LENGTH = 100_000;

function createContent(text: string) {
  if (Platform.OS !== 'android' || text.length <= MAX_INTENT_TEXT_LENGTH) {
    return { message: text };
  }
  // Each share overwrites this one file in the app's private cache.
  return {
    url: `data:text/plain;base64,${btoa(encodeUtf8(text))}`,
    filename: 'keyloupe',
    useInternalStorage: true,
  };
}

export const shareText: DeviceServices['shareText'] = async ({
  title,
  text,
}) => {
  await Share.open({ title, failOnCancel: false, ...createContent(text) });
};

import { Platform } from 'react-native';
import Share from 'react-native-share';
import { encodeUtf8 } from '../../lib/bytes/byteString';
import type { FileService } from '../../lib/files/LocalFile';

/** An Android intent carries UTF-16 through a 1 MB buffer that the whole app shares. */
export const MAX_INTENT_TEXT_LENGTH = 100_000;

export async function shareText(
  { title, text }: { title: string; text: string },
  files: FileService,
): Promise<void> {
  if (Platform.OS !== 'android' || text.length <= MAX_INTENT_TEXT_LENGTH) {
    await Share.open({ title, message: text, failOnCancel: false });
    return;
  }
  const file = await files.create('keyloupe.txt');
  try {
    await file.append(encodeUtf8(text));
    await file.share();
  } finally {
    await file.remove();
  }
}

import type { ByteString } from '../bytes/byteString';
import { unescapeText } from '../bytes/escapedText';
import { AppError } from '../errors';
import { parsePattern } from '../scan/pattern';
import type { Subscription } from './subscription';

/**
 * Reads a typed channel name or pattern. Outer whitespace is dropped, and `\xHH`
 * writes any byte. Throws `pubsub.nameRequired` or `common.invalidEscape`.
 */
export function parseChannelName(
  text: string,
  kind: Subscription['kind'],
): ByteString {
  const name =
    kind === 'pattern' ? parsePattern(text) : unescapeText(text.trim());
  if (name !== '') return name;
  throw new AppError('pubsub.nameRequired', `The ${kind} name is empty`);
}

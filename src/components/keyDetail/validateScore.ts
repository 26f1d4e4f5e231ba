import { findParseError } from '../../lib/describeError';
import { parseScore } from '../../lib/values/sortedSetScore';

/** Returns the message for `text` that `parseScore` rejects. */
export function validateScore(text: string): string | undefined {
  return findParseError(() => parseScore(text));
}

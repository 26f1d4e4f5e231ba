import { describeError } from '../../lib/describeError';
import { parseScore } from '../../lib/values/sortedSetScore';

/** Returns the message for `text` that `parseScore` rejects. */
export function validateScore(text: string): string | undefined {
  try {
    parseScore(text);
    return undefined;
  } catch (error) {
    return describeError(error).message;
  }
}

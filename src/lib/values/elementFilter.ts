import type { ByteString } from '../bytes/byteString';
import { formatHex } from '../bytes/hex';
import type { Collection, CollectionElement } from './Collection';

/** Ignores ASCII case only: `toLowerCase` and the `i` flag would also fold bytes of UTF-8. */
function createFilterExpression(filter: ByteString): RegExp {
  const classes = Array.from(filter, (byte) =>
    /[a-zA-Z]/.test(byte)
      ? `[${byte.toLowerCase()}${byte.toUpperCase()}]`
      : `\\x${formatHex(byte.charCodeAt(0))}`,
  );
  return new RegExp(classes.join(''));
}

/** Returns the `elements` that contain `filter`, and how many others could be searched only in part. */
export function filterElements<Element extends CollectionElement>(
  collection: Collection<Element>,
  elements: Element[],
  filter: ByteString,
): { matches: Element[]; unsearchedCount: number } {
  if (filter === '') return { matches: elements, unsearchedCount: 0 };
  const expression = createFilterExpression(filter);
  const matches: Element[] = [];
  let unsearchedCount = 0;
  for (const element of elements) {
    const { excerpt } = element;
    const isMatch =
      excerpt?.isMatch ??
      collection.listContents(element).some((bytes) => expression.test(bytes));
    if (isMatch) matches.push(element);
    else if (excerpt && excerpt.isMatch === undefined) unsearchedCount++;
  }
  return { matches, unsearchedCount };
}

import { asBytes, type ByteString, EMPTY_BYTES } from '../../bytes/byteString';
import type { CollectionElement, ElementDraft } from '../Collection';
import { getIndex, type ListWindow } from './listWindow';

export interface ListElement extends CollectionElement {
  /** As displayed. A later page can shift it, which leaves `position` as it was read. */
  index: number;
  value: ByteString;
  /** The elements of one read, which all share them. */
  position: ListWindow;
  /** For a new element, which has no position yet. */
  listEnd?: ElementDraft['listEnd'];
}

export function toListElement(position: ListWindow): ListElement {
  const index = getIndex(position);
  const { value = EMPTY_BYTES, excerpt } =
    position.items[position.offset] ?? {};
  return { id: asBytes(String(index)), index, value, excerpt, position };
}

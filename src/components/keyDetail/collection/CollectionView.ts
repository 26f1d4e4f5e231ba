import type { ByteString } from '../../../lib/bytes/byteString';
import type {
  Collection,
  CollectionElement,
  ElementDraft,
} from '../../../lib/values/Collection';

export type ElementInputName =
  'field' | 'value' | 'score' | 'ttl' | 'listEnd' | 'pairs';

export interface ElementSummary {
  /** Above the text, in the type's color. */
  label?: string;
  /** Before the text. */
  index?: number;
  text: string;
  /** After the text. */
  detail?: string;
}

/** How the collection UI presents one type. Its texts are under the type's name in `collections`. */
export interface CollectionView<Element extends CollectionElement> {
  collection: Collection<Element>;
  inputs: readonly ElementInputName[];
  isReversible?: boolean;
  summarize: (element: Element) => ElementSummary;
  /** What Copy, Share and the full-screen view receive. */
  getContent: (element: Element) => ByteString;
  toDraft: (element: Element) => Partial<ElementDraft>;
}

export interface ElementContext<Element extends CollectionElement> {
  view: CollectionView<Element>;
  keyName: ByteString;
  /** Receives what the listed element has become after a write; undefined if it was removed. */
  onReplaced: (after: Element | undefined) => void;
}

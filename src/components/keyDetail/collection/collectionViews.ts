import { toPreviewText } from '../../../lib/bytes/escapedText';
import { formatName } from '../../../lib/bytes/nameText';
import { formatDateTime } from '../../../lib/format';
import { HASH, type HashField } from '../../../lib/values/hash';
import { LIST } from '../../../lib/values/list/list';
import type { ListElement } from '../../../lib/values/list/ListElement';
import type { Member } from '../../../lib/values/rowPages';
import { SET } from '../../../lib/values/set';
import { type ScoredMember, SORTED_SET } from '../../../lib/values/sortedSet';
import {
  getEntryTime,
  STREAM,
  type StreamEntry,
} from '../../../lib/values/stream';
import type { CollectionView } from './CollectionView';

const PREVIEW_PAIR_COUNT = 6;
const PREVIEW_PAIR_BYTE_COUNT = 40;

export const HASH_VIEW: CollectionView<HashField> = {
  collection: HASH,
  inputs: ['field', 'value', 'ttl'],
  summarize: ({ id, value }) => ({
    label: formatName(id),
    text: toPreviewText(value),
  }),
  getContent: ({ value }) => value,
  toDraft: ({ id, value }) => ({ field: id, value }),
};

export const LIST_VIEW: CollectionView<ListElement> = {
  collection: LIST,
  inputs: ['value', 'listEnd'],
  summarize: ({ index, value }) => ({ index, text: toPreviewText(value) }),
  getContent: ({ value }) => value,
  toDraft: ({ value }) => ({ value }),
};

export const SET_VIEW: CollectionView<Member> = {
  collection: SET,
  inputs: ['value'],
  summarize: ({ id }) => ({ text: toPreviewText(id) }),
  getContent: ({ id }) => id,
  toDraft: ({ id }) => ({ value: id }),
};

export const SORTED_SET_VIEW: CollectionView<ScoredMember> = {
  collection: SORTED_SET,
  inputs: ['value', 'score'],
  isReversible: true,
  summarize: ({ id, score }) => ({ text: toPreviewText(id), detail: score }),
  getContent: ({ id }) => id,
  toDraft: ({ id, score }) => ({ value: id, score }),
};

export const STREAM_VIEW: CollectionView<StreamEntry> = {
  collection: STREAM,
  inputs: ['pairs'],
  summarize: ({ id, pairs }) => {
    const time = getEntryTime(id);
    return {
      label: id,
      text: pairs
        .slice(0, PREVIEW_PAIR_COUNT)
        .map(({ field, value }) =>
          [field, value]
            .map((bytes) => toPreviewText(bytes, PREVIEW_PAIR_BYTE_COUNT))
            .join('='),
        )
        .join(' '),
      detail: time === undefined ? undefined : formatDateTime(time),
    };
  },
  getContent: (entry) => STREAM.describeElement(entry).value,
  toDraft: ({ pairs }) => ({ pairs }),
};

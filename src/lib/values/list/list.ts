import { asBytes } from '../../bytes/byteString';
import type { Collection } from '../Collection';
import { planPositionedChange, planPush } from './listEdits';
import { type ListElement, toListElement } from './ListElement';
import { fetchListPage, fetchWholeListElement } from './listPages';

export const LIST: Collection<ListElement> = {
  type: 'list',
  listContents: ({ value }) => [value],
  describeElement: ({ id, value, listEnd }) => ({
    name: listEnd ? undefined : id,
    value,
  }),
  createElement: ({ value, listEnd }) => ({
    ...toListElement({
      start: 0,
      items: [{ value }],
      listLength: 1,
      offset: 0,
    }),
    listEnd,
  }),
  fetchPage: fetchListPage,
  fetchWhole: fetchWholeListElement,

  shiftElement(element, indexShift) {
    const index = element.index + indexShift;
    return index < 0
      ? undefined
      : { ...element, id: asBytes(String(index)), index };
  },

  planChange: (target, change) =>
    !change.before && change.after.listEnd
      ? planPush(target, change.after)
      : planPositionedChange(target, change),
};

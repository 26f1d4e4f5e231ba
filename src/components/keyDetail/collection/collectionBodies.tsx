import { t } from 'i18next';
import { formatCount } from '../../../lib/format';
import type {
  CollectionElement,
  CollectionType,
  ElementPage,
} from '../../../lib/values/Collection';
import { createFirstPageReader } from '../../../lib/values/elementListing';
import {
  STREAM_READER,
  type StreamValue,
} from '../../../lib/values/streamGroups';
import type { KeyBody, KeyBodyProps, KeyStat } from '../KeyBody';
import { CollectionBody } from './CollectionBody';
import type { CollectionView } from './CollectionView';
import {
  HASH_VIEW,
  LIST_VIEW,
  SET_VIEW,
  SORTED_SET_VIEW,
  STREAM_VIEW,
} from './collectionViews';
import { ConsumerGroups } from './ConsumerGroups';

function getCountStat(type: CollectionType, count: number): KeyStat {
  return {
    value: formatCount(count),
    label: t(`collections:${type}.countLabel`, { count }),
  };
}

function createCollectionBody<Element extends CollectionElement>(
  view: CollectionView<Element>,
): KeyBody<ElementPage<Element>> {
  return {
    reader: createFirstPageReader(view.collection),
    getStat: ({ totalCount }) => getCountStat(view.collection.type, totalCount),
    Component: (props) => <CollectionBody {...props} view={view} />,
  };
}

function StreamBody({ value, header, ...props }: KeyBodyProps<StreamValue>) {
  return (
    <CollectionBody
      {...props}
      view={STREAM_VIEW}
      value={value.page}
      header={
        <>
          {header}
          <ConsumerGroups groups={value.groups} error={value.groupsError} />
        </>
      }
    />
  );
}

export const HASH_BODY = createCollectionBody(HASH_VIEW);
export const LIST_BODY = createCollectionBody(LIST_VIEW);
export const SET_BODY = createCollectionBody(SET_VIEW);
export const SORTED_SET_BODY = createCollectionBody(SORTED_SET_VIEW);

export const STREAM_BODY: KeyBody<StreamValue> = {
  reader: STREAM_READER,
  getStat: ({ page }) => getCountStat('stream', page.totalCount),
  Component: StreamBody,
};

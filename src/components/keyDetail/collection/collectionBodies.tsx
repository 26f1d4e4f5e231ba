import { t } from 'i18next';
import type {
  CollectionElement,
  CollectionType,
  ElementPage,
} from '../../../lib/values/Collection';
import type { StreamValue } from '../../../lib/values/streamGroups';
import { ConsumerGroups } from '../../streams/ConsumerGroups';
import { StreamActions } from '../../streams/StreamActions';
import type { KeyBody, KeyBodyProps } from '../KeyBody';
import { CollectionBody } from './CollectionBody';
import type { CollectionView } from './CollectionView';
import { STREAM_VIEW } from './collectionViews';

function describeCount(type: CollectionType, count: number): string {
  return t(`collections:${type}.length`, { count });
}

export function createCollectionBody<Element extends CollectionElement>(
  view: CollectionView<Element>,
): KeyBody<ElementPage<Element>> {
  return {
    describeLength: ({ totalCount }) =>
      describeCount(view.collection.type, totalCount),
    listElementIds: ({ elements }) => elements.map(({ id }) => id),
    Component: (props) => <CollectionBody {...props} view={view} />,
  };
}

function StreamBody({ value, header, ...props }: KeyBodyProps<StreamValue>) {
  return (
    <CollectionBody
      {...props}
      view={STREAM_VIEW}
      value={value.page}
      renderActions={(jumpTo) => (
        <StreamActions keyName={props.keyName} onJump={jumpTo} />
      )}
      header={
        <>
          {header}
          <ConsumerGroups
            keyName={props.keyName}
            groups={value.groups}
            error={value.groupsError}
          />
        </>
      }
    />
  );
}

export const STREAM_BODY: KeyBody<StreamValue> = {
  describeLength: ({ page }) => describeCount('stream', page.totalCount),
  Component: StreamBody,
};

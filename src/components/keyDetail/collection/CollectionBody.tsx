import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../hooks/useAppStore';
import { hasCommand } from '../../../lib/connection/serverProfile';
import type {
  CollectionElement,
  ElementPage,
  PageCursor,
} from '../../../lib/values/Collection';
import { spacing } from '../../../theme';
import {
  ErrorNotice,
  GroupedRow,
  Notice,
  SkeletonRows,
  useListContentStyle,
  useSheet,
  VirtualList,
} from '../../ui';
import type { KeyBodyProps } from '../KeyBody';
import { CollectionToolbar } from './CollectionToolbar';
import type { CollectionView } from './CollectionView';
import { ElementRow } from './ElementRow';
import { ElementSheet } from './ElementSheet';
import { ListingFooter } from './ListingFooter';
import { useElementExpiries } from './useElementExpiries';
import { useElementListing } from './useElementListing';
import { useElementQuery } from './useElementQuery';

interface CollectionBodyProps<
  Element extends CollectionElement,
> extends KeyBodyProps<ElementPage<Element>> {
  view: CollectionView<Element>;
  /** Shown above the toolbar. */
  renderActions?: (jumpTo: (cursor: PageCursor) => Promise<void>) => ReactNode;
}

/** The body of a hash, list, set, sorted set or stream. */
export function CollectionBody<Element extends CollectionElement>({
  view,
  keyName,
  value: firstPage,
  header,
  renderActions,
  refreshControl,
  onEditingChange,
}: CollectionBodyProps<Element>) {
  const { t } = useTranslation('collections');
  const showSheet = useSheet();
  const contentStyle = useListContentStyle();
  const hasFieldTtl = useAppSelector((state) =>
    hasCommand(state.session.profile, 'HTTL'),
  );
  const { collection } = view;
  const { query, filterText, setFilterText, toggleOrder } = useElementQuery();
  const {
    listing,
    isPending,
    error,
    reloadElements,
    loadMore,
    restartListing,
    jumpTo,
    showWrite,
  } = useElementListing(collection, keyName, firstPage, query);
  const elements = useMemo(
    () => listing?.elements.slice(0, listing.visibleCount) ?? [],
    [listing],
  );
  const { expiresAtById, error: expiryError } = useElementExpiries(
    keyName,
    elements,
    hasFieldTtl &&
      collection.type === 'hash' &&
      listing?.mayHaveExpiries === true,
  );

  const openElement = useCallback(
    async (element?: Element) => {
      onEditingChange(true);
      await showSheet<void>((close) => (
        <ElementSheet
          view={view}
          keyName={keyName}
          element={element}
          expiresAt={element && expiresAtById?.get(element.id)}
          hasFieldTtl={hasFieldTtl}
          onReplaced={(after) => element && showWrite(element.id, after)}
          onClose={() => close()}
        />
      ));
      onEditingChange(false);
    },
    [
      view,
      keyName,
      expiresAtById,
      hasFieldTtl,
      showSheet,
      showWrite,
      onEditingChange,
    ],
  );

  // FlashList renders every row again when `renderItem` changes.
  const elementCount = elements.length;
  const renderElement = useCallback<ListRenderItem<Element>>(
    ({ item, index }) => (
      <GroupedRow isFirst={index === 0} isLast={index === elementCount - 1}>
        <ElementRow
          {...view.summarize(item)}
          type={collection.type}
          wholeByteCount={item.excerpt?.byteCount}
          expiresAt={expiresAtById?.get(item.id)}
          onPress={() => openElement(item)}
        />
      </GroupedRow>
    ),
    [view, collection.type, elementCount, expiresAtById, openElement],
  );

  const listHeader = (
    <View style={styles.header}>
      {header}
      {renderActions?.(jumpTo)}
      <CollectionToolbar
        type={collection.type}
        filterText={filterText}
        onFilterTextChange={setFilterText}
        isReversed={query.isReversed}
        onToggleOrder={view.isReversible ? toggleOrder : undefined}
        onAdd={() => openElement()}
      />
      {expiryError && (
        <ErrorNotice title={t('expiriesFailed')} error={expiryError} />
      )}
      {listing?.startCursor !== undefined && (
        <Notice
          message={t(
            collection.type === 'stream' ? 'jumped' : 'earlierUnloaded',
          )}
          action={{ label: t('backToStart'), onPress: restartListing }}
        />
      )}
    </View>
  );

  const listFooter = (
    <>
      {error && (
        <ErrorNotice
          error={error}
          onRetry={reloadElements}
          style={styles.error}
        />
      )}
      {!listing && !error && <SkeletonRows rowCount={4} />}
      {listing && (
        <ListingFooter
          type={collection.type}
          listing={listing}
          totalCount={firstPage.totalCount}
          isPending={isPending}
          onLoadMore={loadMore}
          onClearFilter={() => setFilterText('')}
        />
      )}
    </>
  );

  return (
    <VirtualList
      // Elements that replace the earlier ones start at the top.
      key={listing?.startCursor && elements[0]?.id}
      data={elements}
      keyExtractor={({ id }) => id}
      renderItem={renderElement}
      ListHeaderComponent={listHeader}
      ListFooterComponent={listFooter}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  error: { marginTop: spacing.md },
});

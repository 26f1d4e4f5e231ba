import { asBytes } from '../../src/lib/bytes/byteString';
import type { Endpoint } from '../../src/lib/connection/Connector';
import { runCheckAndSet } from '../../src/lib/keys/checkAndSet';
import { fetchKeySnapshot } from '../../src/lib/keys/keySnapshot';
import type {
  Collection,
  CollectionElement,
  ElementDraft,
} from '../../src/lib/values/Collection';
import {
  createElementRemoval,
  createElementSave,
  EMPTY_DRAFT,
  parseElementRemoval,
} from '../../src/lib/values/elementEdits';
import {
  createFirstPageReader,
  createListing,
  extendListing,
  queryListing,
} from '../../src/lib/values/elementListing';
import { applyWrite } from './applyWrite';
import { openTestSession } from './openTestSession';

type DraftChanges = Partial<Record<keyof ElementDraft, unknown>>;

/** Opens a key as Key Detail does, and returns the operations that the screen offers. */
export async function openCollection<Element extends CollectionElement>(
  server: Endpoint,
  collection: Collection<Element>,
  name = 'k',
) {
  const { session, recorder } = await openTestSession(server);
  const key = asBytes(name);
  const executor = session.main;
  const source = { executor, key, collection };
  const reader = createFirstPageReader(collection);
  const snapshot = await fetchKeySnapshot(
    executor,
    key,
    collection.type,
    reader,
  );
  const page = snapshot.value!;
  const listing = createListing(collection, page);

  const findElement = (id: string) =>
    page.elements.find((element) => element.id === id)!;
  const save = (
    expectedElement: Element | undefined,
    changes: DraftChanges,
  ) => {
    const draft = { ...EMPTY_DRAFT, ...changes } as ElementDraft;
    const edit = createElementSave(collection, key, expectedElement, draft);
    return applyWrite(session, runCheckAndSet, edit);
  };
  const removeElement = async (element: Element) => {
    const edit = createElementRemoval(collection, key, element);
    const replies = await applyWrite(session, runCheckAndSet, edit);
    const removal = parseElementRemoval(collection, key, element, replies);
    return {
      ...removal,
      runUndo: () => applyWrite(session, runCheckAndSet, removal.undo!),
    };
  };

  return {
    session,
    recorder,
    source,
    page,
    listing,
    insert: (changes: DraftChanges) => save(undefined, changes),
    update: (id: string, changes: DraftChanges) =>
      save(findElement(id), changes),
    remove: (id: string) => removeElement(findElement(id)),
    removeElement,
    loadMore: (current = listing) => extendListing(source, current),
    query: (filter: string, isReversed = false) =>
      queryListing(source, listing, { filter: asBytes(filter), isReversed }),
  };
}

export function listIds({ elements }: { elements: CollectionElement[] }) {
  return elements.map(({ id }) => id);
}

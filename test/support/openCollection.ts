import type { ConnectionSeed } from '../../dev/AppSeed';
import { asBytes } from '../../src/lib/bytes/byteString';
import type { Endpoint } from '../../src/lib/connection/Connector';
import { runCheckAndSet } from '../../src/lib/keys/checkAndSet';
import { fetchKeySnapshot } from '../../src/lib/keys/keySnapshot';
import { createKeySource } from '../../src/lib/keys/ValueReader';
import type {
  Collection,
  CollectionElement,
  ElementChange,
  ElementDraft,
} from '../../src/lib/values/Collection';
import {
  createElementEdit,
  EMPTY_DRAFT,
  toEditTarget,
} from '../../src/lib/values/elementEdits';
import {
  createFirstPageReader,
  createListing,
  extendListing,
  fillListing,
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
  connection?: Partial<ConnectionSeed>,
) {
  const { session, recorder } = await openTestSession(server, connection);
  const source = { ...createKeySource(session, asBytes(name)), collection };
  const reader = createFirstPageReader(collection);
  const fetchPage = async () => {
    const snapshot = await fetchKeySnapshot(source, collection.type, reader);
    if (!snapshot.value) throw new Error(JSON.stringify(snapshot));
    return snapshot.value;
  };
  const page = await fetchPage();
  const listing = createListing(collection, page);

  const findElement = (id: string) =>
    page.elements.find((element) => element.id === id)!;
  const createElement = (changes: DraftChanges) =>
    collection.createElement({ ...EMPTY_DRAFT, ...changes } as ElementDraft);
  const applyChange = async (change: ElementChange<Element>) => {
    const edit = createElementEdit(collection, toEditTarget(source), change);
    const replies = await applyWrite(session, runCheckAndSet, edit);
    const details = edit.describeChange!(replies);
    return {
      ...details,
      isKeyDeleted: edit.getChange(replies).isKeyDeleted,
      runUndo: (revert = details.revert!) =>
        applyWrite(session, revert.run, 'watched'),
    };
  };
  const updateElement = (before: Element, changes: DraftChanges) =>
    applyChange({ before, after: createElement(changes) });

  return {
    session,
    recorder,
    source,
    page,
    listing,
    fetchPage,
    insert: (changes: DraftChanges) =>
      applyChange({ after: createElement(changes) }),
    update: (id: string, changes: DraftChanges) =>
      updateElement(findElement(id), changes),
    updateElement,
    remove: (id: string) => applyChange({ before: findElement(id) }),
    removeElement: (before: Element) => applyChange({ before }),
    fill: () => fillListing(source, listing),
    loadMore: (current = listing) => extendListing(source, current),
    query: (filter: string, isReversed = false) =>
      queryListing(source, { filter: asBytes(filter), isReversed }),
  };
}

export function listIds({ elements }: { elements: CollectionElement[] }) {
  return elements.map(({ id }) => id);
}

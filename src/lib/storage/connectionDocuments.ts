import type { DocumentStore } from './DocumentStore';

const DOCUMENT_KINDS = [
  'cliHistory',
  'subscriptions',
  'recentPatterns',
  'pins',
  'analyses',
] as const;

/** Returns the storage key of a document that belongs to one connection. */
export function getConnectionDocumentKey(
  kind: (typeof DOCUMENT_KINDS)[number],
  connectionId: string,
): string {
  return `${kind}.${connectionId}`;
}

export function removeConnectionDocuments(
  documents: DocumentStore,
  connectionId: string,
): void {
  for (const kind of DOCUMENT_KINDS) {
    documents.remove(getConnectionDocumentKey(kind, connectionId));
  }
}

import * as v from 'valibot';
import { getConnectionDocumentKey } from '../storage/connectionDocuments';
import type { DocumentFormat, DocumentStore } from '../storage/DocumentStore';

const pinSchema = v.object({
  kind: v.picklist(['key', 'pattern']),
  /** The bytes of a key's name, or the text of a pattern. */
  value: v.string(),
});

export type Pin = v.InferOutput<typeof pinSchema>;

/** The document holds the pins, newest first. */
function getPinsFormat(connectionId: string): DocumentFormat<Pin[]> {
  return {
    key: getConnectionDocumentKey('pins', connectionId),
    version: 1,
    schema: v.array(pinSchema),
  };
}

function isSamePin(first: Pin, second: Pin): boolean {
  return first.kind === second.kind && first.value === second.value;
}

export function loadPins(documents: DocumentStore, connectionId: string) {
  return documents.load(getPinsFormat(connectionId)) ?? [];
}

export function includesPin(pins: readonly Pin[], pin: Pin): boolean {
  return pins.some((other) => isSamePin(other, pin));
}

/** Adds `pin`, or removes it if it is present. Returns the stored pins. */
export function togglePin(
  documents: DocumentStore,
  connectionId: string,
  pin: Pin,
): Pin[] {
  const pins = loadPins(documents, connectionId);
  const newPins = includesPin(pins, pin)
    ? pins.filter((other) => !isSamePin(other, pin))
    : [pin, ...pins];
  return documents.save(getPinsFormat(connectionId), newPins) ? newPins : pins;
}

import { getCallerName } from '../server/Call';
import type { RecordedCall } from './recordCalls';

export type Dimension = 'keys' | 'commands' | 'clients';

/** A key, a command or a client. */
export interface CallFilter {
  dimension: Dimension;
  /** The bytes of a key, or a name. */
  value: string;
  /** Set for a key. */
  dbIndex?: number;
}

export interface RankedValue extends CallFilter {
  id: string;
  callCount: number;
  writeCount: number;
}

function listValues(call: RecordedCall, dimension: Dimension): string[] {
  if (dimension === 'keys') return call.keys;
  return [dimension === 'commands' ? call.commandName : getCallerName(call)];
}

/** Sorts by the count that `order` names, and then by calls. */
export function rankCalls(
  calls: readonly RecordedCall[],
  dimension: Dimension,
  order: 'callCount' | 'writeCount' = 'callCount',
): RankedValue[] {
  const rankById = new Map<string, RankedValue>();
  for (const call of calls) {
    const dbIndex = dimension === 'keys' ? call.dbIndex : undefined;
    for (const value of listValues(call, dimension)) {
      const id = `${dbIndex} ${value}`;
      const rank = rankById.get(id) ?? {
        id,
        dimension,
        value,
        dbIndex,
        callCount: 0,
        writeCount: 0,
      };
      rank.callCount++;
      rank.writeCount += Number(call.isWrite);
      rankById.set(id, rank);
    }
  }
  return [...rankById.values()].sort(
    (first, second) =>
      second[order] - first[order] || second.callCount - first.callCount,
  );
}

export function filterCalls(
  calls: readonly RecordedCall[],
  { dimension, value, dbIndex }: CallFilter,
): RecordedCall[] {
  return calls.filter(
    (call) =>
      (dbIndex ?? call.dbIndex) === call.dbIndex &&
      listValues(call, dimension).includes(value),
  );
}

/** Keeps the calls whose command line or client has every word of `query`. */
export function searchCalls(
  calls: readonly RecordedCall[],
  query: string,
): readonly RecordedCall[] {
  const terms = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (terms.length === 0) return calls;
  return calls.filter(({ commandLine, clientName, clientAddress }) => {
    const text = `${commandLine} ${clientName} ${clientAddress}`.toLowerCase();
    return terms.every((term) => text.includes(term));
  });
}

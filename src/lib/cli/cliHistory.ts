import * as v from 'valibot';
import { getConnectionDocumentKey } from '../storage/connectionDocuments';
import type { DocumentFormat } from '../storage/DocumentStore';
import { type CliEntry, cliEntrySchema } from './cliEntry';
import { truncateText } from './formatReply';

/** Once newer entries hold this many characters, an entry keeps only the start of its response. */
export const FULL_RESPONSES_LENGTH = 300_000;
const OLD_RESPONSE_LENGTH = 200;

export function getHistoryFormat(
  connectionId: string,
): DocumentFormat<CliEntry[]> {
  return {
    key: getConnectionDocumentKey('cliHistory', connectionId),
    version: 1,
    schema: v.array(cliEntrySchema),
  };
}

function shortenResponse(entry: CliEntry): CliEntry {
  const { text, isTruncated } = truncateText(
    entry.response,
    OLD_RESPONSE_LENGTH,
  );
  return isTruncated
    ? { ...entry, response: text, isResponseTruncated: true }
    : entry;
}

/** Returns the newest `maxEntryCount` of `entries`, oldest first, within the size limit. */
export function boundHistory(
  entries: readonly CliEntry[],
  maxEntryCount: number,
): CliEntry[] {
  let totalLength = 0;
  return entries
    .slice(Math.max(0, entries.length - maxEntryCount))
    .reverse()
    .map((entry) => {
      totalLength += entry.response.length;
      return totalLength > FULL_RESPONSES_LENGTH
        ? shortenResponse(entry)
        : entry;
    })
    .reverse();
}

/** The line that runs `entry` again: as typed if `typedLines` has it, or else as stored if that is whole. */
export function getRecallableLine(
  entry: CliEntry,
  typedLines: ReadonlyMap<string, string>,
): string | undefined {
  const isWhole = entry.kind !== 'notice' && !entry.isCommandTruncated;
  return typedLines.get(entry.id) ?? (isWhole ? entry.command : undefined);
}

/** Newest first, with consecutive repeats listed once. */
export function listRecallableLines(
  entries: readonly CliEntry[],
  typedLines: ReadonlyMap<string, string>,
): string[] {
  return entries
    .flatMap((entry) => getRecallableLine(entry, typedLines) ?? [])
    .filter((line, index, lines) => line !== lines[index - 1])
    .reverse();
}

function formatEntry(entry: CliEntry, truncationNote: string): string {
  if (entry.kind === 'notice') return `# ${entry.response}`;
  const prompt = [entry.node, `db${entry.dbIndex}>`].filter(Boolean).join(' ');
  const commandNote = entry.isCommandTruncated ? ` ${truncationNote}` : '';
  const lines = [
    `${prompt} ${entry.command}${commandNote}`,
    entry.kind === 'failure' ? `# ${entry.response}` : entry.response,
  ];
  if (entry.isResponseTruncated) lines.push(truncationNote);
  return lines.join('\n');
}

/** The transcript as plain text. */
export function formatTranscript(
  entries: readonly CliEntry[],
  { heading, truncationNote }: { heading: string; truncationNote: string },
): string {
  const sections = entries.map((entry) => formatEntry(entry, truncationNote));
  return `${[`# ${heading}`, ...sections].join('\n\n')}\n`;
}

import { decodeUtf8 } from '../bytes/byteString';
import { getFirstPrimary } from '../connection/getFirstPrimary';
import type { Session } from '../connection/Session';
import {
  expectArray,
  expectBytes,
  expectBytesArray,
  expectMap,
  type RespReply,
} from '../resp/reply';
import type { CommandCatalog } from './commandCatalog';
import { getCommandName, getKeyword } from './commandNames';
import type { CommandArguments } from './parseCommandLine';

/** One top-level argument of a command, as COMMAND DOCS describes it. */
export interface ArgumentDoc {
  /** Such as `[LIMIT offset count]`. */
  syntax: string;
  /** How many words each keyword that can start it takes, itself included. */
  wordCountsByKeyword: Map<string, number>;
  /** How many words it takes if it can start without a keyword, or else 0. */
  positionalWordCount: number;
  isRepeated: boolean;
}

function parseArgumentDoc(reply: RespReply): ArgumentDoc {
  const fields = expectMap(reply);
  const readText = (name: string) =>
    fields.has(name) ? decodeUtf8(expectBytes(fields.get(name))) : undefined;
  const flags: string[] = expectBytesArray(fields.get('flags') ?? []);
  const children = expectArray(fields.get('arguments') ?? []);
  const parts = children.map(parseArgumentDoc);
  const type = readText('type');
  const keyword = readText('token');

  const name = type === 'pure-token' ? '' : (readText('name') ?? '');
  const separator = type === 'oneof' ? '|' : ' ';
  const value = parts.map((part) => part.syntax).join(separator) || name;
  const isRepeated = flags.includes('multiple');
  const body = [keyword, value, isRepeated && '…'].filter(Boolean).join(' ');
  const syntax = flags.includes('optional') ? `[${body}]` : body;

  const countWords = (part: ArgumentDoc) =>
    Math.max(part.positionalWordCount, ...part.wordCountsByKeyword.values());
  const valueWordCount =
    type === 'block'
      ? parts.reduce((sum, part) => sum + countWords(part), 0)
      : Math.max(name ? 1 : 0, ...parts.map(countWords));
  if (keyword !== undefined) {
    const wordCounts = new Map([[keyword.toUpperCase(), valueWordCount + 1]]);
    return {
      syntax,
      wordCountsByKeyword: wordCounts,
      positionalWordCount: 0,
      isRepeated,
    };
  }
  const leadingParts = type === 'block' ? parts.slice(0, 1) : parts;
  const isPositional =
    parts.length === 0 || leadingParts.some((part) => part.positionalWordCount);
  return {
    syntax,
    wordCountsByKeyword: new Map(
      leadingParts.flatMap((part) => [...part.wordCountsByKeyword]),
    ),
    positionalWordCount: isPositional ? valueWordCount : 0,
    isRepeated,
  };
}

/** Reads one command's entry in the reply of COMMAND DOCS. */
export function parseArgumentDocs(entry: RespReply | undefined): ArgumentDoc[] {
  const docs = expectMap(entry ?? []).get('arguments');
  return expectArray(docs ?? []).map(parseArgumentDoc);
}

/** The words that name the command, such as `['CONFIG', 'GET']`, or none if the server does not list it. */
export function getCommandPath(
  args: CommandArguments,
  catalog: CommandCatalog,
): string[] {
  const name = getCommandName(args);
  const subcommands = catalog.get(name)?.subcommands;
  if (subcommands === undefined) return [];
  const subcommand = getKeyword(args, 1);
  return subcommands.has(subcommand) ? [name, subcommand] : [name];
}

/**
 * `docName` is a command's path joined by `|`. Returns no arguments if the
 * server lacks or denies COMMAND DOCS.
 */
export async function fetchArgumentDocs(
  session: Session,
  docName: string,
): Promise<ArgumentDoc[]> {
  const [reply] = await getFirstPrimary(session.main).runBatch([
    ['COMMAND', 'DOCS', docName],
  ]);
  return parseArgumentDocs(Array.isArray(reply) ? reply[1] : undefined);
}

/**
 * Returns the index in `docs` of the argument that the last of `words` belongs
 * to, or -1 if that is open. `words` follow the command path.
 */
export function findActiveArgument(
  docs: readonly ArgumentDoc[],
  words: readonly string[],
): number {
  let nextPositional = 0;
  let activeIndex = -1;
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const keyword = getKeyword(words, wordIndex);
    const positionalIndex = docs.findIndex(
      (doc, index) => index >= nextPositional && doc.positionalWordCount > 0,
    );
    // A keyword counts only once the positional arguments before it are given.
    const keywordIndex = docs.findIndex(
      (doc, index) =>
        doc.wordCountsByKeyword.has(keyword) &&
        (positionalIndex === -1 || index <= positionalIndex),
    );
    const repeatedIndex = docs[activeIndex]?.isRepeated ? activeIndex : -1;
    activeIndex =
      [keywordIndex, repeatedIndex, positionalIndex].find(
        (index) => index !== -1,
      ) ?? -1;
    const doc = docs[activeIndex];
    if (doc === undefined) return -1;
    if (doc.positionalWordCount > 0) nextPositional = activeIndex + 1;
    wordIndex +=
      doc.wordCountsByKeyword.get(keyword) ?? (doc.positionalWordCount || 1);
  }
  return activeIndex;
}

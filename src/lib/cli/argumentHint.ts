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

/** One argument of a command, as COMMAND DOCS describes it. */
export interface ArgumentDoc {
  /** Such as `[LIMIT offset count]`. */
  syntax: string;
  /** `count` is a value that says how often the next argument repeats. */
  kind: 'keyword' | 'value' | 'count' | 'sequence' | 'choice';
  /** The keyword that precedes its value or parts. */
  keyword?: string;
  /** The keywords that can start it. */
  leadingKeywords: string[];
  /** True if it can start without a keyword. */
  isPositional: boolean;
  isRepeated: boolean;
  parts: ArgumentDoc[];
}

const KIND_BY_TYPE = new Map<string | undefined, ArgumentDoc['kind']>([
  ['pure-token', 'keyword'],
  ['block', 'sequence'],
  ['oneof', 'choice'],
]);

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

  const kind =
    KIND_BY_TYPE.get(type) ?? (name === 'numkeys' ? 'count' : 'value');
  const leadingParts = kind === 'sequence' ? parts.slice(0, 1) : parts;
  const canStartWithValue =
    parts.length === 0 || leadingParts.some((part) => part.isPositional);
  return {
    syntax,
    kind,
    keyword,
    leadingKeywords: keyword
      ? [keyword.toUpperCase()]
      : leadingParts.flatMap((part) => part.leadingKeywords),
    isPositional: !keyword && canStartWithValue,
    isRepeated,
    parts,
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

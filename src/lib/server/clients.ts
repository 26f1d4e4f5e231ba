import {
  asBytes,
  type ByteString,
  decodeUtf8,
  encodeUtf8,
} from '../bytes/byteString';
import type { Endpoint } from '../connection/Connector';
import type { Session } from '../connection/Session';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { expectBytes, expectNumber } from '../resp/reply';
import type { Writer } from '../write/Writer';
import { runTaskInSlices, type Task } from '../task';
import { getNumberField, parseInfoReplies } from './parseInfo';

/** The list of this many clients is below 1 MB, and takes the server a few milliseconds. */
export const MAX_LISTED_CLIENT_COUNT = 2000;
/** The usual length of a line of CLIENT LIST. */
export const CLIENT_LINE_BYTES = 400;
const LINES_PER_STEP = 100;

/** A figure is undefined if the server does not report it. */
export interface ClientFigures {
  ageSeconds?: number;
  idleSeconds?: number;
  memoryBytes?: number;
  /** The part of `memoryBytes` that holds commands not yet run. */
  inputBufferBytes?: number;
  /** The part of `memoryBytes` that holds replies not yet sent. */
  outputBufferBytes?: number;
  /** The rates are per second, and need an earlier reading. */
  commandRate?: number;
  inputByteRate?: number;
  outputByteRate?: number;
}

export interface ClientEntry extends ClientFigures {
  /** Kept as text, since it can exceed 2^53. */
  id: string;
  address: string;
  name: string;
  lastCommand: string;
  /** Lifetime counters. */
  commandCount?: number;
  inputByteCount?: number;
  outputByteCount?: number;
  /** A socket of this session. */
  isOwn: boolean;
  /** In lower case: the id, address, name, user, library and last command. */
  searchText: string;
  /** The client's line of CLIENT LIST. */
  line: string;
}

type OwnClientTest = (id: string, name: string) => boolean;

/** A line has about 35 fields, so only those that a row shows are extracted. */
export function parseClientLine(
  line: string,
  isOwn?: OwnClientTest,
): ClientEntry {
  const paddedLine = ` ${line} `;
  const getText = (fieldName: string) => {
    const fieldStart = paddedLine.indexOf(` ${fieldName}=`);
    if (fieldStart === -1) return '';
    const valueStart = fieldStart + fieldName.length + 2;
    return paddedLine.slice(valueStart, paddedLine.indexOf(' ', valueStart));
  };
  const getNumber = (fieldName: string) => {
    const value = parseInt(getText(fieldName), 10);
    return Number.isFinite(value) ? value : undefined;
  };

  const id = getText('id');
  const address = getText('addr');
  const name = getText('name');
  const command = getText('cmd');
  const lastCommand = command === 'NULL' ? '' : command.replace('|', ' ');
  return {
    id,
    address,
    name,
    lastCommand,
    ageSeconds: getNumber('age'),
    idleSeconds: getNumber('idle'),
    memoryBytes: getNumber('tot-mem'),
    inputBufferBytes: getNumber('qbuf'),
    outputBufferBytes: getNumber('omem'),
    commandCount: getNumber('tot-cmds'),
    inputByteCount: getNumber('tot-net-in'),
    outputByteCount: getNumber('tot-net-out'),
    isOwn: isOwn?.(id, name) ?? false,
    searchText:
      `${id} ${address} ${name} ${getText('user')} ${getText('lib-name')} ${lastCommand}`.toLowerCase(),
    line,
  };
}

/** Parses the reply of CLIENT LIST, without lines that have no id. */
export function* parseClientList(
  reply: ByteString,
  isOwn?: OwnClientTest,
): Task<ClientEntry[]> {
  const clients: ClientEntry[] = [];
  for (const [index, line] of reply.split('\n').entries()) {
    const client = parseClientLine(decodeUtf8(asBytes(line)).trim(), isOwn);
    if (client.id !== '') clients.push(client);
    if (index % LINES_PER_STEP === 0) yield;
  }
  return clients;
}

/** Returns every `[name, value]` of the client, in the server's order. */
export function listClientFields({ line }: ClientEntry): [string, string][] {
  return line.split(' ').map((field) => {
    const [name = '', ...valueParts] = field.split('=');
    return [name, valueParts.join('=')];
  });
}

/** Returns undefined if the server denies INFO. */
export async function fetchClientCount(
  node: CommandRunner,
): Promise<number | undefined> {
  const [reply] = await node.runBatch([['INFO', 'clients']]);
  return getNumberField(parseInfoReplies(reply), 'connected_clients');
}

/** Where the server denies CLIENT SETNAME, only the socket that reads the list is marked as own. */
export async function fetchClients(
  node: CommandRunner,
  session: Pick<Session, 'isOwnClient'>,
): Promise<ClientEntry[]> {
  const [list, ownId] = await node.runBatch([
    ['CLIENT', 'LIST'],
    ['CLIENT', 'ID'],
  ]);
  const ownIdText = typeof ownId === 'number' ? String(ownId) : undefined;
  return runTaskInSlices(
    parseClientList(
      expectBytes(list),
      (id, name) => id === ownIdText || session.isOwnClient(name),
    ),
  );
}

export function searchClients(
  clients: readonly ClientEntry[],
  query: string,
): ClientEntry[] {
  const term = query.trim().toLowerCase();
  return clients.filter((client) => client.searchText.includes(term));
}

export function createKillCommand({
  id,
  address,
}: Pick<ClientEntry, 'id' | 'address'>): Command {
  // Ids start over after a restart, so the address has to match as well.
  return ['CLIENT', 'KILL', 'ID', encodeUtf8(id), 'ADDR', encodeUtf8(address)];
}

/** Resolves with false if the client had already disconnected. */
export async function killClient(
  writer: Writer,
  endpoint: Endpoint,
  client: ClientEntry,
): Promise<boolean> {
  const node = writer.session.main.forNode(endpoint);
  writer.record({ subject: client.address });
  const reply = await writer.send([], () =>
    runCommand(node, createKillCommand(client)),
  );
  const killedCount = expectNumber(reply);
  writer.record({ counts: { applied: killedCount } });
  return killedCount > 0;
}

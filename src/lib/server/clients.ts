import {
  asBytes,
  type ByteString,
  decodeUtf8,
  encodeUtf8,
} from '../bytes/byteString';
import type { Endpoint } from '../connection/Connector';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import { expectBytes, expectNumber } from '../resp/reply';
import type { Writer } from '../write/Writer';
import { runTaskInSlices, type Task } from '../task';

const LINES_PER_STEP = 100;

export interface ClientEntry {
  /** Kept as text, since it can exceed 2^53. */
  id: string;
  address: string;
  name: string;
  lastCommand: string;
  /** A figure is undefined if the server does not report it. */
  ageSeconds?: number;
  idleSeconds?: number;
  memoryBytes?: number;
  /** The socket that read the list. */
  isOwn: boolean;
  /** In lower case: the id, address, name, user, library and last command. */
  searchText: string;
  /** The client's line of CLIENT LIST. */
  line: string;
}

export const CLIENT_ORDERS = ['memory', 'idle', 'oldest', 'newest'] as const;
export type ClientOrder = (typeof CLIENT_ORDERS)[number];

const COMPARATORS: Record<
  ClientOrder,
  (first: ClientEntry, second: ClientEntry) => number
> = {
  memory: (first, second) =>
    (second.memoryBytes ?? 0) - (first.memoryBytes ?? 0),
  idle: (first, second) => (second.idleSeconds ?? 0) - (first.idleSeconds ?? 0),
  oldest: (first, second) => (second.ageSeconds ?? 0) - (first.ageSeconds ?? 0),
  newest: (first, second) => (first.ageSeconds ?? 0) - (second.ageSeconds ?? 0),
};

/** A line has about 35 fields, so only those that a row shows are extracted. */
function parseClientLine(line: string, ownId?: string): ClientEntry {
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
    isOwn: id === ownId,
    searchText:
      `${id} ${address} ${name} ${getText('user')} ${getText('lib-name')} ${lastCommand}`.toLowerCase(),
    line,
  };
}

/** Parses the reply of CLIENT LIST, without lines that have no id. */
export function* parseClientList(
  reply: ByteString,
  ownId?: string,
): Task<ClientEntry[]> {
  const clients: ClientEntry[] = [];
  for (const [index, line] of reply.split('\n').entries()) {
    const client = parseClientLine(decodeUtf8(asBytes(line)).trim(), ownId);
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

export async function fetchClients(
  node: CommandRunner,
): Promise<ClientEntry[]> {
  const [list, ownId] = await node.runBatch([
    ['CLIENT', 'LIST'],
    ['CLIENT', 'ID'],
  ]);
  const ownIdText = typeof ownId === 'number' ? String(ownId) : undefined;
  return runTaskInSlices(parseClientList(expectBytes(list), ownIdText));
}

export function sortClients(
  clients: readonly ClientEntry[],
  order: ClientOrder,
): ClientEntry[] {
  return [...clients].sort(COMPARATORS[order]);
}

export function searchClients(
  clients: readonly ClientEntry[],
  query: string,
): ClientEntry[] {
  const term = query.trim().toLowerCase();
  return clients.filter((client) => client.searchText.includes(term));
}

/** Resolves with false if the client had already disconnected. */
export async function killClient(
  writer: Writer,
  endpoint: Endpoint,
  { id, address }: ClientEntry,
): Promise<boolean> {
  // Ids start over after a restart, so the address has to match as well.
  const filters = ['ID', encodeUtf8(id), 'ADDR', encodeUtf8(address)];
  const node = writer.session.main.forNode(endpoint);
  writer.record({ subject: address });
  const reply = await writer.send([], () =>
    runCommand(node, ['CLIENT', 'KILL', ...filters]),
  );
  const killedCount = expectNumber(reply);
  writer.record({ counts: { applied: killedCount } });
  return killedCount > 0;
}

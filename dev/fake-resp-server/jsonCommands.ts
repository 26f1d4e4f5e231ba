import { asBytes } from '../../src/lib/bytes/byteString';
import { readJson } from '../../src/lib/decoders/serialization/json';
import {
  findChild,
  type ValueNode,
} from '../../src/lib/decoders/tree/ValueNode';
import { minifyJson } from '../../src/lib/json/formatJson';
import { findJsonError } from '../../src/lib/json/validateJson';
import { runTask } from '../../src/lib/task';
import type { Client, CommandTable } from './Client';
import { isConditionMet } from './commandArguments';
import type { Entry } from './Database';
import { CommandError, createStatus, OK, type Reply } from './replies';

// Follows valkey-json for paths in bracket notation, and for `$.name`. Documents
// stay text, so that numbers keep every digit.

const JSON_TYPE = 'ReJSON-RL';
const SEGMENT = /\[(\d+)\]|\[("(?:[^"\\]|\\.)*")\]|\.(\w+)/gy;

const treeByEntry = new WeakMap<Entry, ValueNode>();

interface Selection {
  entry: Entry;
  node?: ValueNode;
  parent?: ValueNode;
  lastSegment?: string | number;
}

function parsePath(path: string): (string | number)[] {
  const matches = [...path.slice(1).matchAll(SEGMENT)];
  const parsedLength = matches.reduce((sum, [text]) => sum + text.length, 1);
  if (path !== '.' && (path[0] !== '$' || parsedLength !== path.length)) {
    throw new CommandError('SYNTAXERR the fake server lacks this kind of path');
  }
  return matches.map(
    ([, index, quoted, name]) =>
      name ??
      (quoted ? runTask(readJson(asBytes(quoted))).text : Number(index)),
  );
}

function selectPath(
  { database }: Client,
  key: string,
  path: string,
): Selection {
  const entry = database.getValue(key, JSON_TYPE) !== null && database.get(key);
  if (!entry) throw new CommandError('NONEXISTENT Document key does not exist');
  const root =
    treeByEntry.get(entry) ?? runTask(readJson(asBytes(entry.value)));
  treeByEntry.set(entry, root);

  const selection: Selection = { entry, node: root };
  for (const segment of parsePath(path)) {
    const parent = selection.node;
    const node =
      typeof segment === 'string'
        ? parent && findChild(parent, segment)
        : parent?.kind === 'list' && parent.children?.[segment];
    Object.assign(selection, {
      parent,
      node: node || undefined,
      lastSegment: segment,
    });
  }
  return selection;
}

/** A write below the root keeps the TTL. */
function spliceDocument(
  { database }: Client,
  key: string,
  entry: Entry,
  [start, end]: (number | undefined)[],
  text: string,
): void {
  const value = entry.value.slice(0, start) + text + entry.value.slice(end);
  database.set(key, { ...entry, value });
}

function setJson(
  client: Client,
  key: string,
  path: string,
  text: string,
  ...options: string[]
): Reply {
  if (findJsonError(text)) {
    throw new CommandError(
      'SYNTAXERR Failed to parse JSON string due to syntax error',
    );
  }
  const json = runTask(minifyJson(text));
  if (parsePath(path).length === 0) {
    const keyExists = client.database.getValue(key, JSON_TYPE) !== null;
    if (!isConditionMet(options, keyExists)) return null;
    // Like valkey-json, a write at the root clears the TTL.
    client.database.set(key, { type: JSON_TYPE, value: json });
    return OK;
  }
  const { entry, node, parent, lastSegment } = selectPath(client, key, path);
  if (!isConditionMet(options, node !== undefined)) return null;
  if (node) {
    spliceDocument(client, key, entry, [node.start, node.end], json);
  } else if (parent?.keys && typeof lastSegment === 'string') {
    const end = (parent.end ?? 0) - 1;
    const comma = parent.keys.length > 0 ? ',' : '';
    const property = `${comma}${JSON.stringify(lastSegment)}:${json}`;
    spliceDocument(client, key, entry, [end, end], property);
  } else throw new CommandError('NONEXISTENT JSON path does not exist');
  return OK;
}

function deleteJson(client: Client, key: string, path: string): Reply {
  const { entry, node, parent } = selectPath(client, key, path);
  if (!node) return 0;
  if (!parent?.children) return Number(client.database.delete(key));
  const previous = parent.children[parent.children.indexOf(node) - 1];
  const commaLength = parent.children.length > 1 ? 1 : 0;
  const range = previous
    ? [previous.end, node.end]
    : [(parent.start ?? 0) + 1, (node.end ?? 0) + commaLength];
  spliceDocument(client, key, entry, range, '');
  return 1;
}

function getTypeName({ kind, text }: ValueNode): string {
  if (kind === 'map') return 'object';
  if (kind === 'list') return 'array';
  if (kind === 'literal') return text === 'null' ? 'null' : 'boolean';
  return kind === 'number' && /^-?\d+$/.test(text) ? 'integer' : kind;
}

/** A command that answers with one item for each match of its path. */
function defineRead(
  describe: (node: ValueNode) => Reply,
): CommandTable[string] {
  return {
    arity: 3,
    flag: 'readonly',
    run(client, key, path) {
      const { node } = selectPath(client, key, path);
      return node ? [describe(node)] : [];
    },
  };
}

export const jsonCommands: CommandTable = {
  'JSON.SET': { arity: -4, flag: 'write', run: setJson },
  'JSON.DEL': { arity: 3, flag: 'write', run: deleteJson },
  'JSON.GET': {
    arity: -2,
    flag: 'readonly',
    run(client, key, path = '.') {
      const document = client.database.getValue(key, JSON_TYPE);
      if (document === null || path === '.') return document;
      const { node } = selectPath(client, key, path);
      return `[${node ? document.slice(node.start, node.end) : ''}]`;
    },
  },
  'JSON.TYPE': defineRead((node) => createStatus(getTypeName(node))),
  'JSON.OBJKEYS': defineRead((node) => (node.keys ?? []) as string[]),
  'JSON.OBJLEN': defineRead((node) => node.keys?.length ?? null),
  'JSON.ARRLEN': defineRead(({ kind, children }) =>
    kind === 'list' && children ? children.length : null,
  ),
  'JSON.STRLEN': defineRead(({ kind, text }) =>
    kind === 'string' ? text.length : null,
  ),
};

import { asBytes, type ByteString } from '../bytes/byteString';
import { AppError } from '../errors';
import { formatJsonPath, type JsonPath } from '../json/jsonPath';
import type { CheckAndSet } from '../keys/checkAndSet';
import { JSON_TYPE } from '../keys/keyType';
import type { Command } from '../resp/encodeCommands';
import {
  expectArray,
  expectBytes,
  expectBytesArray,
  type RespReply,
} from '../resp/reply';
import { listSteps, type NodeRow } from '../viewer/treeRows';

/** Identifies an array element on the way, since an insertion shifts the indexes. */
export type JsonGuard =
  { path: JsonPath; json: ByteString } | { path: JsonPath; length: number };

/** One value of a JSON document, as the user saw it. */
export interface JsonTarget {
  path: JsonPath;
  /** Undefined for a property that does not exist. */
  json: ByteString | undefined;
  guards: readonly JsonGuard[];
}

export class JsonTargetConflictError extends AppError {
  constructor(readonly current: JsonTarget) {
    super('connection.conflict', 'The value at the path changed');
  }
}

export function getChangedTarget(error: unknown): JsonTarget | undefined {
  return error instanceof JsonTargetConflictError ? error.current : undefined;
}

/** A JSONPath reply is the array of the matches, of which there is at most one. */
export function parseJsonMatch(
  reply: RespReply | undefined,
): ByteString | undefined {
  const matches = expectBytes(reply);
  return matches === '[]' ? undefined : asBytes(matches.slice(1, -1));
}

/** The target for a row of the tree of `document`. The outermost array element covers those inside it. */
export function findJsonTarget(document: ByteString, row: NodeRow): JsonTarget {
  const steps = listSteps(row);
  const path = steps.map(
    ({ parent, index }) =>
      (parent.keys?.[index] as ByteString | undefined) ?? index,
  );
  const getSource = ({ start, end }: NodeRow['node']) =>
    asBytes(document.slice(start, end));
  const depth = path.findIndex((segment) => typeof segment === 'number');
  const element = steps[depth]?.node;
  return {
    path,
    json: getSource(row.node),
    guards: element
      ? [{ path: path.slice(0, depth + 1), json: getSource(element) }]
      : [],
  };
}

function isGuardMet(guard: JsonGuard, reply: RespReply | undefined): boolean {
  return 'json' in guard
    ? parseJsonMatch(reply) === guard.json
    : expectArray(reply)[0] === guard.length;
}

/**
 * Writes `json` at the path of `target`, which is not the root, or removes the
 * value there. The rest of the document and the TTL stay. Fails with
 * `value.pathChanged` or `JsonTargetConflictError`.
 */
export function createJsonPathEdit(
  key: ByteString,
  target: JsonTarget,
  json: ByteString | undefined,
): CheckAndSet {
  const { guards } = target;
  const path = formatJsonPath(target.path);
  const parentType =
    typeof target.path.at(-1) === 'number' ? 'array' : 'object';
  const guardReads = guards.map((guard): Command => [
    'json' in guard ? 'JSON.GET' : 'JSON.ARRLEN',
    key,
    formatJsonPath(guard.path),
  ]);
  return {
    key,
    expectedType: JSON_TYPE,
    reads: [
      ['JSON.TYPE', key, formatJsonPath(target.path.slice(0, -1))],
      ['JSON.GET', key, path],
      ...guardReads,
    ],
    planWrites([typeReply, valueReply, ...guardReplies]) {
      if (
        expectBytesArray(typeReply)[0] !== parentType ||
        !guards.every((guard, index) => isGuardMet(guard, guardReplies[index]))
      ) {
        throw new AppError('value.pathChanged', `The way to ${path} changed`);
      }
      const current = parseJsonMatch(valueReply);
      if (current !== target.json) {
        throw new JsonTargetConflictError({ ...target, json: current });
      }
      return [
        json === undefined
          ? ['JSON.DEL', key, path]
          : ['JSON.SET', key, path, json],
      ];
    },
  };
}

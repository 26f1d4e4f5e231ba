import { asBytes, type ByteString } from '../bytes/byteString';
import { isChangeApplied } from '../changes/Change';
import { createEditRevert } from '../changes/Revert';
import { AppError } from '../errors';
import { formatJsonPath, type JsonPath } from '../json/jsonPath';
import type { CheckAndSet } from '../keys/checkAndSet';
import { JSON_TYPE } from '../keys/keyType';
import { runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { expectBytes, expectBytesArray, type RespReply } from '../resp/reply';
import { listSteps, type NodeRow } from '../viewer/treeRows';

/** Identifies an array element on the way, since an insertion shifts the indexes. */
export interface JsonGuard {
  path: JsonPath;
  /** The JSON at `path`, or the length of the array there. */
  expected: ByteString | number | undefined;
}

/** One value of a JSON document, as the user saw it. */
export interface JsonTarget {
  path: JsonPath;
  /** Undefined for a property that does not exist. */
  json: ByteString | undefined;
  guards: readonly JsonGuard[];
}

class JsonTargetConflictError extends AppError {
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
      ? [{ path: path.slice(0, depth + 1), expected: getSource(element) }]
      : [],
  };
}

function createGuardRead(key: ByteString, guard: JsonGuard): Command {
  const name = typeof guard.expected === 'number' ? 'JSON.ARRLEN' : 'JSON.GET';
  return [name, key, formatJsonPath(guard.path)];
}

function parseGuardReply(reply: RespReply | undefined): JsonGuard['expected'] {
  if (!Array.isArray(reply)) return parseJsonMatch(reply);
  return typeof reply[0] === 'number' ? reply[0] : undefined;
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
  const valueRead: Command = ['JSON.GET', key, path];
  const reads = [
    valueRead,
    ...guards.map((guard) => createGuardRead(key, guard)),
  ];
  const parseTarget = ([
    valueReply,
    ...guardReplies
  ]: RespReply[]): JsonTarget => ({
    path: target.path,
    json: parseJsonMatch(valueReply),
    guards: guards.map((guard, index) => ({
      path: guard.path,
      expected: parseGuardReply(guardReplies[index]),
    })),
  });
  const createInverse = (current: JsonTarget) =>
    createJsonPathEdit(key, current, target.json);

  return {
    key,
    expectedType: JSON_TYPE,
    reads: [
      ['JSON.TYPE', key, formatJsonPath(target.path.slice(0, -1))],
      ...reads,
    ],
    planWrites([typeReply, ...replies]) {
      const current = parseTarget(replies);
      const areGuardsMet = guards.every(
        ({ expected }, index) => current.guards[index]?.expected === expected,
      );
      if (expectBytesArray(typeReply)[0] !== parentType || !areGuardsMet) {
        throw new AppError(
          'value.pathChanged',
          `An ancestor of ${path} changed`,
        );
      }
      if (current.json !== target.json)
        throw new JsonTargetConflictError(current);
      const write: Command =
        json === undefined
          ? ['JSON.DEL', key, path]
          : ['JSON.SET', key, path, json];
      // The reads tell a revert what to expect, in the server's spelling.
      return [write, ...reads];
    },
    describeChange(writeReplies) {
      const written = writeReplies
        ? parseTarget(writeReplies.slice(1))
        : { ...target, json };
      return {
        element: path,
        before: target.json,
        after: written.json,
        revert: createEditRevert(createInverse(written), (error) => {
          const current = getChangedTarget(error);
          return (
            current && { current: current.json, edit: createInverse(current) }
          );
        }),
        async verify(executor) {
          const reply = await runCommand(executor.forKey(key), valueRead);
          return isChangeApplied(parseJsonMatch(reply), {
            before: target.json,
            after: json,
          });
        },
      };
    },
  };
}

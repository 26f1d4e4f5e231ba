import type { ByteString } from '../bytes/byteString';
import { AppError } from '../errors';
import { formatJsonPath, type JsonPath } from '../json/jsonPath';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { expectArray, expectBytes } from '../resp/reply';
import { type JsonGuard, parseJsonMatch } from './jsonPathEdit';

// A subtree's size is never asked for: the modules walk or copy it to answer.

export const JSON_PAGE_SIZE = 100;
/** `JSON.OBJKEYS` has no range, so the names of a larger object are not listed. */
export const MAX_LISTED_NAME_COUNT = 10_000;
/** A longer string loads on request, so that a page stays under 1 MB. */
const MAX_INLINE_STRING_LENGTH = 4096;
const MAX_GUARD_COUNT = 16;

export interface JsonEntry {
  path: JsonPath;
  /** The `JSON.TYPE` reply. */
  type: string;
  /** The count of properties or elements, or the length of a string. */
  length?: number;
  /** Defined for a scalar, unless it is a long string. */
  json?: ByteString;
}

/** One value of a document, with a page of its children. */
export interface JsonLevel extends JsonEntry {
  children: JsonEntry[];
}

export function isJsonContainer({ type }: JsonEntry): boolean {
  return type === 'object' || type === 'array';
}

const DESCRIBE_COMMANDS = [
  'JSON.TYPE',
  'JSON.OBJLEN',
  'JSON.ARRLEN',
  'JSON.STRLEN',
];

/** Describes the values that exist at `paths`, and reads those that are small. */
async function fetchEntries(
  runner: CommandRunner,
  key: ByteString,
  paths: JsonPath[],
): Promise<JsonEntry[]> {
  if (paths.length === 0) return [];
  const toCommand = (name: string, path: JsonPath): Command => [
    name,
    key,
    formatJsonPath(path),
  ];
  const replies = await runner.runBatch(
    paths.flatMap((path) =>
      DESCRIBE_COMMANDS.map((name) => toCommand(name, path)),
    ),
  );
  const entries = paths.flatMap((path, index): JsonEntry[] => {
    const start = index * DESCRIBE_COMMANDS.length;
    const [type, ...lengths] = replies
      .slice(start, start + DESCRIBE_COMMANDS.length)
      .map((reply) => expectArray(reply)[0]);
    const length = lengths.find((value) => typeof value === 'number');
    return type ? [{ path, type: expectBytes(type), length }] : [];
  });

  const scalars = entries.filter(
    (entry) =>
      !isJsonContainer(entry) &&
      (entry.length ?? 0) <= MAX_INLINE_STRING_LENGTH,
  );
  if (scalars.length === 0) return entries;
  const values = await runner.runBatch(
    scalars.map(({ path }) => toCommand('JSON.GET', path)),
  );
  scalars.forEach((entry, index) => {
    entry.json = parseJsonMatch(values[index]);
  });
  return entries;
}

async function listSegments(
  runner: CommandRunner,
  key: ByteString,
  { path, type, length = 0 }: JsonEntry,
  offset: number,
): Promise<JsonPath> {
  const end = Math.min(length, offset + JSON_PAGE_SIZE);
  if (type === 'array') {
    return Array.from({ length: end - offset }, (_, index) => offset + index);
  }
  if (type !== 'object' || length > MAX_LISTED_NAME_COUNT) return [];
  const [names] = expectArray(
    await runCommand(runner, ['JSON.OBJKEYS', key, formatJsonPath(path)]),
  );
  return expectArray(names ?? [])
    .slice(offset, end)
    .map(expectBytes);
}

/** Rejects with `value.pathMissing`. */
export async function fetchJsonLevel(
  runner: CommandRunner,
  key: ByteString,
  path: JsonPath,
  offset: number,
): Promise<JsonLevel> {
  const [entry] = await fetchEntries(runner, key, [path]);
  if (!entry) return throwMissing(path);
  const segments = await listSegments(runner, key, entry, offset);
  const paths = segments.map((segment) => [...path, segment]);
  return { ...entry, children: await fetchEntries(runner, key, paths) };
}

/** Reads all of one value, for a user who knows its size. Rejects with `value.pathMissing`. */
export async function fetchJsonAt(
  runner: CommandRunner,
  key: ByteString,
  path: JsonPath,
): Promise<ByteString> {
  const reply = await runCommand(runner, [
    'JSON.GET',
    key,
    formatJsonPath(path),
  ]);
  return parseJsonMatch(reply) ?? throwMissing(path);
}

function throwMissing(path: JsonPath): never {
  throw new AppError('value.pathMissing', `No ${formatJsonPath(path)}`);
}

/**
 * What identifies `level` if it is an array element, which was never read
 * whole: its scalars, or without any, the length of its array.
 */
export function listLevelGuards(
  level: JsonLevel,
  parentLength: number,
): JsonGuard[] {
  if (typeof level.path.at(-1) !== 'number') return [];
  const guards = [level, ...level.children]
    .flatMap(({ path, json }) =>
      json === undefined ? [] : [{ path, expected: json }],
    )
    .slice(0, MAX_GUARD_COUNT);
  return guards.length > 0
    ? guards
    : [{ path: level.path.slice(0, -1), expected: parentLength }];
}

import type { ByteString } from '../../bytes/byteString';
import { createScriptCommand } from '../../connection/ScriptAccess';
import { createId } from '../../createId';
import type { Command } from '../../resp/encodeCommands';
import { getByteCount, getDigest, MAX_READ_BYTE_COUNT } from '../rows/Row';
import { DIGEST_FUNCTION, GARBAGE_BYTE_LIMIT } from '../rows/rowScript';
import {
  countItemBytes,
  getIndex,
  getMargin,
  type ListWindow,
} from './listWindow';

/** What to do at the position of a window. */
export type ListWrite =
  | { action: 'set' | 'insert'; value: ByteString }
  | { action: 'remove'; value?: undefined };

/** LREM and LINSERT address a value, so a unique one replaces the index. */
function createMarker(): string {
  return `keyloupe-marker-${createId()}`;
}

/** For a transaction that has checked `window`. Undefined if they need the whole of a neighbor that is an excerpt. */
export function listIndexedWrites(
  key: ByteString,
  window: ListWindow,
  { action, value }: ListWrite,
): Command[] | undefined {
  const index = getIndex(window);
  const marker = createMarker();
  if (action === 'set') return [['LSET', key, index, value]];
  if (action === 'remove') {
    return [
      ['LSET', key, index, marker],
      ['LREM', key, index * 2 > window.listLength ? -1 : 1, marker],
    ];
  }
  if (index === 0) return [['LPUSH', key, value]];
  if (index === window.listLength) return [['RPUSH', key, value]];
  // The marker takes the index of a neighbor, whose value is then written back.
  const successor = window.items[window.offset];
  const neighbor = successor ?? window.items[window.offset - 1];
  if (!neighbor || neighbor.excerpt) return undefined;
  const neighborIndex = successor ? index : index - 1;
  const [first, second] = successor
    ? [value, neighbor.value]
    : [neighbor.value, value];
  return [
    ['LSET', key, neighborIndex, marker],
    ['LINSERT', key, 'AFTER', marker, second],
    ['LSET', key, neighborIndex, first],
  ];
}

/**
 * Writes only if the window is unchanged, or if all of it occurs exactly once
 * within a margin of its distance to either end. That covers the pushes and
 * pops of one round trip. Returns its start and the list's length, or nil.
 * An ACL can refuse a command halfway, so the marker is then replaced again.
 */
const WRITE_SCRIPT = `
local key, action, value, marker = KEYS[1], ARGV[1], ARGV[2], ARGV[3]
local start, offset, expectedLength = tonumber(ARGV[4]), tonumber(ARGV[5]), tonumber(ARGV[6])
local margin, byteLimit = tonumber(ARGV[7]), tonumber(ARGV[8])
local size, length = #ARGV - 8, redis.call('LLEN', key)
${DIGEST_FUNCTION}
local fingerprints, readBytes = {}, 0
local function isWindowAt(first)
  if first < 0 or first + size > length then return false end
  for i = 1, size do
    local index = first + i - 1
    if not fingerprints[index] and readBytes <= byteLimit then
      local item = redis.call('LINDEX', key, index)
      fingerprints[index], readBytes = #item .. ':' .. getDigest(item), readBytes + #item
    end
    if fingerprints[index] ~= ARGV[8 + i] then return false end
  end
  return true
end
local function findWindow()
  if length == expectedLength and isWindowAt(start) then return start end
  local found = false
  for _, center in ipairs({start, start + length - expectedLength}) do
    for first = center - margin, center + margin do
      if first ~= found and isWindowAt(first) then
        if found then return false end
        found = first
      end
    end
  end
  return readBytes <= byteLimit and found
end
local found = findWindow()
local index = found and found + offset
local function callOrRestore(original, ...)
  local reply = redis.pcall(...)
  if type(reply) == 'number' then return false end
  redis.call('LSET', key, index, original)
  return reply
end
local failure
if not found then
elseif action == 'set' then
  redis.call('LSET', key, index, value)
elseif action == 'remove' then
  local removed = redis.call('LINDEX', key, index)
  redis.call('LSET', key, index, marker)
  failure = callOrRestore(removed, 'LREM', key, index * 2 > length and -1 or 1, marker)
elseif index == length then
  redis.call('RPUSH', key, value)
else
  local successor = redis.call('LINDEX', key, index)
  redis.call('LSET', key, index, marker)
  failure = callOrRestore(successor, 'LINSERT', key, 'AFTER', marker, successor)
  if not failure then redis.call('LSET', key, index, value) end
end
if readBytes > ${GARBAGE_BYTE_LIMIT} then collectgarbage() end
return failure or found and {found, length}`;

/** Checks and writes in one command, so that no push can come between. */
export function createWriteScript(
  key: ByteString,
  window: ListWindow,
  { action, value }: ListWrite,
): Command {
  const { start, offset, listLength, items } = window;
  const byteLimit = 2 * countItemBytes(items) + MAX_READ_BYTE_COUNT;
  return createScriptCommand('EVAL', WRITE_SCRIPT, key, [
    ...[action, value ?? '', createMarker()],
    ...[start, offset, listLength, getMargin(window), byteLimit],
    ...items.map((item) => `${getByteCount(item)}:${getDigest(item)}`),
  ]);
}

import { EMPTY_BYTES, type ByteString } from '../../bytes/byteString';
import {
  createScriptCommand,
  type ScriptCommandName,
} from '../../connection/ScriptAccess';
import {
  expectArray,
  expectBytesArray,
  expectNumber,
  expectOptionalBytes,
  type RespReply,
} from '../../resp/reply';
import {
  BUCKET_SIZE,
  COUNT_COMMAND_NAMES,
  DIGEST_END_BYTE_COUNT,
  EXCERPT_BYTE_COUNT,
  isScanned,
  MAX_PART_ROW_COUNT,
  MAX_READ_BYTE_COUNT,
  PART_BYTE_LIMIT,
  type Row,
  type RowRead,
  type RowRequest,
  WHOLE_ROW_BYTE_LIMIT,
} from './Row';

/** An excerpt of a stream entry keeps its ID and this many fields. */
const EXCERPT_PAIR_COUNT = 6;
/** As many small elements as a script reads and searches in 2 to 3 ms. */
const MAX_SCRIPT_ROW_COUNTS = {
  hash: 500,
  list: 500,
  set: 1000,
  zset: 750,
  stream: 250,
};
/** A script copies an element to shorten it, at 1 to 2 ms for each MB. It asks before a larger step. */
const MAX_STEP_BYTE_COUNT = 8 * 1024 * 1024;
/** Below this, the server's incremental collection is soon enough. */
export const GARBAGE_BYTE_LIMIT = 128 * 1024;

export const DIGEST_FUNCTION = `
local function getDigest(value)
  local size = ${DIGEST_END_BYTE_COUNT}
  if #value > 2 * size then value = value:sub(1, size) .. value:sub(-size) end
  return redis.sha1hex(value)
end`;

/** Adds a row to the reply: whole, or as `{byteCount, digest, match, values}`. */
const ADD_ROW_FUNCTION = `
local rows, scanned, readBytes, sentBytes = {}, 0, 0, 0
local function addRow(row)
  local first, size, match = math.min(#row, 2), 0, 1
  for i = first, #row do size = size + #row[i] end
  scanned, readBytes = scanned + 1, readBytes + size + (first - 1) * #row[1]
  if filter ~= '' then
    match = size > ${MAX_READ_BYTE_COUNT} and -1 or 0
    for i = keyType == 'zset' and 2 or 1, #row do
      if match == 0 and row[i]:lower():find(filter, 1, true) then match = 1 end
    end
    if match == 0 and keyType ~= 'list' then return end
  end
  local limit = sentBytes < ${PART_BYTE_LIMIT} and wholeLimit or ${EXCERPT_BYTE_COUNT}
  local digest = size > limit and getDigest(row[#row])
  if digest and digest ~= wholeDigest then
    local values = {row[1]}
    for i = first, math.min(#row, ${1 + 2 * EXCERPT_PAIR_COUNT}) do values[i] = row[i]:sub(1, ${EXCERPT_BYTE_COUNT}) end
    row = {size, digest, match, values}
  else
    sentBytes = sentBytes + size
  end
  rows[#rows + 1] = row
end`;

/**
 * Each `readStep` reads as few elements as its command allows, since their
 * sizes are unknown, and returns the next position or false at the end.
 */
const STEP_FUNCTIONS: Record<RowRequest['type'], string> = {
  // NOVALUES and HSTRLEN leave a large value unread, and also bound a compact hash, which ignores COUNT.
  hash: `
local function readStep(cursor)
  local step = readBytes < scanned * 1024 and 10 or 1
  local reply = hasNoValues and redis.call('HSCAN', key, cursor or 0, 'COUNT', step, 'NOVALUES')
    or redis.call('HSCAN', key, cursor or 0, 'COUNT', 1)
  for i = 1, #reply[2], hasNoValues and 1 or 2 do
    local field = reply[2][i]
    local size = hasNoValues and redis.call('HSTRLEN', key, field)
    if not size then
      addRow({field, reply[2][i + 1]})
    elseif size > ${EXCERPT_BYTE_COUNT} and (size > ${MAX_READ_BYTE_COUNT} or readBytes > ${4 * PART_BYTE_LIMIT}) then
      scanned, rows[#rows + 1] = scanned + 1, {size, false, -1, {field, ''}}
    else
      addRow({field, redis.call('HGET', key, field)})
    end
  end
  return reply[1] ~= '0' and reply[1]
end`,
  // A seek takes longer far from both ends, so there one call reads more.
  list: `
local function readStep(position)
  local index = tonumber(position or 0)
  if index < 0 then index = math.max(0, total + index) end
  local depth = math.max(0, math.min(index, total - index))
  local step = math.min(count - scanned, 1 + math.floor(depth / 10000))
  local values = redis.call('LRANGE', key, index, index + step - 1)
  for _, value in ipairs(values) do addRow({value}) end
  return index + step < total and tostring(index + step)
end`,
  set: `
local function readStep(cursor)
  local reply = redis.call('SSCAN', key, cursor or 0, 'COUNT', 1)
  for _, member in ipairs(reply[2]) do addRow({member}) end
  return reply[1] ~= '0' and reply[1]
end`,
  zset: `
local function readStep(position)
  local rank = tonumber(position or 0)
  local reply = redis.call(isReversed and 'ZREVRANGE' or 'ZRANGE', key, rank, rank, 'WITHSCORES')
  if reply[1] then addRow({reply[2], reply[1]}) end
  return rank + 1 < total and tostring(rank + 1)
end`,
  stream: `
local function readStep(id)
  local name, first, last = 'XREVRANGE', '+', '-'
  if isReversed then name, first, last = 'XRANGE', '-', '+' end
  local entry = redis.call(name, key, id or first, last, 'COUNT', 1)[1]
  if not entry then return false end
  table.insert(entry[2], 1, entry[1])
  addRow(entry[2])
  return '(' .. entry[1]
end`,
};

/** Most hashes have no field with a TTL, and knowing so saves the round trip that reads them. */
const EXPIRY_CHECK = `
local mayExpire, fields = 1, {}
for i, row in ipairs(rows) do fields[i] = type(row[1]) == 'number' and row[4][1] or row[1] end
if #fields == 0 then
  mayExpire = 0
elseif hasNoValues and #fields <= ${2 * MAX_PART_ROW_COUNT} then
  local ttls = redis.pcall('HTTL', key, 'FIELDS', #fields, unpack(fields))
  if not ttls.err and math.max(unpack(ttls)) < 0 then mayExpire = 0 end
end`;

/** Redis 8 counts a script's garbage toward maxmemory, so the script frees it before the next command. */
function createScript(type: RowRequest['type']): string {
  return `
local key, keyType = KEYS[1], '${type}'
local position, count = ARGV[1] ~= '' and ARGV[1], tonumber(ARGV[2])
local isReversed, filter = ARGV[3] == '1', ARGV[4]:lower()
local wholeLimit, wholeDigest = tonumber(ARGV[5]), ARGV[6]
local total = redis.call('${COUNT_COMMAND_NAMES[type]}', key)
local hasNoValues = keyType == 'hash' and not redis.pcall('HSCAN', key, 0, 'COUNT', 1, 'NOVALUES').err
if ARGV[7] ~= '1' and total > 0 and not hasNoValues then
  local usage = redis.pcall('MEMORY', 'USAGE', key)
  local stepBytes = type(usage) == 'number' and usage / total * math.min(total, ${isScanned(type) ? BUCKET_SIZE : 1})
  if stepBytes and stepBytes > ${MAX_STEP_BYTE_COUNT} then return {total, 0, position, {}, 0, stepBytes} end
end
${DIGEST_FUNCTION}${ADD_ROW_FUNCTION}${STEP_FUNCTIONS[type]}
local stepCount = 0
repeat
  position, stepCount = readStep(position), stepCount + 1
until not position or math.max(scanned, stepCount) >= count or readBytes >= ${PART_BYTE_LIMIT}
if readBytes > ${GARBAGE_BYTE_LIMIT} then collectgarbage() end
${type === 'hash' ? EXPIRY_CHECK : 'local mayExpire = 0'}
return {total, scanned, position, rows, mayExpire}`.replace(/\n +/g, '\n');
}

function parseRow(reply: RespReply): Row {
  const [byteCount, digest, match, values] = expectArray(reply);
  if (typeof byteCount !== 'number') return { values: expectBytesArray(reply) };
  return {
    values: expectBytesArray(values),
    excerpt: {
      byteCount,
      digest: expectOptionalBytes(digest) ?? undefined,
      isMatch: match === -1 ? undefined : match === 1,
    },
  };
}

/** Reads one element at a time inside the server, so the bounds hold whatever the key's estimated size. */
export function createScriptRead(
  commandName: ScriptCommandName,
  key: ByteString,
  request: RowRequest,
): RowRead {
  const command = createScriptCommand(
    commandName,
    createScript(request.type),
    key,
    [
      request.position ?? '',
      Math.min(request.count, MAX_SCRIPT_ROW_COUNTS[request.type]),
      request.isReversed ? 1 : 0,
      request.filter ?? EMPTY_BYTES,
      request.wholeByteLimit ?? WHOLE_ROW_BYTE_LIMIT,
      request.wholeDigest ?? '',
      request.isLargeReadAllowed ? 1 : 0,
    ],
  );
  return {
    commands: [command],
    parseReplies([reply]) {
      const [totalCount, scannedCount, next, rows, mayExpire, largeRead] =
        expectArray(reply);
      const position = expectOptionalBytes(next) ?? undefined;
      const isLarge = typeof largeRead === 'number';
      return {
        rows: expectArray(rows).map(parseRow),
        nextCursor: position !== undefined || isLarge ? { position } : null,
        totalCount: expectNumber(totalCount),
        scannedCount: expectNumber(scannedCount),
        hasNoExpiries: mayExpire === 0,
        largeReadByteCount: isLarge ? largeRead : undefined,
      };
    },
  };
}

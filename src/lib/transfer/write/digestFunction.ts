/** The largest key whose digest a script computes in a few milliseconds. */
export const MAX_DIGESTED_BYTE_COUNT = 64 * 1024;

/**
 * Defines `getDigest(key)` for a script, which changes with the content of an
 * existing key. DUMP lists a hash or a set in an order that a read can change.
 */
export const DIGEST_FUNCTION = `
local function getDigest(key)
  local keyType, rows = redis.call('TYPE', key).ok, {}
  if keyType == 'hash' then
    local items = redis.call('HGETALL', key)
    for i = 2, #items, 2 do rows[i / 2] = redis.sha1hex(#items[i] .. ':' .. items[i] .. items[i - 1]) end
  elseif keyType == 'set' then
    for i, member in ipairs(redis.call('SMEMBERS', key)) do rows[i] = redis.sha1hex(member) end
  else
    rows[1] = redis.call('DUMP', key)
  end
  table.sort(rows)
  return redis.sha1hex(keyType .. tostring(redis.call('PTTL', key) < 0) .. table.concat(rows))
end`;

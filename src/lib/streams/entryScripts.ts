import { GARBAGE_BYTE_LIMIT } from '../values/rows/rowScript';

/** Lua that reads entries of the stream `KEYS[1]`, and adds their sizes to `readBytes`. */
export const ENTRY_CHECK_FUNCTIONS = `
local readBytes = 0
local function measureEntry(entry)
  for _, part in ipairs(entry[2]) do readBytes = readBytes + #part + 16 end
end
local function hasEntry(id)
  local entry = redis.call('XRANGE', KEYS[1], id, id)[1]
  if entry then measureEntry(entry) end
  return entry ~= nil
end
local function freeGarbage()
  if readBytes > ${GARBAGE_BYTE_LIMIT} then collectgarbage() end
end`;

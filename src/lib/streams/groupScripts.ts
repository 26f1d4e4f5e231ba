/**
 * Consumers go on reading during a round trip, so each script checks and writes
 * in one step. It takes the group's name, and returns a refusal or false, the
 * pending count that it checked, and the group's earlier position.
 */
const FIND_GROUP = `
local function findRecord(records, name)
  for _, record in ipairs(records) do
    if record[2] == name then
      local fields = {}
      for i = 1, #record, 2 do fields[record[i]] = record[i + 1] end
      return fields
    end
  end
end
local key = KEYS[1]
local group = findRecord(redis.call('XINFO', 'GROUPS', key), ARGV[1])
if not group then return {'groupMissing', 0, ''} end
local pendingCount, position = group.pending, group['last-delivered-id']
local function createReply(refusal) return {refusal, pendingCount, position} end`;

export type GroupRefusal =
  'groupMissing' | 'consumerMissing' | 'morePending' | 'positionPassed';

/** Also takes the confirmed pending count. */
export const DELETE_GROUP_SCRIPT = `${FIND_GROUP}
if pendingCount > tonumber(ARGV[2]) then return createReply('morePending') end
redis.call('XGROUP', 'DESTROY', key, group.name)
return createReply(false)`;

/** Also takes the consumer's name and its confirmed pending count. */
export const DELETE_CONSUMER_SCRIPT = `${FIND_GROUP}
local consumer = findRecord(redis.call('XINFO', 'CONSUMERS', key, group.name), ARGV[2])
if not consumer then return createReply('consumerMissing') end
pendingCount = consumer.pending
if pendingCount > tonumber(ARGV[3]) then return createReply('morePending') end
redis.call('XGROUP', 'DELCONSUMER', key, group.name, consumer.name)
return createReply(false)`;

/** Also takes the target ID and the direction. IDs compare as padded text, since a Lua number holds only 53 bits. */
export const MOVE_GROUP_SCRIPT = `${FIND_GROUP}
local function padId(id)
  return (id:gsub('%d+', function(part) return ('0'):rep(20 - #part) .. part end))
end
if ARGV[3] == 'forward' and padId(position) > padId(ARGV[2]) then return createReply('positionPassed') end
redis.call('XGROUP', 'SETID', key, group.name, ARGV[2])
return createReply(false)`;

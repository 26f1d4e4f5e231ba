import { RETRYABLE_VERSIONS } from './layout';

/** The queue's keys that the script takes, in order. The jobs' keys follow. */
export const RETRY_KEY_SUFFIXES = [
  'meta',
  'failed',
  'wait',
  'paused',
  'active',
  'prioritized',
  'pc',
  'marker',
  'events',
];

const DEFAULT_MAX_EVENT_COUNT = 10_000;

/**
 * A script that fails keeps its earlier writes, so everything that could stop
 * it is checked first: the version, each key's type and the user's permissions.
 * Before Redis 7, each write that follows a job's first is tried in a form that
 * changes nothing.
 */
const CHECK_QUEUE = `
local meta, failed, wait, paused, active, prioritized, counter, marker, events = unpack(KEYS, 1, 9)
local version, isPaused, concurrency, maxEvents =
  unpack(redis.call('HMGET', meta, 'version', 'paused', 'concurrency', 'opts.maxLenEvents'))
local major = version and version:match('^bullmq:(%d+)%.')
if ${RETRYABLE_VERSIONS.map((major) => `major ~= '${major}'`).join(' and ')} then return 'unknownVersion' end
if not tonumber(concurrency or 0) or not (maxEvents or '0'):find('^%d+$') then return 'unknownLayout' end
for i, expected in ipairs({'hash', 'zset', 'list', 'list', 'list', 'zset', 'string', 'zset', 'stream'}) do
  local actual = redis.call('TYPE', KEYS[i]).ok
  if actual ~= expected and actual ~= 'none' then return 'unknownLayout' end
end
local list = isPaused and major == '5' and paused or wait
if redis.acl_check_cmd then
  for _, command in ipairs({
    {'LPUSH', list, ''}, {'RPUSH', list, ''}, {'INCR', counter}, {'ZADD', prioritized, '0', ''}, {'ZREM', failed, ''},
    {'HDEL', KEYS[10], ''}, {'ZADD', marker, '0', ''}, {'XADD', events, '*', '', ''},
  }) do
    if not redis.acl_check_cmd(unpack(command)) then return 'retryDenied' end
  end
else
  redis.call('ZREM', failed, '')
  redis.call('HDEL', meta, '')
  redis.call('ZADD', marker, 'XX', 0, '')
  redis.call('XADD', events .. ':absent', 'NOMKSTREAM', '*', '', '')
end
local shouldWake = not isPaused and not (concurrency and redis.call('LLEN', active) >= tonumber(concurrency))`;

/** Reads only, and returns what becomes of the job, with its priority and whether it runs first. */
const INSPECT_JOB_FUNCTION = `
local function inspectJob(key, id, failedAt)
  if tonumber(redis.call('ZSCORE', failed, id) or '') ~= tonumber(failedAt) then return 'skipped' end
  local fields = redis.pcall('HMGET', key, 'opts', 'priority', 'parentKey', 'parent')
  if fields.err or not fields[1] then return 'unknownJob' end
  if fields[3] or fields[4] then return 'hasParent' end
  if redis.call('EXISTS', key .. ':dependencies', key .. ':unsuccessful') > 0 then return 'hasChildren' end
  local isJson, options = pcall(cjson.decode, fields[1])
  local priority = tonumber(fields[2] or 0)
  if not isJson or type(options) ~= 'table' or not priority then return 'unknownJob' end
  return 'retried', priority, options.lifo == true
end`;

/**
 * Takes an ID and a `failedAt` for each job. Returns one outcome for each, or
 * one refusal for the whole queue. Workers take from the right of the list, and
 * a prioritized job's score is its priority above a 32-bit counter.
 */
export const RETRY_SCRIPT = `${CHECK_QUEUE}${INSPECT_JOB_FUNCTION}
local jobs, outcomes = {}, {}
for i = 1, #ARGV / 2 do
  local key, id = KEYS[9 + i], ARGV[2 * i - 1]
  local outcome, priority, isLifo = inspectJob(key, id, ARGV[2 * i])
  if outcome == 'retried' and jobs[id] then outcome = 'skipped' end
  if outcome == 'retried' then
    jobs[id], jobs[#jobs + 1] = true, {key = key, id = id, priority = priority, isLifo = isLifo}
  end
  outcomes[i] = outcome
end
for _, job in ipairs(jobs) do
  if job.priority > 0 then
    redis.call('ZADD', prioritized, job.priority * 2 ^ 32 + redis.call('INCR', counter) % 2 ^ 32, job.id)
  else
    redis.call(job.isLifo and 'RPUSH' or 'LPUSH', list, job.id)
  end
  redis.call('ZREM', failed, job.id)
  redis.call('HDEL', job.key, 'failedReason', 'processedOn', 'finishedOn')
  redis.call('XADD', events, 'MAXLEN', '~', maxEvents or ${DEFAULT_MAX_EVENT_COUNT}, '*', 'event', 'waiting', 'jobId', job.id, 'prev', 'failed')
end
if shouldWake and #jobs > 0 then redis.call('ZADD', marker, 0, '0') end
return outcomes`;

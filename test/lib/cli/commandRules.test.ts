import {
  EMPTY_CATALOG,
  findRoutingKey,
  parseCommandCatalog,
} from '../../../src/lib/cli/commandCatalog';
import {
  assertCommandAllowed,
  findRiskyCommandName,
  getBlockingTimeoutMs,
  isWriteCommand,
} from '../../../src/lib/cli/commandRules';
import { parseCommandLine as parse } from '../../../src/lib/cli/parseCommandLine';
import { openTestCli } from '../../support/openTestCli';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

test.each([
  ['subscribe a', 'cli.subscribeRefused'],
  ['PSUBSCRIBE *', 'cli.subscribeRefused'],
  ['SSUBSCRIBE a', 'cli.subscribeRefused'],
  ['UNSUBSCRIBE', 'cli.subscribeRefused'],
  ['PUNSUBSCRIBE', 'cli.subscribeRefused'],
  ['SUNSUBSCRIBE', 'cli.subscribeRefused'],
  ['"Monitor"', 'cli.monitorRefused'],
  ['SYNC', 'cli.replicationRefused'],
  ['PSYNC ? -1', 'cli.replicationRefused'],
  ['REPLCONF ACK 0', 'cli.replicationRefused'],
  ['client reply off', 'cli.clientReplyRefused'],
  ['CLIENT "REPLY\\x00" SKIP', 'cli.clientReplyRefused'],
  ['SCRIPT DEBUG YES', 'cli.scriptDebugRefused'],
  ['HELLO 3 AUTH user password', 'cli.resp3Refused'],
  ['BLPOP a 0', 'cli.blocksForever'],
  ['BRPOP a 0.0', 'cli.blocksForever'],
  ['XREAD BLOCK 0 STREAMS s $', 'cli.blocksForever'],
  ['BLMOVEM a b LEFT LEFT 0', 'cli.blocksForever'],
  ['BLMOVEM a b LEFT LEFT 0 COUNT 2 BULK', 'cli.blocksForever'],
  ['BZMOVE a b MIN 0', 'cli.blocksForever'],
  ['BLPOP a 0.0001', 'cli.blocksForever'],
  ['WAIT 1 0', 'cli.blocksForever'],
  ['blpop a 30.5', 'cli.blocksTooLong'],
  ['WAITAOF 0 1 30001', 'cli.blocksTooLong'],
])('refuses %s with %s', (line, code) => {
  expect(() => assertCommandAllowed(parse(line))).toThrow(
    expect.objectContaining({ code }),
  );
});

test.each(['BLPOP a 30', 'HELLO 2', 'GET subscribe', 'CLIENT LIST'])(
  'allows %s',
  (line) => {
    expect(() => assertCommandAllowed(parse(line))).not.toThrow();
  },
);

test.each([
  ['BRPOPLPUSH a b 2', 2000],
  ['BLMOVE a b LEFT RIGHT 0.5', 500],
  ['BZPOPMIN a b 3', 3000],
  ['BLMPOP 4 1 a LEFT COUNT 0', 4000],
  ['BZMPOP 5 1 a MIN', 5000],
  ['XREAD COUNT 1 block 600 STREAMS s 0', 600],
  ['XREAD STREAMS block 0', 0],
  ['XREADGROUP GROUP block 0 STREAMS s >', 0],
  ['XREADGROUP GROUP streams c BLOCK 700 STREAMS s >', 700],
  ['BLPOP list', 0],
  ['LPOP a 0', 0],
])('finds that %s blocks for %d ms', (line, timeoutMs) => {
  expect(getBlockingTimeoutMs(parse(line))).toBe(timeoutMs);
});

test.each([
  ['flushdb', 'FLUSHDB'],
  ['FlushAll ASYNC', 'FLUSHALL'],
  ['"\\x46LUSHALL"', 'FLUSHALL'],
  ['shutdown nosave', 'SHUTDOWN'],
  ['keys *', 'KEYS'],
  ['DEBUG SLEEP 1', 'DEBUG'],
  ['GET flushdb', undefined],
])('finds that the risky command in %s is %s', (line, name) => {
  expect(findRiskyCommandName(parse(line))).toBe(name);
});

test.each([
  ['SET a 1', true],
  ['GETDEL a', true],
  ['EVAL "return 1" 0', true],
  ['PUBLISH a b', true],
  ['SCRIPT FLUSH', true],
  ['EXEC', true],
  ['CONFIG SET maxmemory 0', true],
  ['CLIENT KILL ID 1', true],
  ['ACL LOG RESET', true],
  ['UNKNOWN.COMMAND a', true],
  ['MEMORY PURGE', true],
  ['ACL LOG', false],
  ['ACL LOG 5', false],
  ['HOTKEYS GET', false],
  ['CLUSTER SLOT-STATS SLOTSRANGE 0 1', false],
  ['JSON.DEBUG MEMORY a', false],
  ['geopos a b', false],
  ['OBJECT ENCODING a', false],
  ['config get *', false],
  ['INFO', false],
  ['SELECT 1', false],
])('classifies %s as a write: %s', async (line, isWrite) => {
  const { catalog } = await openTestCli(server);

  expect(isWriteCommand(parse(line), catalog)).toBe(isWrite);
});

test.each([
  ['KEYDB.NHSET a b', true],
  ['FT.CONFIG SET TIMEOUT 1', true],
  ['FT.ALIASADD a b', true],
  ['FT.DICTADD a b', true],
  ['FT.DROPINDEX a', true],
  ['FT.CONFIG GET *', false],
  ['FT.SEARCH a *', false],
])('classifies %s, flagged readonly, as a write: %s', (line, isWrite) => {
  const args = parse(line);
  const catalog = parseCommandCatalog([[args[0], -1, ['readonly'], 0, 0, 0]]);

  expect(isWriteCommand(args, catalog)).toBe(isWrite);
});

test.each([
  ['GET a', false],
  ['DEL a', true],
])('classifies the EXEC of %s as a write: %s', (line, isWrite) => {
  expect(isWriteCommand(parse('EXEC'), EMPTY_CATALOG, [parse(line)])).toBe(
    isWrite,
  );
});

test('recognizes common reads on a server that denies COMMAND', async () => {
  const { catalog } = await openTestCli(
    server,
    await server.createUser('~* +@read'),
  );

  expect(catalog).toBe(EMPTY_CATALOG);
  expect(isWriteCommand(parse('HGETALL a'), catalog)).toBe(false);
});

test.each([
  ['GET a', 'a'],
  ['OBJECT ENCODING a', 'a'],
  ['BITOP AND a b', 'a'],
  ['EVAL script 1 a b', 'a'],
  ['EVAL script 0 a', undefined],
  ['ZUNION 2 a b', 'a'],
  ['XREAD COUNT 1 STREAMS a b 0 0', 'a'],
  ['DBSIZE', undefined],
])('routes %s by the key %s', async (line, key) => {
  const { catalog } = await openTestCli(server);

  expect(findRoutingKey(parse(line), catalog)).toBe(key);
});

import { runCommand } from '../../../src/lib/resp/CommandRunner';
import { REPLY_TIMEOUT_MS, RespClient } from '../../../src/lib/resp/RespClient';
import { MAX_REPLY_BYTES } from '../../../src/lib/resp/RespDecoder';
import { toWriteFailure } from '../../../src/lib/write/WriteOutcome';
import { ScriptedTransport } from '../../fakes/ScriptedTransport';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createClient(replies = []) {
  const transport = new ScriptedTransport({ replies });
  return { transport, client: new RespClient(transport) };
}

const settleCode = (promise) => promise.catch((error) => error.code);

test('commands of one tick leave in one write and get their own replies', async () => {
  const { client, transport } = createClient([':1\r\n', ':2\r\n']);

  const replies = await Promise.all([
    runCommand(client, ['A']),
    runCommand(client, ['B']),
  ]);

  expect(replies).toEqual([1, 2]);
  expect(transport.writes).toHaveLength(1);
});

test('nothing is written while a SCAN is unanswered', async () => {
  const { client, transport } = createClient([
    { reply: '*0\r\n', delayMs: 100 },
    ':1\r\n',
  ]);
  void client.runBatch([['SCAN', '0']]);
  void client.runBatch([['DBSIZE']]);

  await jest.advanceTimersByTimeAsync(99);
  expect(transport.commands).toEqual([['SCAN', '0']]);
  await jest.advanceTimersByTimeAsync(1);
  expect(transport.commands).toEqual([['SCAN', '0'], ['DBSIZE']]);
});

test('other callers wait while a task holds the socket', async () => {
  const { client, transport } = createClient(() => '+OK\r\n');

  await Promise.all([
    client.runExclusive(async (runner) => {
      await runner.runBatch([['MULTI']]);
      await runner.runBatch([['EXEC']]);
    }),
    client.runBatch([['PING']]),
  ]);

  expect(transport.commands.flat()).toEqual(['MULTI', 'EXEC', 'PING']);
});

test('a timeout closes the socket, so a late reply reaches nobody', async () => {
  const { client, transport } = createClient([
    { reply: ':1\r\n', delayMs: REPLY_TIMEOUT_MS * 2 },
  ]);
  const slowOutcome = settleCode(client.runBatch([['A']]));

  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS * 3);

  expect(await slowOutcome).toBe('connection.replyTimeout');
  expect(transport.isClosed).toBe(true);
});

test('a reply that keeps arriving does not time out', async () => {
  const { client, transport } = createClient([{ silence: true }]);
  const reply = runCommand(client, ['GET']);

  for (const chunk of ['$2\r\n', 'a', 'b\r\n']) {
    await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS - 1);
    transport.emitData(chunk);
  }

  expect(await reply).toBe('ab');
});

test('a drop tells sent commands from unsent ones', async () => {
  const { client } = createClient([{ drop: true }]);

  const codes = await Promise.all([
    settleCode(client.runBatch([['SCAN', '0']])),
    settleCode(client.runBatch([['SET', 'k', 'v']])),
  ]);

  expect(codes).toEqual(['connection.lost', 'connection.notConnected']);
});

test('a reply without a request closes the socket', () => {
  const { client, transport } = createClient();

  transport.emitData(':1\r\n');

  expect(client.failure.code).toBe('connection.unexpectedReply');
});

test('text that is not encoded as bytes is refused, not corrupted', async () => {
  const { client, transport } = createClient();

  await expect(client.runBatch([['SET', 'k', '€']])).rejects.toThrow('UTF-8');
  expect(transport.writes).toEqual([]);
});

test('a listener that throws closes the socket, so no reply is decoded twice', async () => {
  const { client, transport } = createClient();
  client.pushHandler = jest
    .fn()
    .mockReturnValueOnce(false)
    .mockImplementation(() => {
      throw new TypeError('Listener failed');
    });
  void client.runBatch([['A']]);
  const outcome = settleCode(client.runBatch([['B']]));
  await jest.advanceTimersByTimeAsync(0);

  expect(() => transport.emitData(':1\r\n$-1\r\n')).toThrow(TypeError);

  expect(transport.isClosed).toBe(true);
  expect(await outcome).toBe('connection.lost');
});

test('a write behind an oversized reply has an unknown outcome', async () => {
  const { client } = createClient([`$${MAX_REPLY_BYTES + 1}\r\n`]);
  void settleCode(client.runBatch([['GET', 'big']]));

  const failure = client.runBatch([['INCR', 'n']]).catch(toWriteFailure);

  expect(await failure).toMatchObject({
    status: 'unknown',
    error: {
      info: {
        code: 'connection.outcomeUnknown',
        cause: { code: 'connection.replyTooLarge' },
      },
    },
  });
});

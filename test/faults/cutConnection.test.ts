import {
  type Direction,
  type LinkProxy,
  startLinkProxy,
} from '../../dev/server/startLinkProxy';
import type { Session } from '../../src/lib/connection/Session';
import { runCommand } from '../../src/lib/resp/CommandRunner';
import type { Writer } from '../../src/lib/write/Writer';
import { applyWrite } from '../support/applyWrite';
import { openTestSession } from '../support/openTestSession';
import { setUpServer } from '../support/setUpServer';
import { COUNTER_KEY, incrementCounter, readCounter } from './incrementCounter';

const server = setUpServer();
let proxy: LinkProxy;

beforeAll(async () => {
  proxy = await startLinkProxy(server);
});
afterAll(() => proxy.stop());

/**
 * Runs `exchange` once per byte that it moves in `direction`, cut before that
 * byte. Returns each distinct `<outcome> -> <counter after a reconnect>`, in
 * order of offset.
 */
async function cutAtEveryOffset(
  direction: Direction,
  exchange: (session: Session) => Promise<string>,
): Promise<string[]> {
  const { session } = await openTestSession(proxy);
  await server.run('SET', COUNTER_KEY, 0);
  const startOffset = proxy.getByteCount(direction);
  await exchange(session);
  const byteCount = proxy.getByteCount(direction) - startOffset;

  const results = new Set<string>();
  for (let offset = 0; offset < byteCount; offset++) {
    await server.run('SET', COUNTER_KEY, 0);
    proxy.cutAfter(direction, offset);
    const outcome = await exchange(session);
    await session.connect();
    results.add(`${outcome} -> ${await readCounter(session)}`);
  }
  return [...results];
}

/** Three callers share one write. Resolves to the reply or error code of each. */
async function sendPipeline(writer: Writer): Promise<string> {
  const runner = writer.session.main.forKey(COUNTER_KEY);
  const outcomes = [
    runCommand(runner, ['ECHO', 'first']),
    writer.send([COUNTER_KEY], () => runCommand(runner, ['INCR', COUNTER_KEY])),
    runCommand(runner, ['ECHO', 'last']),
  ].map((reply) => reply.catch((error) => error.code));
  return (await Promise.all(outcomes)).join(', ');
}

const runPipeline = (session: Session) => applyWrite(session, sendPipeline);

describe('a pipeline', () => {
  test('cut in its request gives each caller its own reply or an error', async () => {
    expect(await cutAtEveryOffset('request', runPipeline)).toEqual([
      'connection.lost, connection.outcomeUnknown, connection.lost -> 0',
      'first, connection.outcomeUnknown, connection.lost -> 0',
      'first, 1, connection.lost -> 1',
    ]);
  });

  test('cut in its reply gives no caller a partial reply, and writes once', async () => {
    expect(await cutAtEveryOffset('reply', runPipeline)).toEqual([
      'connection.lost, connection.outcomeUnknown, connection.lost -> 1',
      'first, connection.outcomeUnknown, connection.lost -> 1',
      'first, 1, connection.lost -> 1',
    ]);
  });
});

describe('a check-and-set', () => {
  test('cut in its requests writes nothing', async () => {
    expect(await cutAtEveryOffset('request', incrementCounter)).toEqual([
      'connection.lost -> 0',
      'connection.outcomeUnknown -> 0',
    ]);
  });

  test('cut in its replies writes nothing, or everything once with an unknown outcome', async () => {
    expect(await cutAtEveryOffset('reply', incrementCounter)).toEqual([
      'connection.lost -> 0',
      'connection.outcomeUnknown -> 11',
    ]);
  });
});

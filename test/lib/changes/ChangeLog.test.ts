import { asBytes } from '../../../src/lib/bytes/byteString';
import { canRevert } from '../../../src/lib/changes/Change';
import { formatChangeReport } from '../../../src/lib/changes/formatChangeReport';
import { runCheckAndSet } from '../../../src/lib/keys/checkAndSet';
import { setKeyTtl } from '../../../src/lib/keys/setKeyTtl';
import { renameKey } from '../../../src/lib/keys/transferKey';
import '../../../src/translations';
import { dropReply } from '../../support/dropReply';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const KEY = asBytes('k');

async function openLog(overrides = {}, byteLimit = undefined) {
  const { session, ...rest } = await openTestSession(server, overrides);
  return { ...rest, ...recordChanges(session, byteLimit) };
}

const sendCommands = (writer, commands, details = {}) => {
  writer.record(details);
  const runner = writer.session.main.forKey(KEY);
  return writer.send([KEY], () => runner.runBatch(commands));
};
const SET = ['SET', KEY, 'v'];
const INVALID_SET = ['SET', KEY, 'v', 'EX', 'never'];

describe('the entry of a write', () => {
  test('exists although the write records nothing', async () => {
    const { write, log, connection } = await openLog({ dbIndex: 3 });

    await write(sendCommands, [SET]);

    expect(log.list()).toMatchObject([
      {
        title: 'Write',
        connection,
        dbIndex: 3,
        keys: [KEY],
        status: 'applied',
      },
    ]);
  });

  test('is listed as running until the task ends', async () => {
    const { write, log } = await openLog();

    const { result } = await write(async (writer) => {
      await sendCommands(writer, [SET]);
      return log.list()[0].status;
    });

    expect(result).toBe('running');
  });

  test('does not exist if nothing was sent', async () => {
    const { write, log } = await openLog({ isReadOnly: true });

    await write(sendCommands, [SET]);

    expect(log.list()).toEqual([]);
  });

  test.each([
    [[SET, INVALID_SET], 'partial'],
    [[INVALID_SET], 'notApplied'],
  ])('with the replies to %j is %s', async (commands, expectedStatus) => {
    const { write } = await openLog();

    const { change } = await write(sendCommands, commands);

    expect(change).toMatchObject({ status: expectedStatus, error: {} });
  });

  test.each([
    [{ applied: 2, skipped: 1 }, 'applied'],
    [{ applied: 2, failed: 1 }, 'partial'],
    [{ applied: 2, notRun: 1 }, 'partial'],
    [{ applied: 2, unknown: 1 }, 'unknown'],
    [{ skipped: 2 }, 'unchanged'],
  ])('with the counts %j is %s', async (counts, expectedStatus) => {
    const { write } = await openLog();

    const { change } = await write(sendCommands, [SET], { counts });

    expect(change.status).toBe(expectedStatus);
  });

  test.each(['watched', 'none'])(
    'is partial if an edit with the isolation %s fails halfway',
    async (isolation) => {
      const { write } = await openLog();
      const planWrites = () => [SET, INVALID_SET];
      const edit = { key: KEY, expectedType: 'none', reads: [], planWrites };

      const { change } = await write(runCheckAndSet, edit, isolation);

      expect(change.status).toBe('partial');
    },
  );

  test('is applied if an edit recovers from a refused attempt', async () => {
    const { write } = await openLog();

    const { change } = await write(runCheckAndSet, {
      key: KEY,
      expectedType: 'none',
      reads: [],
      planWrites: () => [INVALID_SET],
      recover: (writer) => sendCommands(writer, [SET]),
    });

    expect(change.status).toBe('applied');
  });

  test('is unknown if the task ignores a lost reply', async () => {
    const { write, recorder } = await openLog();

    const { change } = await dropReply(
      recorder,
      'SET',
      () => write((writer) => sendCommands(writer, [SET]).catch(() => {})),
      () => server.run('EXISTS', KEY),
    );

    expect(change.status).toBe('unknown');
  });
});

describe('the byte limit', () => {
  const revert = { run: async () => {} };
  const writeCopy = (write, byteCount) =>
    write(sendCommands, [SET], { before: 'x'.repeat(byteCount), revert });

  test('drops the oldest copy and keeps its entry', async () => {
    const { write, log } = await openLog({}, 100);

    await writeCopy(write, 60);
    await writeCopy(write, 60);

    expect(log.list().map(canRevert)).toEqual([true, false]);
    expect(log.list()[1]).toMatchObject({
      isCopyDropped: true,
      before: undefined,
    });
  });

  test('drops only a copy that can never fit', async () => {
    const { write, log } = await openLog({}, 100);

    await writeCopy(write, 60);
    await writeCopy(write, 101);

    expect(log.list().map(canRevert)).toEqual([false, true]);
  });
});

describe('the revert of a TTL change', () => {
  beforeEach(() => server.run('SET', KEY, 'v', 'EX', 600));

  test.each([60, null])('to %s restores the TTL that remained', async (ttl) => {
    const { write, revert } = await openLog();
    await write(setKeyTtl, KEY, ttl);

    await revert();

    expect(await server.run('TTL', KEY)).toBeGreaterThan(500);
  });

  test('shows a TTL that another client has set since, and keeps it', async () => {
    const { write, revert, questions } = await openLog();
    await write(setKeyTtl, KEY, 60);
    await server.run('PERSIST', KEY);

    await revert(false);

    expect(questions).toMatchObject([{ conflict: { current: 'no expiry' } }]);
    expect(await server.run('TTL', KEY)).toBe(-1);
  });

  test('replaces a newer TTL once the user agrees', async () => {
    const { write, revert } = await openLog();
    await write(setKeyTtl, KEY, 60);
    await server.run('EXPIRE', KEY, 120);

    await revert(true);

    expect(await server.run('TTL', KEY)).toBeGreaterThan(500);
  });

  test('asks first in production', async () => {
    const { write, revert, questions } = await openLog({ group: 'prod' });
    await write(setKeyTtl, KEY, 60);

    const { status } = await revert(false);

    expect([status, questions]).toEqual(['cancelled', [{ kind: 'policy' }]]);
  });
});

describe('a rename', () => {
  const transfer = { source: KEY, target: asBytes('new') };
  beforeEach(() => server.run(...SET));

  test('is reverted by renaming back', async () => {
    const { write, revert } = await openLog();
    await write(renameKey, transfer);

    await revert();

    expect(await server.run('KEYS', '*')).toEqual([KEY]);
  });

  test('is not reverted over a newer key unasked', async () => {
    const { write, revert } = await openLog();
    await write(renameKey, transfer);
    await server.run('SET', KEY, 'newer');

    await revert(false);

    expect(await server.run('MGET', KEY, 'new')).toEqual(['newer', 'v']);
  });

  test('that overwrote a key offers no revert', async () => {
    await server.run('SET', 'new', 'lost');
    const { write } = await openLog();

    const { change } = await write(renameKey, {
      ...transfer,
      shouldOverwrite: true,
    });

    expect(canRevert(change)).toBe(false);
  });

  test('to a name that is taken is listed as no change', async () => {
    await server.run('SET', 'new', 'other');
    const { write } = await openLog();

    expect((await write(renameKey, transfer)).change.status).toBe('unchanged');
  });
});

describe('the report', () => {
  async function createReport(includesValues) {
    const { write, log } = await openLog({ name: 'Sessions' });
    await write(sendCommands, [['NOSUCH', 'token-1']], {
      element: 'token-2',
      before: 'token-3',
      after: '`token-4`\n# x',
      commands: ['SET k token-5'],
    });
    return formatChangeReport(log.list(), { includesValues });
  }

  test('names the connection, key and outcome', async () => {
    expect(await createReport(false)).toContain(
      '- Connection: `Sessions`, db 0\n- Key: `k`\n- Outcome: Not applied',
    );
  });

  test('leaves out values, arguments and messages that repeat them', async () => {
    expect(await createReport(false)).not.toContain('token');
  });

  test('holds a value that the user includes in one code span', async () => {
    expect(await createReport(true)).toContain(
      '- After: `` `token-4`\\n# x ``\n',
    );
  });
});

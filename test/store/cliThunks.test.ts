import { waitUntil } from '../../dev/waitUntil';
import { MAX_STORED_RESPONSE_LENGTH } from '../../src/lib/cli/cliEntry';
import {
  FULL_RESPONSES_LENGTH,
  getHistoryFormat,
  listRecallableLines,
} from '../../src/lib/cli/cliHistory';
import { EMPTY_CATALOG } from '../../src/lib/cli/commandCatalog';
import { parseCommandLine } from '../../src/lib/cli/parseCommandLine';
import { openCli, runCliCommand } from '../../src/store/cliThunks';
import { switchDatabase } from '../../src/store/sessionThunks';
import { applyWrite } from '../support/applyWrite';
import { openTestStore } from '../support/openTestStore';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const HISTORY_KEY = getHistoryFormat('Test server').key;

async function openCliStore(options?: Parameters<typeof openTestStore>[1]) {
  const app = await openTestStore(server, options);
  const { store, session, workspace } = app;
  const runLines = async (...lines: string[]) => {
    store.dispatch(openCli(workspace));
    for (const line of lines) {
      const knownSecrets = await workspace.cli.loadKnownSecrets();
      const parsedLine = { line, args: parseCommandLine(line) };
      await applyWrite(session, (writer) =>
        store.dispatch(
          runCliCommand(workspace, parsedLine, {
            catalog: EMPTY_CATALOG,
            knownSecrets,
            writer,
          }),
        ),
      );
    }
  };
  const getItems = () => store.getState().cli.items;
  const readStoredEntries = async () => {
    store.dispatch(openCli(await app.reopenSession()));
    return getItems().map(({ entry }) => entry);
  };
  return { ...app, runLines, getItems, readStoredEntries };
}

test('stores the newest cliHistorySize commands', async () => {
  const { runLines, readStoredEntries } = await openCliStore({
    settings: { cliHistorySize: 2 },
  });

  await runLines('ECHO 1', 'ECHO 2', 'ECHO 3');

  expect(await readStoredEntries()).toMatchObject([
    { command: 'ECHO 2', response: '"2"' },
    { command: 'ECHO 3', response: '"3"' },
  ]);
});

test('shows the reply but stores nothing if cliHistorySize is 0', async () => {
  const { runLines, getItems, readStoredEntries } = await openCliStore({
    settings: { cliHistorySize: 0 },
  });

  await runLines('PING');

  expect(getItems()).toHaveLength(1);
  expect(await readStoredEntries()).toEqual([]);
});

test('holds all of a reply of 100,000 elements in memory and stores only its start', async () => {
  await server.seedKeys(100_000, (index) => ['RPUSH', 'list', index]);
  const { runLines, getItems } = await openCliStore();

  await runLines('LRANGE list 0 -1');

  const [{ entry, liveReply }] = getItems();
  expect(liveReply?.lineCount).toBe(100_000);
  expect(entry.response).toHaveLength(MAX_STORED_RESPONSE_LENGTH);
});

test('bounds the total size of the stored history', async () => {
  await server.run('SET', 'k', 'x'.repeat(20_000));
  const { runLines, storage } = await openCliStore();

  await runLines(...Array<string>(60).fill('GET k'));

  expect(storage.get(HISTORY_KEY)?.length).toBeLessThan(
    FULL_RESPONSES_LENGTH * 1.2,
  );
});

test('stores neither the connection’s password nor one that was typed earlier', async () => {
  const connection = await server.createUser('~* +@all');
  const { runLines, storage } = await openCliStore({ connection });

  await runLines(
    `SET note "is ${connection.password}"`,
    'GET note',
    'ACL SETUSER ops >hunter2',
    'ECHO hunter2',
  );

  expect(storage.get(HISTORY_KEY)).toContain('is ••••••');
  expect(storage.get(HISTORY_KEY)).not.toMatch(/limited-password|hunter2/);
});

test('recalls a line as it was typed while the session lasts', async () => {
  const { workspace, runLines, getItems } = await openCliStore();
  await runLines('PING', 'PING', 'GTE key');

  const { typedLines } = workspace.cli;

  const entries = getItems().map(({ entry }) => entry);
  expect(listRecallableLines(entries, typedLines)).toEqual(['GTE key', 'PING']);
});

test('reads history only when the CLI opens, and never overwrites one that is unreadable', async () => {
  const { store, storage, runLines } = await openCliStore({
    storageEntries: { [HISTORY_KEY]: '{broken' },
  });
  expect(store.getState().device.storageFailures).toEqual([]);

  await runLines('PING');

  expect(store.getState().device.storageFailures).toMatchObject([
    { key: HISTORY_KEY },
  ]);
  expect(storage.get(HISTORY_KEY)).toBe('{broken');
});

test('keeps the start of a reply with too many elements', async () => {
  const { runLines, getItems } = await openCliStore();

  await runLines('EVAL "local t={} for i=1,300000 do t[i]=1 end return t" 0');

  const [{ entry, liveReply }] = getItems();
  expect(liveReply.lineCount).toBeLessThan(202_000);
  expect(entry.fullReplyByteCount).toBeGreaterThan(1_200_000);
});

test('a write whose reply exceeds the protocol limit has a result', async () => {
  await server.run('SETRANGE', 'big', 135_000_000, 'x');
  const { workspace, context } = await openCliStore();
  const { cli, session } = workspace;

  const outcome = await applyWrite(session, (writer) =>
    cli.runner.runCommand(parseCommandLine('GETDEL big'), {
      catalog: EMPTY_CATALOG,
      writer,
    }),
  );

  expect(outcome.fullReplyByteCount).toBeGreaterThan(135_000_000);
  expect(outcome.reply.length).toBeLessThan(5_000_000);
  expect(context.workspaces.changeLog.list()[0].status).toBe('applied');
});

test('stores the outcome of a command that a switch interrupts', async () => {
  const { runLines, recorder, reopenSession, readStoredEntries } =
    await openCliStore();
  recorder.holdReplies('INCR');
  const running = runLines('INCR n');
  await waitUntil(async () => (await server.run('GET', 'n')) === '1');

  await reopenSession();
  await running;

  expect(await readStoredEntries()).toMatchObject([
    { kind: 'failure', response: expect.stringMatching(/may or may not/) },
  ]);
});

test('says that a switch of database ended an AUTH', async () => {
  const { username, password } = await server.createUser('~* +@all');
  const { store, context, runLines, getItems } = await openCliStore();
  await runLines(`AUTH ${username} ${password}`);

  await store.dispatch(switchDatabase(1));
  store.dispatch(openCli(context.workspaces.active));

  expect(getItems().at(-1).entry.response).toMatch(/ended your AUTH/);
});

test('passes the CLI’s user and database to a batch, without the password', async () => {
  const { username, password } = await server.createUser('~* +@all');
  const { workspace, runLines } = await openCliStore();

  await runLines(`AUTH ${username} ${password}`, 'SELECT 3');

  expect(workspace.cli.prependState('DEL a')).toBe(
    `AUTH ${username} ••••••\nSELECT 3\nDEL a`,
  );
});

test.each([
  [['SET a 1'], { status: 'applied', subject: 'SET', commands: ['SET a 1'] }],
  [['SET a'], { status: 'notApplied' }],
  [['SELECT 2', 'SET a 1'], { dbIndex: 2 }],
  [
    ['MULTI', 'SET a x', 'INCR a', 'EXEC'],
    { status: 'partial', commands: ['SET a x', 'INCR a'] },
  ],
  [[`EVAL "redis.call('SET','a',1) error('x')" 0`], { status: 'unknown' }],
  [
    ['CONFIG SET masterauth hunter2'],
    { commands: ['CONFIG SET masterauth ••••••'] },
  ],
])('lists %j in Changes as %j', async (lines, change) => {
  const { runLines, context } = await openCliStore();

  await runLines(...lines);

  expect(context.workspaces.changeLog.list()).toMatchObject([change]);
});

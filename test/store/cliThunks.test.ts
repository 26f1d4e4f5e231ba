import { MAX_STORED_RESPONSE_LENGTH } from '../../src/lib/cli/cliEntry';
import {
  FULL_RESPONSES_LENGTH,
  getHistoryFormat,
  listRecallableLines,
} from '../../src/lib/cli/cliHistory';
import { EMPTY_CATALOG } from '../../src/lib/cli/commandCatalog';
import { parseCommandLine } from '../../src/lib/cli/parseCommandLine';
import { openCli, runCliCommand } from '../../src/store/cliThunks';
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

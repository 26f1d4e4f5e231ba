import { screen, waitFor } from '@testing-library/react-native';
import {
  renderCli,
  runCommandLine,
  submitCommand,
} from '../../support/cliActions';
import {
  openConnection,
  openSection,
  pressButton,
  typeText,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

const getInput = () => screen.getByLabelText('Command');

test('SELECT changes the prompt, and the browser’s label still matches its keys', async () => {
  await server.run('SET', 'in-zero', 'x');
  await renderCli({ server });
  await runCommandLine('SELECT 3', 'OK');
  await runCommandLine('RPUSH in-three x', '(integer) 1');
  expect(screen.getByLabelText('Commands run in db 3')).toBeOnTheScreen();

  await openSection('Keys');

  expect(
    await screen.findByRole('button', { name: 'in-zero' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Test server · db 0')).toBeOnTheScreen();
  expect(screen.queryByText('in-three')).toBeNull();
});

test('a drop says that the transaction was lost, and the prompt leaves it', async () => {
  const app = await renderCli({ server });
  await runCommandLine('MULTI', 'OK');
  expect(screen.getByLabelText('Transaction open in db 0')).toBeOnTheScreen();

  app.recorder.dropSockets();

  expect(await screen.findByText(/transaction was lost/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Commands run in db 0')).toBeOnTheScreen();
});

test('SUBSCRIBE is not sent, and its refusal leads to Pub/Sub', async () => {
  const app = await renderCli({ server });

  await submitCommand('subscribe news');
  await pressButton('Open Pub/Sub');

  expect(
    await screen.findByRole('heading', { name: 'Pub/Sub' }),
  ).toBeOnTheScreen();
  expect(app.recorder.commandNames).not.toContain('SUBSCRIBE');
});

test('curly quotes are named and fixed with one tap', async () => {
  await renderCli({ server });
  await submitCommand('SET k “two words”');

  await pressButton('Fix');
  await pressButton('Run');

  await screen.findByText('OK');
  expect(await server.run('GET', 'k')).toBe('two words');
});

test('a flush in any letter case runs only after the typed confirmation', async () => {
  await server.run('SET', 'k', 'v');
  await renderCli({ server });
  await submitCommand('flushDB');

  await typeText('Confirmation', 'Test');
  expect(screen.getByRole('button', { name: 'Flush database' })).toBeDisabled();
  expect(await server.run('DBSIZE')).toBe(1);
  await typeText('Confirmation', 'Test server');
  await pressButton('Flush database');

  await screen.findByText('OK');
  expect(await server.run('DBSIZE')).toBe(0);
});

test('a declined write on production is not sent and stays in the field', async () => {
  const app = await renderCli({ server, connection: { group: 'production' } });
  await submitCommand('DEL k');
  await screen.findByText('Run this command?');

  await pressButton('Cancel');

  expect(await screen.findByLabelText('Command')).toHaveDisplayValue('DEL k');
  expect(app.recorder.commandNames).not.toContain('DEL');
});

test.each([
  ['DEL k', 'It can change data in db 0.'],
  ['SWAPDB 1 2', 'It can change the server, or data in any database.'],
])(
  'the confirmation of %s says what it can change',
  async (line, expectedText) => {
    await renderCli({ server, connection: { group: 'production' } });

    await submitCommand(line);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a read-only connection refuses a write and runs a read', async () => {
  await renderCli({ server, connection: { isReadOnly: true } });

  await submitCommand("EVAL \"return redis.call('SET', 'k', 1)\" 0");
  await screen.findByText(/is read-only/);

  await runCommandLine('GET k', '(nil)');
});

test('a blocking command can be cancelled', async () => {
  const app = await renderCli({ server });
  await submitCommand('XREAD BLOCK 30000 STREAMS s $');
  await waitFor(() => expect(app.recorder.commandNames).toContain('XREAD'));

  await pressButton('Cancel command');

  expect(await screen.findByText(/^Cancelled\./)).toBeOnTheScreen();
});

test('the arrow keys walk the history after a restart and return to the draft', async () => {
  const app = await renderCli({ server });
  await runCommandLine('ECHO one', '"one"');
  await app.restart();
  await openConnection('Test server');
  await openSection('CLI');
  await typeText('Command', 'draft');

  await pressButton('Previous command');
  expect(getInput()).toHaveDisplayValue('ECHO one');
  await pressButton('Next command');

  expect(getInput()).toHaveDisplayValue('draft');
});

test('a command and a loaded key name are completed by tapping', async () => {
  await server.run('SET', 'user:1 a', 'x');
  await renderCli({ server });

  await typeText('Command', 'strl');
  await pressButton('STRLEN');
  await pressButton('user:1 a');

  expect(getInput()).toHaveDisplayValue('STRLEN "user:1 a" ');
});

test('an entry runs again from its menu', async () => {
  await renderCli({ server });
  await runCommandLine('INCR n', '(integer) 1');

  await pressButton(/INCR n/);
  await pressButton('Run again');

  expect(await screen.findByText('(integer) 2')).toBeOnTheScreen();
});

test('a long reply is collapsed, and expanding it renders only a part', async () => {
  await server.seedKeys(100_000, (index) => ['RPUSH', 'list', `e${index}`]);
  await renderCli({ server });
  await runCommandLine('LRANGE list 0 -1', '"e11"');
  expect(screen.queryByText('"e12"')).toBeNull();

  await pressButton('Show all 100,000 lines');

  expect(await screen.findByText('"e12"')).toBeOnTheScreen();
  expect(screen.queryByText('"e5000"')).toBeNull();
});

test('Clear empties the transcript, and Undo brings it back', async () => {
  await renderCli({ server });
  await runCommandLine('PING', 'PONG');

  await pressButton('Clear');
  expect(screen.queryByText('PONG')).toBeNull();
  await pressButton('Undo');

  expect(await screen.findByText('PONG')).toBeOnTheScreen();
});

test('the export masks a password that the screen shows', async () => {
  const connection = await server.createUser('~* +@all');
  await server.run('SET', 'k', connection.password);
  const app = await renderCli({ server, connection });
  await runCommandLine('GET k', `"${connection.password}"`);

  await pressButton('Export');

  expect(app.shares[0].text).toContain('GET k\n"••••••"');
});

test('a flush names the database that its transaction selects', async () => {
  await renderCli({ server });
  await runCommandLine('MULTI', 'OK');
  await runCommandLine('SELECT 3', 'QUEUED');

  await submitCommand('FLUSHDB');

  expect(await screen.findByText(/^Flush db \d\?$/)).toHaveTextContent(
    'Flush db 3?',
  );
});

test('an entry cannot be run again while a command is running', async () => {
  await renderCli({ server });
  await runCommandLine('PING', 'PONG');
  await submitCommand('BLPOP queue 30');
  await screen.findByRole('button', { name: 'Cancel command' });

  await pressButton(/^PING/);

  expect(
    await screen.findByRole('button', { name: 'Run again' }),
  ).toBeDisabled();
});

async function saveSnippet(name: string, command: string) {
  await pressButton('Snippets');
  await pressButton('New snippet');
  await typeText('Name', name);
  await typeText('Snippet command', command);
  await pressButton('Save');
  await screen.findByText('Snippet saved');
}

test('a snippet asks for its placeholders and fills the command line', async () => {
  await renderCli({ server });
  await saveSnippet('User', 'HGETALL user:{{id}}');

  await pressButton('Snippets');
  await pressButton('User');
  await typeText('id', '7');
  await pressButton('Insert');

  await waitFor(() => expect(getInput()).toHaveDisplayValue('HGETALL user:7'));
});

test('a snippet is stored without its password', async () => {
  const { storage } = await renderCli({ server });

  await saveSnippet('Sign in', 'AUTH ops hunter2');

  expect(storage.get('cliSnippets')).toContain('AUTH ops {{password}}');
});

test('Undo restores a deleted snippet', async () => {
  const { storage } = await renderCli({ server });
  await saveSnippet('Ping', 'PING');
  await pressButton('Snippets');
  await pressButton('Actions for Ping');
  await pressButton('Delete snippet');
  await screen.findByText('Snippet deleted');

  await pressButton('Undo');

  expect(storage.get('cliSnippets')).toContain('PING');
});

test('a read-only connection runs a transaction of reads', async () => {
  await renderCli({ server, connection: { isReadOnly: true } });
  await runCommandLine('MULTI', 'OK');
  await runCommandLine('STRLEN a', 'QUEUED');

  await submitCommand('EXEC');

  expect(await screen.findByText('1) (integer) 0')).toBeOnTheScreen();
});

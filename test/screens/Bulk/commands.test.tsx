import { screen } from '@testing-library/react-native';
import {
  renderCli,
  runCommandLine,
  submitCommand,
} from '../../support/cliActions';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  pressTab,
  typeText,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';
import { findStat } from './bulkActions';

const server = setUpServer();
const EDITOR_LABEL = 'Commands, one per line';

async function typeCommands(text: string, connection = {}) {
  await renderApp({ server, connection });
  await openSection('Bulk');
  await pressTab('Commands');
  await typeText(EDITOR_LABEL, text);
}

async function submitCommands(text: string, connection = {}) {
  await typeCommands(text, connection);
  await pressButton('Run commands');
}

test('one confirmation covers the writes, and each line shows its reply', async () => {
  await submitCommands('SET a x\n\nINCR a\nSTRLEN a', { group: 'production' });

  await pressButton('Run');

  expect(await screen.findByText('OK')).toBeOnTheScreen();
  expect(screen.getByText(/^\(error\) ERR/)).toBeOnTheScreen();
  expect(screen.getByText('(integer) 1')).toBeOnTheScreen();
});

test('a quoting error names its line and runs nothing', async () => {
  await submitCommands('SET a 1\nSET b "open');

  expect(await screen.findByText('Line 2')).toBeOnTheScreen();
  expect(screen.getByText(/is never closed/)).toBeOnTheScreen();
  expect(await server.run('DBSIZE')).toBe(0);
});

test('a batch with FLUSHDB needs the typed confirmation', async () => {
  await submitCommands('GET a\nFLUSHDB');

  expect(await screen.findByRole('button', { name: 'Run' })).toBeDisabled();
});

test('a read-only connection runs a batch of reads', async () => {
  await submitCommands('GET a', { isReadOnly: true });

  expect(await screen.findByText('(nil)')).toBeOnTheScreen();
});

test('a read-only connection refuses a batch with a write', async () => {
  await submitCommands('GET a\nSET a 1', { isReadOnly: true });

  expect(await screen.findByText(/is read-only/)).toBeOnTheScreen();
  expect(await server.run('DBSIZE')).toBe(0);
});

test('a 10,000-line batch renders only the visible results', async () => {
  await submitCommands('INCR n\n'.repeat(10_000));

  await pressButton('Run');

  expect(await findStat('10,000', 'succeeded')).toBeOnTheScreen();
  expect(screen.getAllByText(/^\(integer\) \d/).length).toBeLessThan(100);
});

test('the commands are kept while another screen is open', async () => {
  await typeCommands('GET a');

  await openSection('Settings');
  await openSection('Bulk');

  expect(await screen.findByLabelText(EDITOR_LABEL)).toHaveDisplayValue(
    'GET a',
  );
});

test('Undo restores cleared commands', async () => {
  await typeCommands('GET a');
  await pressButton('Clear');

  await pressButton('Undo');

  expect(screen.getByLabelText(EDITOR_LABEL)).toHaveDisplayValue('GET a');
});

test('lines pasted in the CLI open as a batch', async () => {
  await renderApp({ server });
  await openSection('CLI');
  await typeText('Command', 'GET a\nGET b');
  await pressButton('Run');

  await pressButton('Open Bulk');

  expect(await screen.findByLabelText(EDITOR_LABEL)).toHaveDisplayValue(
    'GET a\nGET b',
  );
});

test('lines pasted after a SELECT run in the CLI’s database', async () => {
  await renderCli({ server });
  await runCommandLine('SELECT 3', 'OK');
  await submitCommand('GET a\nGET b');

  await pressButton('Open Bulk');

  expect(await screen.findByLabelText(EDITOR_LABEL)).toHaveDisplayValue(
    'SELECT 3\nGET a\nGET b',
  );
});

test('a result names its own database after a switch', async () => {
  await submitCommands('GET a');
  await screen.findByText('(nil)');

  await pressButton('Open menu');
  await pressButton(/change database/);
  await pressButton('db 3');
  await screen.findByLabelText('Test server · db 3');
  await openSection('Bulk');

  expect(
    await screen.findByText(/result is from Test server · db 0/),
  ).toBeOnTheScreen();
});

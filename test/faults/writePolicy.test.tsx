import { fireEvent, screen } from '@testing-library/react-native';
import type { TrafficRecorder } from '../../dev/server/TrafficRecorder';
import { waitUntil } from '../../dev/waitUntil';
import { submitCommand } from '../support/cliActions';
import { publishFromBar } from '../support/pubSubActions';
import { renderApp } from '../support/renderApp';
import {
  openSection,
  pressButton,
  pressTab,
  typeText,
} from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
/** Commands that change something, though the server does not flag them as writes. */
const UNFLAGGED_WRITE = /^(PUBLISH|EVAL|CONFIG SET|CLIENT KILL) /;

let writeNames: string[];

beforeAll(async () => {
  writeNames = await server.run('ACL', 'CAT', 'write');
});
beforeEach(() =>
  server.runAll([
    ['SET', 'text', 'stored'],
    ['HSET', 'hash', 'f', 'stored'],
    ['CLIENT', 'SETNAME', 'worker'],
  ]),
);

/** The names of the recorded commands that write, as the server classifies them. */
function listWrites({ commands }: TrafficRecorder): string[] {
  return (
    commands
      // Delete asks whether RESTORE is allowed with an empty payload, which no server accepts.
      .filter(([name, , , payload]) => name !== 'RESTORE' || payload !== '')
      .filter(
        (command) =>
          writeNames.includes(command[0].toLowerCase()) ||
          UNFLAGGED_WRITE.test(command.join(' ')),
      )
      .map(([name]) => name)
  );
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

async function selectKey() {
  await fireEvent(
    await screen.findByRole('button', { name: 'text' }),
    'longPress',
  );
}

async function openKey(name: string) {
  await pressButton(name);
  await screen.findAllByText(/^[\d.]+ K?B$/);
}

async function openField() {
  await openKey('hash');
  await pressButton('f, stored');
}

async function editField() {
  await openField();
  await typeText('Value', 'changed');
}

async function openKeyMenu() {
  await openKey('hash');
  await pressButton('Key actions');
}

async function countInBulk() {
  await openSection('Bulk');
  await typeText('Pattern', 'te*');
  await pressButton('Count');
  await screen.findByText(/match(es)? in db/);
}

async function countInBulkTtl() {
  await countInBulk();
  await pressTab('Set TTL');
  await typeText('TTL in seconds', '600');
}

async function openClient() {
  await openSection('Server');
  await pressTab('Clients');
  await pressButton(/worker/);
}

async function editParameter() {
  await openSection('Server');
  await pressTab('Config');
  await typeText('Search configuration', 'slowlog-max-len');
  await pressButton('slowlog-max-len');
  await typeText(
    'Value',
    String(
      Number((await server.run('CONFIG', 'GET', 'slowlog-max-len'))[1]) + 1,
    ),
  );
}

async function runInCli() {
  await openSection('CLI');
  await submitCommand('SET text changed');
}

async function runInBulk() {
  await openSection('Bulk');
  await pressTab('Commands');
  await typeText('Commands, one per line', 'SET text changed');
  await pressButton('Run commands');
}

async function publishMessage() {
  await openSection('Pub/Sub');
  await publishFromBar('news', 'hello');
}

async function submitTtl() {
  await typeText('TTL in seconds', '600');
  await pressButton('Set TTL');
}

async function saveValue() {
  await typeText('Value', 'changed');
  await pressButton('Save');
}

describe('a read-only connection sends no write from', () => {
  const connection = { isReadOnly: true };

  test.each([
    ['a selection', selectKey, ['Delete', 'Set TTL']],
    ['the key list', () => screen.findByText('text'), ['New key']],
    ['Key Detail', () => openKey('hash'), ['Rename', 'TTL', 'Delete', 'Add']],
    ['the key menu', openKeyMenu, ['Duplicate key']],
    ['the field editor', editField, ['Save', 'Delete']],
    ['Bulk delete', countInBulk, ['Delete 1 key']],
    ['Bulk TTL', countInBulkTtl, ['Set TTL on 1 key']],
    ['the Server overview', () => openSection('Server'), ['Flush DB']],
    ['the client list', openClient, ['Kill client']],
    ['the configuration', editParameter, ['Save']],
  ])(
    '%s, whose controls are disabled',
    async (_name, openScreen, buttonNames) => {
      const { recorder } = await renderApp({ server, connection });

      await openScreen();

      for (const name of buttonNames) {
        expect(await screen.findByRole('button', { name })).toBeDisabled();
      }
      expect(listWrites(recorder)).toEqual([]);
    },
  );

  test('a string, which has no editor', async () => {
    const { recorder } = await renderApp({ server, connection });

    await openKey('text');

    expect(screen.queryByLabelText('Value')).toBeNull();
    expect(listWrites(recorder)).toEqual([]);
  });

  test.each([
    ['the CLI', runInCli],
    ['Bulk commands', runInBulk],
    ['Publish', publishMessage],
  ])('%s, which says why', async (_name, submitWrite) => {
    const { recorder } = await renderApp({ server, connection });

    await submitWrite();

    await screen.findByText(/is read-only/);
    expect(listWrites(recorder)).toEqual([]);
  });
});

describe('a production connection', () => {
  const connection = { group: 'Production' };
  /** Each row: the steps up to the question, its title, its button, and the write. */
  const FLOWS = [
    [
      'deleting a selection',
      [selectKey, () => pressButton('Delete')],
      'Delete this key?',
      'Delete',
      'UNLINK',
    ],
    [
      'a TTL on a selection',
      [selectKey, () => pressButton('Set TTL'), submitTtl],
      'Set a TTL on 1 key?',
      'Set TTL',
      'EXPIRE',
    ],
    [
      'deleting a key',
      [() => pressButtons('hash', 'Delete')],
      'Delete this key?',
      'Delete',
      'UNLINK',
    ],
    [
      'a TTL',
      [() => pressButtons('hash', 'TTL'), submitTtl],
      'Change the TTL?',
      'Set TTL',
      'EXPIRE',
    ],
    [
      'a rename',
      [
        () => pressButtons('hash', 'Rename'),
        () => typeText('New name', 'other'),
        () => pressButton('Rename'),
      ],
      'Rename this key?',
      'Rename',
      'RENAMENX',
    ],
    [
      'a duplicate',
      [openKeyMenu, () => pressButtons('Duplicate key', 'Duplicate')],
      'Duplicate this key?',
      'Duplicate',
      'COPY',
    ],
    [
      'saving a string',
      [() => openKey('text'), saveValue],
      'Save this value?',
      'Save',
      'SET',
    ],
    [
      'saving a field',
      [openField, saveValue],
      'Save this field?',
      'Save',
      'HSET',
    ],
    [
      'deleting a field',
      [openField, () => pressButton('Delete')],
      'Delete this field?',
      'Delete',
      'HDEL',
    ],
    [
      'a new key',
      [() => pressButton('New key'), () => typeText('Name', 'new'), saveValue],
      'Create this key?',
      'Create',
      'SET',
    ],
    ['a CLI write', [runInCli], 'Run this command?', 'Run command', 'SET'],
    [
      'publishing',
      [publishMessage],
      'Publish this message?',
      'Publish message',
      'PUBLISH',
    ],
    ['Bulk commands', [runInBulk], 'Run 1 command?', 'Run', 'SET'],
    [
      'a Bulk TTL',
      [countInBulkTtl, () => pressButton('Set TTL on 1 key')],
      'Set a TTL on 1 key?',
      'Set TTL',
      'EXPIRE',
    ],
    [
      'a Bulk delete',
      [
        countInBulk,
        () => pressButton('Delete 1 key'),
        () => typeText('Confirmation', 'te*'),
      ],
      'Delete 1 key?',
      'Delete 1 key',
      'UNLINK',
    ],
    [
      'a flush',
      [
        () => openSection('Server'),
        () => pressButton('Flush DB'),
        () => typeText('Confirmation', '0'),
      ],
      'Flush db 0?',
      'Flush',
      'FLUSHDB',
    ],
    [
      'killing a client',
      [openClient, () => pressButton('Kill client')],
      'Kill this client?',
      'Kill',
      'CLIENT',
    ],
    [
      'a configuration change',
      [editParameter, () => pressButton('Save')],
      'Change slowlog-max-len?',
      'Change',
      'CONFIG',
    ],
  ] as const;

  async function expectWriteOnlyAfterConfirmation(
    recorder: TrafficRecorder,
    title: string,
    buttonName: string,
    expectedWrite: string,
  ) {
    await screen.findByRole('heading', { name: title });
    expect(listWrites(recorder)).toEqual([]);

    await pressButton(buttonName);

    await waitUntil(() => listWrites(recorder).includes(expectedWrite));
  }

  test.each(FLOWS)('asks before %s', async (_name, steps, ...confirmation) => {
    const { recorder } = await renderApp({ server, connection });

    for (const runStep of steps) await runStep();

    await expectWriteOnlyAfterConfirmation(recorder, ...confirmation);
  });

  test.each([
    [
      'key',
      () => pressButtons('hash', 'Delete'),
      'Delete this key?',
      'Restore the key?',
      'RESTORE',
    ],
    [
      'field',
      () => pressButtons('hash', 'f, stored', 'Delete'),
      'Delete this field?',
      'Restore what was deleted?',
      'HSET',
    ],
  ])(
    'asks before Undo restores a %s',
    async (_name, startDeletion, deletionTitle, title, expectedWrite) => {
      const { recorder } = await renderApp({ server, connection });
      await startDeletion();
      await screen.findByRole('heading', { name: deletionTitle });
      await pressButton('Delete');
      await screen.findByRole('button', { name: 'Undo' });
      recorder.reset();

      await pressButton('Undo');

      await expectWriteOnlyAfterConfirmation(
        recorder,
        title,
        'Restore',
        expectedWrite,
      );
    },
  );
});

import { fireEvent, screen } from '@testing-library/react-native';
import type { TrafficRecorder } from '../../dev/server/TrafficRecorder';
import { submitCommand } from '../support/cliActions';
import { publishFromBar } from '../support/pubSubActions';
import {
  openSection,
  pressButton,
  pressTab,
  typeText,
} from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

/** Importing this module starts and seeds it for the test file. */
export const server = setUpServer();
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
export function listWrites({ commands }: TrafficRecorder): string[] {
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

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

export async function selectKey() {
  await fireEvent(
    await screen.findByRole('button', { name: 'text' }),
    'longPress',
  );
}

export async function openKey(name: string) {
  await pressButton(name);
  await screen.findAllByText(/^[\d.]+ K?B$/);
}

export async function openField() {
  await openKey('hash');
  await pressButton('f, stored');
}

export async function editField() {
  await openField();
  await typeText('Value', 'changed');
}

export async function openKeyMenu() {
  await openKey('hash');
  await pressButton('Key actions');
}

export async function countInBulk() {
  await openSection('Bulk');
  await typeText('Pattern', 'te*');
  await pressButton('Count');
  await screen.findByText(/match(es)? in db/);
}

export async function countInBulkTtl() {
  await countInBulk();
  await pressTab('Set TTL');
  await typeText('TTL in seconds', '600');
}

export async function openClient() {
  await openSection('Server');
  await pressTab('Clients');
  await pressButton(/worker/);
}

export async function editParameter() {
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

export async function runInCli() {
  await openSection('CLI');
  await submitCommand('SET text changed');
}

export async function runInBulk() {
  await openSection('Bulk');
  await pressTab('Commands');
  await typeText('Commands, one per line', 'SET text changed');
  await pressButton('Run commands');
}

export async function publishMessage() {
  await openSection('Pub/Sub');
  await publishFromBar('news', 'hello');
}

export async function submitTtl() {
  await typeText('TTL in seconds', '600');
  await pressButton('Set TTL');
}

export async function saveValue() {
  await typeText('Value', 'changed');
  await pressButton('Save');
}

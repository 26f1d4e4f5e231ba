import { screen } from '@testing-library/react-native';
import type { TrafficRecorder } from '../../dev/server/TrafficRecorder';
import { waitUntil } from '../../dev/waitUntil';
import { renderApp } from '../support/renderApp';
import { openSection, pressButton, typeText } from '../support/screenActions';
import {
  countInBulk,
  countInBulkTtl,
  editParameter,
  listWrites,
  openClient,
  openField,
  openKey,
  openKeyMenu,
  pressButtons,
  publishMessage,
  runInBulk,
  runInCli,
  saveValue,
  selectKey,
  server,
  submitTtl,
} from './writeSteps';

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
      'Save this change?',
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
    buttonName: string | RegExp,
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
      'Revert this change?',
      'RESTORE',
    ],
    [
      'field',
      () => pressButtons('hash', 'f, stored', 'Delete'),
      'Delete this field?',
      'Revert this change?',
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

      await screen.findByText(/^This takes back “.+” on /);
      await expectWriteOnlyAfterConfirmation(
        recorder,
        title,
        'Revert',
        expectedWrite,
      );
    },
  );
});

import { screen } from '@testing-library/react-native';
import type { Command } from '../../../src/lib/resp/encodeCommands';
import { openKeyDetail } from '../../support/openKeyDetail';
import { pressButton, typeText } from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';
import { startBusyLink } from '../../support/startBusyLink';

const server = setUpServer();

/** Opens `k` while another client sends `write` before each `commandName`. */
async function openBusyKey(write: Command, commandName?: string) {
  const runWrite = () => server.run(...write);
  await openKeyDetail('k', {
    server: await startBusyLink(server, runWrite, commandName),
  });
}

describe('when another field changes all the time', () => {
  beforeEach(async () => {
    await server.run('HSET', 'k', 'limit', '10', 'hits', '0');
    await openBusyKey(['HINCRBY', 'k', 'hits', 1]);
    await pressButton('limit, 10');
    await typeText('Value', '20');
    await pressButton('Save');
    await screen.findByText(/written to so often/);
  });

  test('an unchecked write saves the field', async () => {
    await pressButton('Write unchecked');

    await screen.findByText('Field saved');
    expect(await server.run('HGET', 'k', 'limit')).toBe('20');
  });

  test('declining the unchecked write keeps the draft and the stored value', async () => {
    await pressButton('Cancel');

    expect(await screen.findByLabelText('Value')).toHaveDisplayValue('20');
    expect(await server.run('HGET', 'k', 'limit')).toBe('10');
  });
});

test('an element of a busy list is deleted without an unchecked write', async () => {
  await server.run('RPUSH', 'k', 'a', 'b');
  await openBusyKey(['LPUSH', 'k', 'job']);
  await pressButton('1, b');

  await pressButton('Delete');

  await screen.findByText('Element deleted');
  expect(await server.run('LINDEX', 'k', -1)).toBe('a');
});

describe('when the edited value itself changes all the time', () => {
  async function overwriteValue(text: string) {
    await typeText('Value', text);
    await pressButton('Save');
    await pressButton('Save mine');
    await pressButton('Overwrite');
  }

  test('a string can be overwritten', async () => {
    await server.run('SET', 'k', '100');
    await openBusyKey(['INCR', 'k'], 'WATCH');

    await overwriteValue('0');

    await screen.findByText('Value saved');
    expect(await server.run('GET', 'k')).toBe('0');
  });

  test('a field can be overwritten', async () => {
    await server.run('HSET', 'k', 'hits', '100');
    await openBusyKey(['HINCRBY', 'k', 'hits', 1], 'WATCH');
    await pressButton('hits, 100');

    await overwriteValue('0');

    await screen.findByText('Field saved');
    expect(await server.run('HGET', 'k', 'hits')).toBe('0');
  });

  test('a member can be deleted, and Undo restores its last score', async () => {
    await server.run('ZADD', 'k', 1, 'other', 100, 'cheater');
    await openBusyKey(['ZADD', 'k', 'XX', 'INCR', 1, 'cheater'], 'WATCH');
    await pressButton('cheater, 100');
    await pressButton('Delete');
    await pressButton('Delete anyway');

    await pressButton('Undo');

    await screen.findByText('Change reverted');
    expect(await server.run('ZSCORE', 'k', 'cheater')).toBe('102');
  });
});

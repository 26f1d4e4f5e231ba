import { screen } from '@testing-library/react-native';
import { openKeyDetail } from '../../support/openKeyDetail';
import type { RenderAppOptions } from '../../support/renderApp';
import {
  pressButton,
  pressTab,
  submitField,
  typeText,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

async function editField(options: RenderAppOptions = {}) {
  await server.run('HSET', 'k', 'a', '1', 'b', '2');
  const app = await openKeyDetail('k', { server, ...options });
  await pressButton('b, 2');
  await typeText('Value', 'local');
  return app;
}

test('a saved field appears in its row beside a binary one', async () => {
  await server.run('HSET', 'k', 'f', '\xff\xfe', 'g', 'ok');
  await openKeyDetail('k', { server });

  await pressButton('g, ok');
  await typeText('Value', 'new');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'g, new' });
  expect(
    screen.getByRole('button', { name: 'f, \\xff\\xfe' }),
  ).toBeOnTheScreen();
  expect(await server.run('HGET', 'k', 'f')).toBe('\xff\xfe');
});

test('a PHP field is changed in its tree', async () => {
  await server.run('HSET', 'k', 'cart', 'a:1:{s:3:"sku";s:1:"A";}');
  await openKeyDetail('k', { server });
  await pressButton(/^cart, /);
  await pressButton(/^sku/);
  await typeText('Value', 'A-12');

  await pressButton('Save');

  await screen.findByText('Field saved');
  expect(await server.run('HGET', 'k', 'cart')).toBe(
    'a:1:{s:3:"sku";s:4:"A-12";}',
  );
});

test('an unchanged element cannot be saved', async () => {
  await editField();

  await typeText('Value', '2');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a draft stays on its field when a refresh adds another', async () => {
  const { recorder } = await editField();
  await server.runAll([
    ['DEL', 'k'],
    ['HSET', 'k', 'added', '0', 'a', '1', 'b', '2'],
  ]);
  recorder.dropSockets();
  await screen.findByText('added', { includeHiddenElements: true });

  await pressButton('Save');

  await screen.findByText('Field saved');
  expect(await server.run('HMGET', 'k', 'added', 'a', 'b')).toEqual([
    '0',
    '1',
    'local',
  ]);
});

test('a conflict shows both versions and can keep the draft', async () => {
  await editField();
  await server.run('HSET', 'k', 'b', 'remote');

  await pressButton('Save');
  await screen.findByText('remote');
  await screen.findByText('local');
  await pressButton('Save mine');

  await screen.findByText('Field saved');
  expect(await server.run('HGET', 'k', 'b')).toBe('local');
});

test('a draft outlives its key, which is not recreated', async () => {
  await editField();
  await server.run('DEL', 'k');

  await pressButton('Save');

  await screen.findByText(/expired or was deleted, so nothing was saved/);
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('local');
  expect(await server.run('EXISTS', 'k')).toBe(0);
});

test('a draft of a deleted field can be added as new', async () => {
  await editField();
  await server.run('HDEL', 'k', 'b');

  await pressButton('Save');
  await pressButton('Add as new');
  await pressButton('Save');

  await screen.findByText('Field added');
  expect(await server.run('HGET', 'k', 'b')).toBe('local');
});

test('a user without transactions can choose an unchecked write', async () => {
  const connection = await server.createUser('~* +@all -@transaction');
  await editField({ connection });

  await pressButton('Save');
  await pressButton('Write unchecked');

  await screen.findByText('Field saved');
  expect(await server.run('HGET', 'k', 'b')).toBe('local');
});

test('a production connection asks before an element is saved', async () => {
  await editField({ connection: { group: 'production' } });

  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Save this field?' });
  expect(await server.run('HGET', 'k', 'b')).toBe('2');
});

test('a list element that moved is saved at its new index', async () => {
  await server.run('RPUSH', 'k', 'a', 'b', 'c');
  await openKeyDetail('k', { server });
  await pressButton('1, b');
  await typeText('Value', 'local');
  await server.run('LPUSH', 'k', 'x');

  await pressButton('Save');

  await screen.findByText('Element saved');
  expect(await server.run('LRANGE', 'k', 0, -1)).toEqual([
    'x',
    'a',
    'local',
    'c',
  ]);
});

test('a list that can no longer identify an element shows what its index holds, and offers no forced deletion', async () => {
  await server.run('RPUSH', 'k', 'ok', 'ok', 'ok');
  await openKeyDetail('k', { server });
  await pressButton('0, ok');
  await server.runAll([
    ['LPUSH', 'k', 'FAILED'],
    ['LTRIM', 'k', 0, 2],
  ]);

  await pressButton('Delete');

  await screen.findByText(/can’t be told apart/);
  expect(screen.getByText('FAILED')).toBeOnTheScreen();
  expect(screen.queryByText('Delete anyway')).toBeNull();
});

test('Undo after Use theirs brings the draft back', async () => {
  await editField();
  await server.run('HSET', 'k', 'b', 'remote');
  await pressButton('Save');
  await pressButton('Use theirs');
  await screen.findByDisplayValue('remote');

  await pressButton('Undo');

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('local');
});

test('the rows are current after Use theirs', async () => {
  await editField();
  await server.run('HSET', 'k', 'b', 'remote', 'c', '3');
  await pressButton('Save');

  await pressButton('Use theirs');
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'c, 3' })).toBeOnTheScreen();
});

test('closing the sheet after the key expired shows that it is gone', async () => {
  await editField();
  await server.run('DEL', 'k');
  await pressButton('Save');
  await screen.findByText(/expired or was deleted, so nothing was saved/);

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(await screen.findByText('This key is gone')).toBeOnTheScreen();
});

test('a saved match of a filter has its new value before the search has run again', async () => {
  await server.run('HSET', 'k', 'a', '1', 'b', '2');
  const { recorder } = await openKeyDetail('k', { server });
  await typeText('Filter fields', 'b');
  await screen.findByText('1 match');
  await pressButton('b, 2');
  await typeText('Value', 'local');
  recorder.holdReplies('MEMORY');

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'b, local' }),
  ).toBeOnTheScreen();
});

test('Undo in the toast reverts an edit', async () => {
  await editField();
  await pressButton('Save');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'b, 2' })).toBeOnTheScreen();
});

test('loaded pages stay and follow the server after a reconnect', async () => {
  await server.seedKeys(250, (index) => ['RPUSH', 'k', index]);
  const { recorder } = await openKeyDetail('k', { server });
  await pressButton('Load more');
  await screen.findByText('200 of 250 elements');
  await server.run('RPUSH', 'k', 'new');

  recorder.dropSockets();

  expect(await screen.findByText('200 of 251 elements')).toBeOnTheScreen();
});

test('an element is pushed to the left', async () => {
  await server.run('RPUSH', 'k', 'a');
  await openKeyDetail('k', { server });

  await pressButton('Add');
  await typeText('Value', 'x');
  await pressTab('Push left');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: '0, x' })).toBeOnTheScreen();
});

test('an infinite score is editable', async () => {
  await server.run('ZADD', 'k', '-inf', 'a', '+inf', 'b');
  await openKeyDetail('k', { server });

  await pressButton('a, -inf');
  await typeText('Score', ' 2.5 ');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'a, 2.5' }),
  ).toBeOnTheScreen();
});

test('Enter in the score saves the member', async () => {
  await server.run('ZADD', 'k', 1, 'a');
  await openKeyDetail('k', { server });
  await pressButton('a, 1');
  await typeText('Score', '2');

  await submitField('Score');

  expect(await screen.findByRole('button', { name: 'a, 2' })).toBeOnTheScreen();
});

test('deleting a filtered member leaves the others', async () => {
  await server.run('SADD', 'k', 1, 2, 10);
  await openKeyDetail('k', { server });
  await typeText('Filter members', '10');
  await screen.findByText('1 match');

  await pressButton('10');
  await pressButton('Delete');

  await screen.findByText('No matches');
  expect(await server.run('SMEMBERS', 'k')).toEqual(['1', '2']);
});

test('deleting the last element says that the key is gone, and Undo restores it', async () => {
  await server.run('SADD', 'k', 'only');
  await openKeyDetail('k', { server });
  await pressButton('only');
  await pressButton('Delete');
  await screen.findByText('This key is gone');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'only' })).toBeOnTheScreen();
});

test('Load more adds 100 elements', async () => {
  await server.seedKeys(250, (index) => ['RPUSH', 'k', index]);
  await openKeyDetail('k', { server });
  await screen.findByText('100 of 250 elements');

  await pressButton('Load more');

  expect(await screen.findByText('200 of 250 elements')).toBeOnTheScreen();
});

test('an added stream entry is listed', async () => {
  await server.run('XADD', 'k', '1-0', 'f', 'old');
  await openKeyDetail('k', { server });

  await pressButton('Add');
  await typeText('Field 1', 'f');
  await typeText('Value 1', 'new');
  await pressButton('Save');

  await screen.findByText('f=new');
  expect(await server.run('XLEN', 'k')).toBe(2);
});

test('deleting a stream entry says beforehand that it cannot be undone', async () => {
  await server.run('XADD', 'k', '1-0', 'f', 'v');
  await openKeyDetail('k', { server });

  await pressButton('1-0, f=v');
  await pressButton('Delete');

  expect(await screen.findByText(/can’t be undone/)).toBeOnTheScreen();
});

test('Share offers the whole value, not its preview', async () => {
  const value = 'x'.repeat(1000);
  await server.run('HSET', 'k', 'f', value);
  const { shares } = await openKeyDetail('k', { server });

  await pressButton(/^f, x/);
  await pressButton('Share');

  expect(shares).toEqual([{ title: 'k', text: value }]);
});

test('a value too large to edit opens in the full-screen view', async () => {
  await server.run('HSET', 'k', 'f', 'x'.repeat(1_100_000));
  await openKeyDetail('k', { server });

  await pressButton(/^f, /);
  await pressButton('Load full');
  await screen.findByText(/too large to edit/);
  await pressButton('Full screen');

  expect(await screen.findByRole('heading', { name: 'f' })).toBeOnTheScreen();
});

test('a field of 1 MB can be edited', async () => {
  await server.run('HSET', 'k', 'f', 'x'.repeat(2 ** 20));
  await openKeyDetail('k', { server });

  await pressButton(/^f, x/);
  await screen.findByLabelText('Value');
  await typeText('Value', 'y'.repeat(2 ** 20));
  await pressButton('Save');

  await screen.findByText('Field saved');
  expect((await server.run('HGET', 'k', 'f')).at(-1)).toBe('y');
});

test('Copy says that a value is too large for the clipboard', async () => {
  await server.run('HSET', 'k', 'f', 'x'.repeat(300_000));
  const { clipboard } = await openKeyDetail('k', { server });

  await pressButton(/^f, x/);
  await screen.findByLabelText('Value');
  await pressButton('Copy');

  await screen.findByText(/^Not copied/);
  expect(clipboard.text).toBe('');
});

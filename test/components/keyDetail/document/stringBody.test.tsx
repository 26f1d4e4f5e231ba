import { gzipSync } from 'node:zlib';
import { screen } from '@testing-library/react-native';
import { waitUntil } from '../../../../dev/waitUntil';
import { fromUint8Array } from '../../../../src/lib/bytes/byteString';
import {
  pressButton,
  pressTab,
  typeText,
} from '../../../support/screenActions';
import { setUpServer } from '../../../support/setUpServer';
import { openDocument } from './openDocument';

const server = setUpServer();

async function saveText(text: string) {
  await typeText('Value', text);
  await pressButton('Save');
}

describe('saving', () => {
  it('keeps the TTL when a string is saved', async () => {
    await server.run('SET', 'k', 'a', 'EX', 600);
    await openDocument('k', { server });

    await saveText('b');

    await screen.findByText('Value saved');
    expect(await server.run('GET', 'k')).toBe('b');
    expect(await server.run('TTL', 'k')).toBeGreaterThan(0);
  });

  it('offers no save when the text is changed back', async () => {
    await server.run('SET', 'k', 'a');
    await openDocument('k', { server });

    await typeText('Value', 'b');
    await typeText('Value', 'a');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('saves exact bytes from the escaped form', async () => {
    await server.run('SET', 'k', 'a line of text\r\xff');
    await openDocument('k', { server });
    await screen.findByDisplayValue('a line of text\\r\\xff');

    await saveText('\\x00\\r\\xff');

    await screen.findByText('Value saved');
    expect(await server.run('GET', 'k')).toBe('\0\r\xff');
  });

  it('keeps the draft and recreates nothing when the key was deleted', async () => {
    await server.run('SET', 'k', 'a');
    await openDocument('k', { server });
    await typeText('Value', 'local');
    await server.run('DEL', 'k');

    await pressButton('Save');

    await screen.findByText(/so nothing was saved/);
    expect(screen.getByDisplayValue('local')).toBeOnTheScreen();
    expect(await server.run('EXISTS', 'k')).toBe(0);
  });

  it('shows no editor on a read-only connection', async () => {
    await server.run('SET', 'k', 'stored text');

    await openDocument('k', { server, connection: { isReadOnly: true } });

    await screen.findByText('stored text');
    expect(screen.queryByLabelText('Value')).toBeNull();
  });
});

describe('when another client changes the string before the save', () => {
  beforeEach(async () => {
    await server.run('SET', 'k', 'a');
    await openDocument('k', { server });
    await typeText('Value', 'our text');
    await server.run('SET', 'k', 'their words');
    await pressButton('Save');
    await screen.findByText('Someone else changed this');
  });

  it('shows both versions and writes nothing', async () => {
    expect(screen.getAllByText('their words')).not.toHaveLength(0);
    expect(screen.getAllByText('our text')).not.toHaveLength(0);
    expect(await server.run('GET', 'k')).toBe('their words');
  });

  it('writes the draft on "Save mine"', async () => {
    await pressButton('Save mine');

    await screen.findByText('Value saved');
    expect(await server.run('GET', 'k')).toBe('our text');
  });

  it('brings the draft back with Undo after "Use theirs"', async () => {
    await pressButton('Use theirs');
    await screen.findByDisplayValue('their words');

    await pressButton('Undo');

    expect(await screen.findByDisplayValue('our text')).toBeOnTheScreen();
  });
});

describe('Format', () => {
  const FORMATTED_TEXT = '{\n  "id": 9007199254740993\n}';

  beforeEach(async () => {
    await server.run('SET', 'j', '{"id":9007199254740993}');
    await openDocument('j', { server });
    await pressButton('Format');
    await screen.findByDisplayValue(FORMATTED_TEXT);
  });

  it('is only a view, with nothing to save', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps every digit of a number through an edit', async () => {
    await saveText(FORMATTED_TEXT.replace('id', 'key'));

    await screen.findByText('Value saved');
    expect(await server.run('GET', 'j')).toBe(
      '{\n  "key": 9007199254740993\n}',
    );
  });
});

describe('a large string', () => {
  beforeEach(async () => {
    await server.run('SETRANGE', 'big', 5_000_000, 'x');
    await openDocument('big', { server });
    await screen.findByText('First 1 MB of 4.8 MB');
  });

  it('opens as a preview that cannot be edited or saved', async () => {
    await pressTab('Text');

    await screen.findAllByText(/^\\x00\\x00/);
    expect(screen.queryByLabelText('Value')).toBeNull();
    expect(screen.queryByRole('button', { name: /^(Edit|Save)$/ })).toBeNull();
  });

  it('says after "Load full" that it is too large to edit', async () => {
    await pressButton('Load full');

    expect(await screen.findByText(/^Read-only: .* 1 MB/)).toBeOnTheScreen();
  });
});

it('edits a long string after "Edit"', async () => {
  await server.run('SET', 'k', 'line\n'.repeat(5000));
  await openDocument('k', { server });

  await pressButton('Edit');

  expect(await screen.findByLabelText('Value')).toHaveProp(
    'value',
    'line\n'.repeat(5000),
  );
});

it('saves an edit of a string of 1 MB', async () => {
  await server.run('SET', 'k', 'x'.repeat(2 ** 20));
  await openDocument('k', { server });
  await pressButton('Edit');

  await saveText('y'.repeat(2 ** 20));

  await screen.findByText('Value saved');
  expect(await server.run('GETRANGE', 'k', -1, -1)).toBe('y');
});

it('says why binary that is too long once escaped cannot be edited', async () => {
  await server.run('SETRANGE', 'k', 400_000, 'x');
  await openDocument('k', { server });

  await pressTab('Text');

  expect(await screen.findByText(/^Read-only in this form/)).toBeOnTheScreen();
});

it('shares the content of a gzip value, which opens decompressed', async () => {
  await server.run('SET', 'k', fromUint8Array(gzipSync('hello')));
  const app = await openDocument('k', { server });
  await screen.findByText('hello');

  await pressButton('Copy or share');
  await pressButton('Share value');

  await waitUntil(() => app.shares.length > 0);
  expect(app.shares[0].text).toBe('hello');
});

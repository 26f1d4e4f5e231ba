import { gunzipSync, gzipSync } from 'node:zlib';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { waitUntil } from '../../../../dev/waitUntil';
import {
  encodeUtf8,
  fromUint8Array,
} from '../../../../src/lib/bytes/byteString';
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

  it('restores the value with Undo', async () => {
    await server.run('SET', 'k', 'a');
    await openDocument('k', { server });
    await saveText('b');

    await pressButton('Undo');

    await screen.findByDisplayValue('a');
    expect(await server.run('GET', 'k')).toBe('a');
  });

  it('offers no save when the text is changed back', async () => {
    await server.run('SET', 'k', 'a');
    await openDocument('k', { server });

    await typeText('Value', 'b');
    await typeText('Value', 'a');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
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
    expect(screen.getByText('their words')).toBeOnTheScreen();
    expect(screen.getByText('Mine').parent).toHaveTextContent(/our text/);
    expect(await server.run('GET', 'k')).toBe('their words');
  });

  it('names the connection that "Save mine" writes to', () => {
    const sheet = screen.container.queryAll(
      ({ props }) => props.role === 'dialog',
    )[0];

    expect(sheet).toHaveTextContent(/· db\s0/);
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
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('saves an edit with every digit and the stored whitespace', async () => {
    await saveText(FORMATTED_TEXT.replace('id', 'key'));

    await screen.findByText('Value saved');
    expect(await server.run('GET', 'j')).toBe('{"key":9007199254740993}');
  });
});

describe('a refresh', () => {
  async function refreshKey() {
    await server.run('EXPIRE', 'k', 7230);
    await pressButton('Refresh');
    await screen.findByText(/2h/);
  }

  beforeEach(async () => {
    await server.run('SET', 'k', '10');
    await openDocument('k', { server });
  });

  it('leaves the escaped form on', async () => {
    await fireEvent.press(screen.getByRole('switch', { name: 'Escaped' }));
    await refreshKey();

    await saveText('abc\\x00');

    await screen.findByText('Value saved');
    expect(await server.run('GET', 'k')).toBe('abc\0');
  });

  it('leaves a draft on its base, also when it passes through that text', async () => {
    await typeText('Value', '105');
    await server.run('SET', 'k', '777', 'KEEPTTL');
    await refreshKey();
    await typeText('Value', '10');
    expect(screen.getByLabelText('Value')).toHaveProp('value', '10');

    await saveText('106');

    expect(
      await screen.findByText('Someone else changed this'),
    ).toBeOnTheScreen();
  });
});

it('no longer offers Undo of a discarded draft after Back', async () => {
  await server.run('SET', 'k', 'a');
  await openDocument('k', { server });
  await typeText('Value', 'b');
  await pressButton('Discard');
  await screen.findByText('Changes discarded');

  await pressButton('Back');

  await waitFor(() => expect(screen.queryByText('Undo')).toBeNull());
});

describe('a PHP value', () => {
  const CART = 'a:1:{s:5:"email";s:5:"a@b.c";}';

  it('is changed in the tree under gzip, after the change is shown', async () => {
    await server.run('SET', 'k', fromUint8Array(gzipSync(CART)));
    await openDocument('k', { server, connection: { group: 'production' } });
    await screen.findByRole('tab', { name: 'gzip › PHP' });
    await pressButton(/^email/);

    await saveText('zoë@b.c');
    await screen.findByText('"zoë@b.c"');
    await pressButton('Save');

    await screen.findByText('Value saved');
    const stored = Buffer.from(await server.run('GET', 'k'), 'latin1');
    expect(gunzipSync(stored).toString()).toBe(
      'a:1:{s:5:"email";s:8:"zoë@b.c";}',
    );
  });

  it('is broken by a raw edit only after "Save anyway"', async () => {
    await server.run('SET', 'k', CART);
    await openDocument('k', { server });
    await pressTab('Text');

    await saveText(CART.replace('a@', 'ada@'));
    await screen.findByText('This edit breaks the value');
    expect(await server.run('GET', 'k')).toBe(CART);
    await pressButton('Save anyway');

    expect(await screen.findByText(/breaks at byte 27/)).toBeOnTheScreen();
  });
});

it('decodes a format without a header once it is chosen', async () => {
  await server.run('SET', 'k', '\x08\x96\x01');
  await openDocument('k', { server });

  await pressButton('Value actions');
  await pressButton('Decode as');
  await pressButton('Protobuf');

  expect(await screen.findByText('150')).toBeOnTheScreen();
});

it('copies the stored text, without escapes', async () => {
  const text = '{"a":"\\n\u200b"}\r\nПривет';
  await server.run('SET', 'k', encodeUtf8(text));
  const app = await openDocument('k', { server });

  await pressButton('Value actions');
  await pressButton('Copy value');

  await screen.findByText('Copied');
  expect(await app.services.clipboard.getText()).toBe(text);
});

it('shares the whole key under its name', async () => {
  await server.run('SET', 'k', 'on');
  const app = await openDocument('k', { server });
  await pressButton('Key actions');
  await pressButton('Share as text');

  await pressButton('Share');

  await waitUntil(() => app.shares.length > 0);
  expect(app.shares[0].text).toMatch(/^Key: k\n[^]*\n\non\n$/);
});

it('counts a HyperLogLog only on request', async () => {
  await server.run('PFADD', 'k', 'a', 'b', 'c');
  await openDocument('k', { server });
  await screen.findByText(/Counting is a write/);

  await pressButton('Count');

  await waitFor(() =>
    expect(screen.getAllByText('About 3 distinct members')).toHaveLength(2),
  );
});

describe('a large string', () => {
  let app;

  beforeEach(async () => {
    await server.run('SETRANGE', 'big', 5_000_000, 'x');
    app = await openDocument('big', { server });
    await screen.findByText('First 1 MB of 4.8 MB');
  });

  it('opens as a preview that cannot be edited or saved', async () => {
    await pressTab('Text');

    await screen.findAllByText(/^\\x00\\x00/);
    expect(screen.queryByLabelText('Value')).toBeNull();
    expect(screen.queryByRole('button', { name: /^(Edit|Save)$/ })).toBeNull();
  });

  it('is shared whole, as a file', async () => {
    await pressButton('Value actions');
    await pressButton('Share value');

    await waitUntil(() => app.files.sharedFiles.length > 0);
    expect(app.files.sharedFiles[0].content.length).toBe(5_000_001);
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

  await pressButton('Value actions');
  await pressButton('Share value');

  await waitUntil(() => app.shares.length > 0);
  expect(app.shares[0].text).toBe('hello');
});

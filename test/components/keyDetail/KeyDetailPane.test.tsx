import { screen, waitFor, within } from '@testing-library/react-native';
import { createNodeConnector } from '../../../dev/transport/createNodeConnector';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { toggleSwitch } from '../../support/connectionActions';
import { setUpBackButton } from '../../support/deviceEvents';
import { openKeyDetail } from '../../support/openKeyDetail';
import { renderApp } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/screenActions';
import { findKeyOn, setUpCluster } from '../../support/setUpCluster';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const pressBack = setUpBackButton();

/** No package ships a module, so this reports every set as a Bloom filter. */
const createModuleTypeConnector: typeof createNodeConnector = (options) => {
  const connector = createNodeConnector(options);
  return {
    close: () => connector.close(),
    createTransport: (endpoint) => {
      const transport = connector.createTransport(endpoint);
      const onData = transport.onData.bind(transport);
      transport.onData = (listener) =>
        onData((chunk) =>
          listener(asBytes(chunk.replaceAll('+set\r\n', '+graphdata\r\n'))),
        );
      return transport;
    },
  };
};

test.each([
  ['string', ['SET', 'k', 'content']],
  ['hash', ['HSET', 'k', 'f', 'content']],
  ['list', ['RPUSH', 'k', 'content']],
  ['set', ['SADD', 'k', 'content']],
  ['sorted set', ['ZADD', 'k', 1, 'content']],
  ['stream', ['XADD', 'k', '*', 'f', 'content']],
])('a %s opens from the list in 1 round trip', async (_type, seed) => {
  await server.run(...seed);
  const { recorder } = await renderApp({ server });
  await screen.findByText('no expiry');
  recorder.reset();

  await pressButton('k');

  await waitFor(() =>
    expect(
      screen.queryByText(/content/) ?? screen.getByDisplayValue('content'),
    ).toBeOnTheScreen(),
  );
  expect(recorder.roundTripCount).toBe(1);
});

test('a binary name is renamed in escaped form', async () => {
  await server.run('SADD', '\xac\xedid', 'a');
  await openKeyDetail('\\xac\\xedid', { server });

  await pressButton('Rename');
  await typeText('New name', '\\x00\\x02');
  await pressButton('Rename');

  await screen.findByText('Renamed to \\x00\\x02');
  expect(await server.run('KEYS', '*')).toEqual(['\x00\x02']);
});

test('a TTL preset sets the expiry', async () => {
  await server.run('SADD', 'k', 'a');
  await openKeyDetail('k', { server });

  await pressButton('TTL');
  await pressButton('1 hour');
  await pressButton('Set TTL');

  await screen.findByText(/^Expires in/);
  expect(await server.run('TTL', 'k')).toBeGreaterThan(3500);
});

test('a TTL of 0 removes the expiry', async () => {
  await server.run('SET', 'k', 'v', 'EX', 600);
  await openKeyDetail('k', { server });

  await pressButton('TTL');
  await typeText('TTL in seconds', '0');
  await pressButton('Remove TTL');

  await screen.findByText('This key no longer expires');
  expect(await server.run('TTL', 'k')).toBe(-1);
});

test('Undo brings a deleted key back to the list', async () => {
  await server.run('SET', '\x00\x02', 'v', 'EX', 600);
  await openKeyDetail('\\x00\\x02', { server });
  await pressButton('Delete');
  await screen.findByText(/You can undo this/);
  await pressButton('Delete');
  await screen.findByText('Key deleted');

  await pressButton('Undo');

  await screen.findByRole('button', { name: '\\x00\\x02' });
  expect(await server.run('TTL', '\x00\x02')).toBeGreaterThan(500);
});

test('the confirmation says beforehand that RESTORE is denied', async () => {
  await server.run('SET', 'k', 'v');
  const connection = await server.createUser('~* +@all -restore');
  await openKeyDetail('k', { server, connection });

  await pressButton('Delete');

  expect(await screen.findByText(/can’t be undone/)).toBeOnTheScreen();
});

test('a duplicate has the same value', async () => {
  await server.run('RPUSH', 'k', 'a', 'b');
  await openKeyDetail('k', { server });

  await pressButton('Key actions');
  await pressButton('Duplicate key');
  await pressButton('Duplicate');

  await screen.findByText('Copied to k:copy');
  expect(await server.run('LRANGE', 'k:copy', 0, -1)).toEqual(['a', 'b']);
});

test('a key that expires while open is shown as gone', async () => {
  await server.run('SADD', 'k', 'a');
  await openKeyDetail('k', { server });

  await pressButton('TTL');
  await typeText('TTL in seconds', '1');
  await pressButton('Set TTL');

  expect(await screen.findByText('This key is gone')).toBeOnTheScreen();
});

describe('while the key is being edited', () => {
  async function startDraft() {
    await server.run('SET', 'k', 'v');
    await openKeyDetail('k', { server });
    await typeText('Value', 'draft');
  }

  async function setTtl(seconds: number) {
    await pressButton('TTL');
    await typeText('TTL in seconds', String(seconds));
    await pressButton('Set TTL');
    await screen.findByText(/^TTL set to/);
  }

  test('its expiry is shown, and the draft stays', async () => {
    await startDraft();

    await setTtl(1);

    await screen.findByText(/^This key has expired or was deleted/);
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    expect(screen.getByDisplayValue('draft')).toBeOnTheScreen();
  });

  test('a TTL that another client has renewed replaces the countdown', async () => {
    await startDraft();
    await setTtl(3);
    await screen.findByText(/^Expires in \ds/);

    await server.run('SET', 'k', 'v', 'EX', 7500);

    expect(await screen.findByText(/^Expires in 2h/)).toBeOnTheScreen();
  });

  test('the confirmation of a deletion names the draft', async () => {
    await startDraft();

    await pressButton('Delete');

    expect(await screen.findByText(/unsaved edit/)).toBeOnTheScreen();
  });

  test('a failed save shows the current TTL', async () => {
    await startDraft();
    await server.run('SET', 'k', 'remote', 'EX', 7500);

    await pressButton('Save');
    await pressButton('Use theirs');

    expect(await screen.findByText(/^Expires in 2h/)).toBeOnTheScreen();
  });
});

test('a key that has expired is reported as already gone by Delete', async () => {
  await server.run('SADD', 'k', 'a');
  await openKeyDetail('k', { server });
  await pressButton('Delete');
  await screen.findByText('Delete this key?');
  await server.run('DEL', 'k');

  await pressButton('Delete');

  expect(await screen.findByText('The key was already gone')).toBeOnTheScreen();
});

test('a large key is copied for Undo on request', async () => {
  await server.run('EVAL', "redis.call('SADD', 'k', string.rep('x', 2e6))", 0);
  await openKeyDetail('k', { server });
  await pressButton('Delete');
  await toggleSwitch('Keep a copy for Undo');
  await pressButton('Delete');

  await pressButton('Undo');

  await screen.findByText('Change reverted');
  expect(await server.run('SCARD', 'k')).toBe(1);
});

test('a rename cannot be cancelled once it is sent', async () => {
  await server.run('SADD', 'k', 'a');
  const { recorder } = await openKeyDetail('k', { server });
  await pressButton('Rename');
  await typeText('New name', 'new');
  recorder.holdReplies();

  await pressButton('Rename');
  await screen.findByRole('button', { name: 'Cancel', disabled: true });
  await pressBack();

  expect(screen.getByRole('heading', { name: 'Rename key' })).toBeOnTheScreen();
});

test('a key that is created again returns to the list with its new type', async () => {
  await server.run('SADD', 'k', 'a');
  await openKeyDetail('k', { server });
  await server.run('DEL', 'k');
  await pressButton('Refresh');
  await screen.findByText('This key is gone');
  await server.run('HSET', 'k', 'f', 'v');

  await pressButton('Refresh');
  await screen.findByRole('button', { name: 'f, v' });
  await pressButton('Back');

  const row = await screen.findByRole('button', { name: 'k' });
  expect(await within(row).findByText('hash')).toBeOnTheScreen();
});

test('Watch shows the write of another client as a difference', async () => {
  await server.run('HSET', 'k', 'state', 'queued');
  await openKeyDetail('k', { server, connection: { isReadOnly: true } });
  await pressButton('Watch');
  await screen.findByText('Watching for changes');

  await server.run('HSET', 'k', 'state', 'failed');

  await screen.findByText('1 change so far');
  expect(await screen.findByText('failed')).toBeOnTheScreen();
});

test('a key that changed type is shown as its new type, with a notice', async () => {
  await server.run('SADD', 'k', 'a');
  await openKeyDetail('k', { server });
  await server.runAll([
    ['DEL', 'k'],
    ['HSET', 'k', 'f', 'v'],
  ]);

  await pressButton('Refresh');

  await screen.findByRole('button', { name: 'f, v' });
  expect(screen.getByText(/changed from set to hash/)).toBeOnTheScreen();
});

test('a denied value leaves the header usable', async () => {
  await server.run('HSET', 'k', 'f', 'v');
  const connection = await server.createUser('~* +@all -hscan');

  await openKeyDetail('k', { server, connection });

  expect(screen.getByText(/^NOPERM/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rename' })).toBeEnabled();
});

test('a key of an unknown module type can be deleted', async () => {
  await server.run('SADD', 'k', 'a');
  const services = { createConnector: createModuleTypeConnector };
  await openKeyDetail('k', { server, services });
  await screen.findByText('No viewer for this type');

  await pressButton('Delete');
  await screen.findByText('Delete this key?');
  await pressButton('Delete');

  await waitFor(async () => expect(await server.run('EXISTS', 'k')).toBe(0));
});

test('a read-only connection offers no write', async () => {
  await server.run('SADD', 'k', 'a');

  await openKeyDetail('k', { server, connection: { isReadOnly: true } });

  for (const name of ['Rename', 'TTL', 'Delete', 'Add']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('an element too large to shorten is read only on request, and leaves the header usable', async () => {
  const script = `redis.call('RPUSH', 'k', string.rep('x', ARGV[1]))`;
  await server.run('EVAL', script, 1, 'k', 20_000_000);

  await openKeyDetail('k', { server });

  expect(screen.getByText(/^Load about \d+/)).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Delete', disabled: false });
});

describe('in a cluster', () => {
  const cluster = setUpCluster();

  test('a rename across slots moves the key to its new node', async () => {
    const source = findKeyOn(cluster, 1);
    const target = findKeyOn(cluster, 2);
    await cluster.runAll([['SADD', source, 'a']]);
    await openKeyDetail(source, { server: cluster });

    await pressButton('Rename');
    await typeText('New name', target);
    await pressButton('Rename');

    await screen.findByText(`Renamed to ${target}`);
    const [, sourceNode, targetNode] = cluster.primaries;
    expect(await sourceNode.client.run('DBSIZE')).toBe(0);
    expect(await targetNode.client.run('SMEMBERS', target)).toEqual(['a']);
  });
});

import { TrafficRecorder } from '../../../dev/server/TrafficRecorder';
import { createNodeConnector } from '../../../dev/transport/createNodeConnector';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { duplicateKey, renameKey } from '../../../src/lib/keys/transferKey';
import { encodeCommands } from '../../../src/lib/resp/encodeCommands';
import { applyWrite } from '../../support/applyWrite';
import { limitMemory } from '../../support/limitMemory';
import {
  createTestSession,
  openTestSession,
} from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

describe.each([
  { name: 'renameKey', transferKey: renameKey, expectedSourceValue: null },
  { name: 'duplicateKey', transferKey: duplicateKey, expectedSourceValue: '1' },
])('$name', ({ transferKey, expectedSourceValue }) => {
  async function runTransfer(
    source: string,
    target: string,
    shouldOverwrite = false,
  ) {
    const { session } = await openTestSession(server);
    return applyWrite(session, transferKey, {
      source: asBytes(source),
      target: asBytes(target),
      shouldOverwrite,
    });
  }

  test('keeps the value and the TTL under a binary name', async () => {
    await server.run('SET', '\x00\x02', '1', 'EX', 600);

    await runTransfer('\x00\x02', '\xac\xedid');

    expect(await server.run('MGET', '\x00\x02', '\xac\xedid')).toEqual([
      expectedSourceValue,
      '1',
    ]);
    expect(await server.run('TTL', '\xac\xedid')).toBeGreaterThan(500);
  });

  test('changes nothing if the target exists', async () => {
    await server.run('MSET', 'a', '1', 'b', '2');

    expect(await runTransfer('a', 'b')).toEqual({ status: 'targetExists' });
    expect(await server.run('MGET', 'a', 'b')).toEqual(['1', '2']);
  });

  test('overwrites the target on request', async () => {
    await server.run('MSET', 'a', '1', 'b', '2');

    await runTransfer('a', 'b', true);

    expect(await server.run('MGET', 'a', 'b')).toEqual([
      expectedSourceValue,
      '1',
    ]);
  });

  test('reports a missing source', async () => {
    await expect(runTransfer('a', 'b')).rejects.toMatchObject({
      code: 'connection.keyMissing',
    });
  });

  test('does not treat the same name as a conflict', async () => {
    await server.run('SET', 'a', '1');

    await expect(runTransfer('a', 'a')).rejects.toMatchObject({
      code: 'keyDetail.sameName',
    });
  });
});

test('a rename is copied if a server without a cluster answers CROSSSLOT', async () => {
  await server.run('SET', 'a', '1');
  const refusal = encodeCommands([
    ['EVAL', "return { err = 'CROSSSLOT Keys are in different slots' }", 0],
  ]);
  const recorder = new TrafficRecorder((options) => {
    const connector = createNodeConnector(options);
    return {
      close: () => connector.close(),
      createTransport(endpoint) {
        const transport = connector.createTransport(endpoint);
        const send = transport.send.bind(transport);
        transport.send = (data) =>
          send(data.includes('RENAMENX') ? refusal : data);
        return transport;
      },
    };
  });
  const { session } = createTestSession(server, {}, recorder);
  await session.connect();

  await applyWrite(session, renameKey, { source: 'a', target: 'b' });

  expect(await server.run('MGET', 'a', 'b')).toEqual([null, '1']);
});

describe('a duplicate that would evict keys', () => {
  const transfer = {
    source: asBytes('a'),
    target: asBytes('b'),
    shouldOverwrite: false,
  };

  async function requestDuplicate() {
    await server.run('SETRANGE', 'a', 3_000_000, 'x');
    await limitMemory(server, 'allkeys-lru', 1_000_000);
    const { session, recorder } = await openTestSession(server);
    const result = await applyWrite(session, duplicateKey, transfer);
    return { session, recorder, result };
  }

  test('is not started', async () => {
    const { recorder, result } = await requestDuplicate();

    expect(result).toMatchObject({ cost: { shortage: { status: 'evicts' } } });
    expect(recorder.commandNames).not.toContain('COPY');
  });

  test('is written once the user has accepted that', async () => {
    const { session, result } = await requestDuplicate();

    expect(
      await applyWrite(session, duplicateKey, {
        ...transfer,
        acceptedCost: result.cost,
      }),
    ).toEqual({ status: 'written' });
  });
});

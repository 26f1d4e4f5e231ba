import { asBytes } from '../../src/lib/bytes/byteString';
import { openTestSession } from '../support/openTestSession';
import { findKeyOn, setUpCluster } from '../support/setUpCluster';
import { setUpServer } from '../support/setUpServer';

const CHANGE_PASSWORD = ['ACL', 'SETUSER', 'limited', 'resetpass', '>changed'];

describe('a password that changes while the main socket is open', () => {
  const server = setUpServer();

  async function openSessionWithStalePassword() {
    const user = await server.createUser('~* +@all');
    const opened = await openTestSession(server, user);
    await server.run(...CHANGE_PASSWORD);
    await opened.session.openClient().catch(() => undefined);
    return opened;
  }

  test('is sent once, however many sockets are asked for', async () => {
    const { session, recorder } = await openSessionWithStalePassword();

    await expect(session.openClient()).rejects.toMatchObject({
      code: 'connection.wrongPassword',
    });
    expect(recorder.commandNames).toEqual(['AUTH']);
  });

  test('is sent again when the user reconnects', async () => {
    const { session } = await openSessionWithStalePassword();
    await server.createUser('~* +@all');

    await session.connect();

    expect((await session.openClient()).isClosed).toBe(false);
  });
});

describe('a password that one cluster node rejects', () => {
  const cluster = setUpCluster();

  test('is sent to that node once, and the other nodes still answer', async () => {
    const [user] = await Promise.all(
      cluster.primaries.map(({ client }) => client.createUser('~* +@all')),
    );
    await cluster.primaries[1].client.run(...CHANGE_PASSWORD);
    const { session, recorder } = await openTestSession(cluster, user);
    const readKeyOn = (primaryIndex: number) => {
      const key = asBytes(findKeyOn(cluster, primaryIndex));
      return session.main.forKey(key).runBatch([['GET', key]]);
    };

    await expect(readKeyOn(1)).rejects.toThrow('WRONGPASS');
    await expect(readKeyOn(1)).rejects.toThrow('WRONGPASS');

    expect(
      recorder.commandNames.filter((name) => name === 'AUTH'),
    ).toHaveLength(1);
    expect(await readKeyOn(2)).toEqual([null]);
  });
});

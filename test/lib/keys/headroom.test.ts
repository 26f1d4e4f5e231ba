import { asBytes } from '../../../src/lib/bytes/byteString';
import { checkHeadroom } from '../../../src/lib/keys/headroom';
import { limitMemory } from '../../support/limitMemory';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const MB = 1024 * 1024;

describe('checkHeadroom', () => {
  async function fetchStatus(byteCount, credentials = {}) {
    const { session } = await openTestSession(server, credentials);
    const sizes = [{ key: asBytes('k'), byteCount }];
    return (await checkHeadroom(session.main, sizes)).status;
  }

  test('a server without a limit has headroom', async () => {
    expect(await fetchStatus(1000 * MB)).toBe('fits');
  });

  test.each([
    ['allkeys-lru', MB, 'fits'],
    ['allkeys-lru', 8 * MB, 'evicts'],
    ['noeviction', 8 * MB, 'refused'],
    ['volatile-lru', 8 * MB, 'refused'],
  ])(
    'with %s and 4 MB free, a write of %d bytes is: %s',
    async (policy, byteCount, expectedStatus) => {
      await limitMemory(server, policy, 4 * MB);

      expect(await fetchStatus(byteCount)).toBe(expectedStatus);
    },
  );

  test('a volatile policy evicts once a key has a TTL', async () => {
    await server.run('SET', 'other', 'v', 'EX', 600);
    await limitMemory(server, 'volatile-lru', 4 * MB);

    expect(await fetchStatus(8 * MB)).toBe('evicts');
  });

  test('the headroom is unknown if INFO is denied', async () => {
    const credentials = await server.createUser('~* +@all -info');

    expect(await fetchStatus(1, credentials)).toBe('unknown');
  });
});

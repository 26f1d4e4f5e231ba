import { asBytes } from '../../../src/lib/bytes/byteString';
import { setKeyTtl } from '../../../src/lib/keys/setKeyTtl';
import {
  createTtlCommand,
  MAX_TTL_SECONDS,
  parseTtl,
} from '../../../src/lib/keys/ttl';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const key = asBytes('k');

test.each([
  ['', null],
  ['  ', null],
  ['0', null],
  ['000', null],
  [' 60\r\n', 60],
])('parseTtl reads %j as %j', (text, expectedSeconds) => {
  expect(parseTtl(text)).toBe(expectedSeconds);
});

test.each(['-1', '1.5', '1e3', '10s', '1 0', '9223372036854775807'])(
  'parseTtl rejects %j',
  (text) => {
    expect(() => parseTtl(text)).toThrow(/^TTL/);
  },
);

test.each([0, -1, NaN, MAX_TTL_SECONDS + 1])(
  'no EXPIRE is created for %d seconds',
  (seconds) => {
    expect(() => createTtlCommand(key, seconds)).toThrow(RangeError);
  },
);

test('the largest TTL keeps the key', async () => {
  await server.run('SET', 'k', 'v');
  const { session } = await openTestSession(server);

  await applyWrite(session, setKeyTtl, key, MAX_TTL_SECONDS);

  expect(await server.run('TTL', 'k')).toBeGreaterThan(MAX_TTL_SECONDS - 100);
});

test('removing the TTL of a key that has none succeeds', async () => {
  await server.run('SET', 'k', 'v');
  const { session } = await openTestSession(server);

  await expect(
    applyWrite(session, setKeyTtl, key, null),
  ).resolves.toBeUndefined();
});

test.each([60, null])(
  'TTL %j for a missing key is reported',
  async (seconds) => {
    const { session } = await openTestSession(server);

    await expect(
      applyWrite(session, setKeyTtl, key, seconds),
    ).rejects.toMatchObject({
      code: 'connection.keyMissing',
    });
  },
);

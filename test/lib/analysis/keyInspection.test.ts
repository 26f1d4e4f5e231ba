import {
  fetchExactSize,
  fetchIdleTimes,
  MAX_UNCONFIRMED_ELEMENT_COUNT,
} from '../../../src/lib/analysis/keyInspection';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const key = asBytes('h');
const seedFields = (count: number) =>
  server.seedKeys(count, (index) => ['HSET', key, index, 'x']);
const declinePrompt = () => Promise.resolve(false);

test('the exact size includes one large field among many', async () => {
  await seedFields(1000);
  await server.run('HSET', key, 'large', 'x'.repeat(1_000_000));
  const { session } = await openTestSession(server);

  expect(
    await fetchExactSize(session.main, { key, type: 'hash' }, declinePrompt),
  ).toBe(await server.run('MEMORY', 'USAGE', key, 'SAMPLES', 0));
});

test('a key of many elements is not measured without a confirmation', async () => {
  await seedFields(MAX_UNCONFIRMED_ELEMENT_COUNT + 1);
  const { session, recorder } = await openTestSession(server);

  await fetchExactSize(session.main, { key, type: 'hash' }, declinePrompt);

  expect(recorder.commandNames).toEqual(['HLEN']);
});

test('idle times are those of the given keys', async () => {
  await server.run('SET', 'source', 'x');
  const dump = await server.run('DUMP', 'source');
  await server.runAll(
    [100, 2000, 30_000].map((s) => ['RESTORE', s, 0, dump, 'IDLETIME', s]),
  );
  const { session } = await openTestSession(server);

  const idleTimes = await fetchIdleTimes(
    session.main,
    ['100', '2000', '30000', 'gone'].map(asBytes),
  );

  expect(idleTimes).toEqual({
    keyCount: 3,
    minSeconds: expect.closeTo(100, -2),
    medianSeconds: expect.closeTo(2000, -2),
  });
});

import { analyzeKeyspace } from '../../../src/lib/analysis/analyzeKeyspace';
import { countKeys, MEASURED_KEY_COUNT } from '../../../src/lib/bulk/countKeys';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { MATCH_ALL } from '../../../src/lib/scan/pattern';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const seedSessions = (count: number) =>
  server.seedKeys(count, (id) => ['SET', `session:${1e5 + id}`, 1, 'EX', 999]);

/** Analyzes the matches of `scope`, runs `commands`, and counts the largest pattern. */
async function countLargestPattern(commands, scope = MATCH_ALL) {
  const { session } = await openTestSession(server);
  const { patterns } = await analyzeKeyspace(session.jobs, {
    pattern: scope,
    separators: [],
  });
  await server.runAll(commands);
  const { largest, rules } = patterns;
  return countKeys(session.jobs, { pattern: largest[0].glob, rules });
}

test('a later count does not send the script that the server has refused', async () => {
  await seedSessions(10);
  const { session, recorder } = await openTestSession(
    server,
    await server.createUser('~* +@all -@scripting'),
  );
  const options = { pattern: MATCH_ALL, scripts: session.scripts };
  await countKeys(session.jobs, options);
  recorder.reset();

  await countKeys(session.jobs, options);

  expect(recorder.commandNames).not.toContain('EVAL_RO');
});

test('a pattern leaves out matches of its glob that the analysis has not scanned', async () => {
  await seedSessions(100);

  const { keys, summary } = await countLargestPattern([
    ['MSET', 'session:config', 1, 'session:7:lock', 1, 'session:7', 1],
  ]);

  expect(keys).toHaveLength(101);
  expect(summary.excluded.keys.sort()).toEqual([
    'session:7:lock',
    'session:config',
  ]);
});

test('a pattern leaves out the keys outside the scope of its analysis', async () => {
  await server.run('MSET', 'shop:7:cart:1', 1, 'shop:7:cart:2', 1);

  const { keys } = await countLargestPattern(
    [['SET', 'shop:8:cart:1', 1]],
    asBytes('shop:7:*'),
  );

  expect([...keys].sort()).toEqual(['shop:7:cart:1', 'shop:7:cart:2']);
});

test('a key of another type and without a TTL is an outlier', async () => {
  await seedSessions(100);

  const { summary } = await countLargestPattern([['SADD', 'session:0', 1]]);

  expect(summary.outliers).toEqual([
    { trait: 'type', type: 'set', keyCount: 1, keys: ['session:0'] },
    { trait: 'noTtl', keyCount: 1, keys: ['session:0'] },
  ]);
});

test('the size of many matches is extrapolated from the first', async () => {
  await seedSessions(2 * MEASURED_KEY_COUNT);
  const { session } = await openTestSession(server);

  const { summary } = await countKeys(session.jobs, {
    pattern: asBytes('session:*'),
  });

  const byteCount = await server.run('MEMORY', 'USAGE', 'session:100000');
  expect(summary.byteCount / (2 * MEASURED_KEY_COUNT * byteCount)).toBeCloseTo(
    1,
    1,
  );
});

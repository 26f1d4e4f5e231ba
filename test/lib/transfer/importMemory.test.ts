import { waitUntil } from '../../../dev/waitUntil';
import { limitMemory } from '../../support/limitMemory';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import { importFile, openSession, seedAndExport } from './transferActions';

const source = setUpServer();
const target = setUpServer();

describe('memory', () => {
  const exportFiveMegabytes = async () => {
    await source.seedKeys(500, (index) => [
      'SET',
      `k:${index}`,
      'x'.repeat(10_000),
    ]);
    return seedAndExport(source);
  };

  test('asks before it would evict, and writes nothing if declined', async () => {
    const file = await exportFiveMegabytes();
    const session = await openSession(target);
    await limitMemory(target, 'allkeys-lru', 2_000_000);
    const ask = jest.fn(async () => false);

    const report = await importFile(session, file, { ask });

    expect(ask.mock.calls).toMatchObject([
      [{ shortage: { status: 'evicts' } }],
    ]);
    expect(report.status).toBe('cancelled');
    expect(await target.run('DBSIZE')).toBe(0);
  });

  test('asks between batches if the memory runs short meanwhile', async () => {
    const file = await exportFiveMegabytes();
    const { session, recorder } = await openTestSession(target);
    recorder.holdReplies('SET');
    const report = importFile(session, file, { ask: async () => false });
    await waitUntil(async () => (await target.run('DBSIZE')) > 0);
    await limitMemory(target, 'allkeys-lru', 2_000_000);
    recorder.releaseReplies();

    const { status, counts } = await report;
    expect(status).toBe('cancelled');
    expect(await target.run('DBSIZE')).toBe(counts.succeeded);
  });

  test('stops once a full server refuses writes', async () => {
    await source.seedKeys(500, (index) => [
      'HSET',
      `k:${index}`,
      'a',
      'x'.repeat(10_000),
    ]);
    await source.seedKeys(500, (index) => ['EXPIRE', `k:${index}`, 3600]);
    const file = await seedAndExport(source);
    const session = await openSession(target);
    await limitMemory(target, 'noeviction', 2_000_000);

    const { error, counts } = await importFile(session, file);

    expect(error.code).toBe('connection.outOfMemory');
    expect(await target.run('DBSIZE')).toBe(counts.succeeded);
  });
});

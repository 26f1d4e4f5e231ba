import { asBytes } from '../../../src/lib/bytes/byteString';
import { StatusReply } from '../../../src/lib/resp/reply';
import { readHyperLogLog } from '../../../src/lib/values/hyperLogLog';
import { fetchModuleSummary } from '../../../src/lib/values/moduleSummary';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

it('lists the fields of TS.INFO in the order of the reply', async () => {
  const labels = [
    ['region', 'eu'],
    ['unit', 'ms'],
  ];
  const reply = [new StatusReply(asBytes('totalSamples')), 2, 'labels', labels];
  const runner = { runBatch: async () => [reply] };

  expect(await fetchModuleSummary(runner, asBytes('k'), 'TS.INFO')).toEqual([
    { name: 'totalSamples', value: '2' },
    { name: 'labels', value: 'region eu\nunit ms' },
  ]);
});

describe('a HyperLogLog', () => {
  beforeEach(async () => {
    await server.run('PFADD', 'k', 'a', 'b');
    await server.run('PFCOUNT', 'k');
  });

  it('has the count that the server cached', async () => {
    expect(readHyperLogLog(await server.run('GET', 'k'))).toEqual({
      cachedCount: 2,
    });
  });

  it('has no count after an addition', async () => {
    await server.run('PFADD', 'k', 'c');

    expect(readHyperLogLog(await server.run('GET', 'k'))).toEqual({});
  });
});

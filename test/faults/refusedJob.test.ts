import { runKeyJob } from '../../src/lib/bulk/runKeyJob';
import { DELETE, listNames } from '../lib/bulk/support';
import { applyWrite } from '../support/applyWrite';
import { openTestSession } from '../support/openTestSession';
import { filterRefusalCases, setUpRefusingServer } from './setUpRefusingServer';

const { server, startRefusing, stopRefusing } = setUpRefusingServer();
const KEYS = listNames('tmp:', 3);

beforeEach(() => server.runAll(KEYS.map((key) => ['SET', key, 'x'])));

test.each(filterRefusalCases([['LOADING'], ['BUSY'], ['READONLY']]))(
  'a deletion whose reply is %s counts its keys as failed and leaves them',
  async (refusal) => {
    const { session } = await openTestSession(server);
    await startRefusing(refusal);

    const report = await applyWrite(session, runKeyJob, DELETE, KEYS);
    await stopRefusing();

    expect(report.counts).toMatchObject({ succeeded: 0, failed: 3 });
    expect(await server.run('DBSIZE')).toBe(3);
  },
);

test('a deletion works on a server that is out of memory', async () => {
  const { session } = await openTestSession(server);
  await startRefusing('OOM');

  const report = await applyWrite(session, runKeyJob, DELETE, KEYS);

  expect(report.counts).toMatchObject({ succeeded: 3, failed: 0 });
});

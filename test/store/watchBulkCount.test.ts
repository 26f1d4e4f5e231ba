import { runKeyJob } from '../../src/lib/bulk/runKeyJob';
import { changeBulkPattern, startCount } from '../../src/store/bulkCountThunks';
import { applyWrite } from '../support/applyWrite';
import { openTestStore } from '../support/openTestStore';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function countMatches() {
  await server.run('MSET', 'tmp:1', 'x', 'other', 'x');
  const { store, workspace, session } = await openTestStore(server);
  store.dispatch(changeBulkPattern('tmp:*'));
  await store.dispatch(startCount(workspace));
  return { session, getCount: () => store.getState().bulk.count };
}

test('a write that can change any key discards the count', async () => {
  const { session, getCount } = await countMatches();

  await applyWrite(session, (writer) =>
    writer.send('any', () => server.run('FLUSHDB')),
  );

  expect(getCount()).toBeUndefined();
});

test.each([
  ['tmp:1', undefined],
  ['other', 'finished'],
])(
  'after %s is deleted, the status of the count is %s',
  async (key, status) => {
    const { session, getCount } = await countMatches();

    await applyWrite(session, runKeyJob, { kind: 'delete' }, [key]);

    expect(getCount()?.status).toBe(status);
  },
);

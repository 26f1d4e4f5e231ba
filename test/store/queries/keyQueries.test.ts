import { keySnapshotQuery } from '../../../src/store/queries/keyQueries';
import { openTestStore } from '../../support/openTestStore';
import { setUpJsonServer } from '../../support/setUpServer';

const server = setUpJsonServer();

const growDocument = () =>
  server.run('JSON.SET', 'j', '$', `["${'x'.repeat(2_000_000)}"]`);

async function listSmallDocument() {
  await server.run('JSON.SET', 'j', '$', '[]');
  const { store, session, workspace, recorder } = await openTestStore(server);
  const summaries = await workspace.keyBrowser.summaries.load(['j']);
  const openKey = () =>
    store.dispatch(
      keySnapshotQuery.endpoint.initiate({
        sessionId: session.id,
        params: { key: 'j', type: 'ReJSON-RL' },
      }),
    );
  return { openKey, recorder, summary: summaries.get('j') };
}

test('a refresh does not read a JSON key that has grown since it was listed', async () => {
  const { openKey, recorder } = await listSmallDocument();
  const subscription = openKey();
  await subscription;
  await growDocument();
  recorder.reset();

  await subscription.refetch();

  expect(recorder.commandNames).toEqual(['TYPE', 'PTTL', 'MEMORY']);
});

test('a JSON key that was listed long ago is measured before it is read', async () => {
  const { openKey, recorder, summary } = await listSmallDocument();
  summary.fetchedAt -= 3_600_000;
  await growDocument();
  recorder.reset();

  await openKey();

  expect(recorder.commandNames).toEqual(['TYPE', 'PTTL', 'MEMORY']);
});

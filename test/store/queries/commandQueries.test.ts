import {
  argumentDocsQuery,
  loadCommandCatalog,
} from '../../../src/store/queries/commandQueries';
import { openTestStore } from '../../support/openTestStore';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

test('asks for the documentation of a command once', async () => {
  const { store, session, recorder } = await openTestStore(server);
  const argument = { sessionId: session.id, params: 'SET' };
  recorder.reset();

  await store.dispatch(argumentDocsQuery.endpoint.initiate(argument));
  await store.dispatch(argumentDocsQuery.endpoint.initiate(argument));

  expect(recorder.commands).toEqual([['COMMAND', 'DOCS', 'SET']]);
});

test('keeps the command catalog across a reconnect', async () => {
  const { store, session } = await openTestStore(server);
  const catalog = await store.dispatch(loadCommandCatalog(session));

  await session.connect();

  expect(await store.dispatch(loadCommandCatalog(session))).toBe(catalog);
});

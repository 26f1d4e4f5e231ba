import { openTestSession } from '../../support/openTestSession';
import { setUpDisposableCluster } from '../../support/setUpCluster';
import { getSortedNames, loadAllPages, openBrowser } from './startBrowser';

const cluster = setUpDisposableCluster();
const NAMES = Array.from({ length: 1500 }, (_, index) => `k:${index}`).sort();

beforeEach(() => cluster.runAll(NAMES.map((name) => ['SET', name, 'x'])));

test('pages list every key of three primaries exactly once', async () => {
  const { session } = await openTestSession(cluster);
  const browser = await openBrowser(session);

  await loadAllPages(browser);

  expect(getSortedNames(browser)).toEqual(NAMES);
  expect(browser.state.coverage.totalKeyCount).toBe(NAMES.length);
});

test('an unreachable primary is named while the others are listed', async () => {
  const { session } = await openTestSession(cluster);
  const stoppedNode = cluster.primaries[1];
  await stoppedNode.kill();
  const browser = await openBrowser(session);

  await loadAllPages(browser);

  expect(browser.state.coverage.unreachableNodes).toEqual([
    `${stoppedNode.host}:${stoppedNode.port}`,
  ]);
  expect(getSortedNames(browser)).toEqual(
    NAMES.filter((name) => cluster.getOwner(name) !== stoppedNode),
  );
});

test('the primaries share the first page', async () => {
  const { session } = await openTestSession(cluster);

  const { state } = await openBrowser(session, { pageSize: 300 });

  expect(state.names.length).toBeLessThan(400);
});

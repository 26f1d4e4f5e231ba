import {
  parseClusterNodes,
  parseClusterSlots,
} from '../../../src/lib/cluster/clusterNodes';
import { parseRedirection } from '../../../src/lib/cluster/redirection';
import { ServerError } from '../../../src/lib/resp/reply';

test.each([[''], ['?'], [null]])(
  'a node that announces the host %p is reached at the dialed host',
  (host) => {
    const reply = [[0, 16383, [host, 7000, 'id']]];

    const { assignments } = parseClusterSlots(reply, 'cache.example');

    expect(assignments[0].primary).toEqual({
      host: 'cache.example',
      port: 7000,
    });
  },
);

test.each([
  ['MOVED 1 :7001', 'cache.example'],
  ['ASK 1 ::1:7001', '::1'],
])('the redirection %p leads to %p', (message, host) => {
  const source = { host: 'cache.example', port: 7000 };

  const redirection = parseRedirection(new ServerError(message), source);

  expect(redirection.endpoint).toEqual({ host, port: 7001 });
});

test('slots that are being migrated are not counted twice', () => {
  const line = 'a1 :7000@17000 myself,master - 0 0 1 connected 0-5 9 [9->-b2]';

  const [node] = parseClusterNodes(line, 'cache.example');

  expect(node.slotRanges).toEqual([
    { first: 0, last: 5 },
    { first: 9, last: 9 },
  ]);
});

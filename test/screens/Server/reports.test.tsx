import { parseInfo } from '../../../src/lib/server/parseInfo';
import type { NodeStatus } from '../../../src/lib/server/StatusReader';
import { formatOverviewReport } from '../../../src/screens/Server/overview/reports';

function createNode(
  role: NodeStatus['role'],
  port: number,
  infoText: string,
): NodeStatus {
  return {
    endpoint: { host: '127.0.0.1', port },
    address: `127.0.0.1:${port}`,
    role,
    isInTotals: role === 'primary',
    slotRanges: [],
    info: parseInfo(infoText),
  };
}

test('the shared totals of a cluster include the warnings of its replicas', () => {
  const nodes = [
    createNode('primary', 7000, '# Replication\nrole:master'),
    createNode('replica', 7001, '# Replication\nmaster_link_status:down'),
  ];

  expect(formatOverviewReport(nodes, undefined)).toContain(
    'Replica link is down',
  );
});

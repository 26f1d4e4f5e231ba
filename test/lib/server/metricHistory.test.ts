import {
  appendSample,
  listChartPoints,
  type MetricSample,
} from '../../../src/lib/server/metricHistory';
import { parseInfo } from '../../../src/lib/server/parseInfo';
import type { NodeStatus } from '../../../src/lib/server/StatusReader';

/** The time of a poll, then each node's client count, or null if it failed. */
type Poll = [atMs: number, ...clientCounts: (number | null)[]];

function createNode(clientCount: number | null, port: number): NodeStatus {
  return {
    address: `node:${port}`,
    endpoint: { host: 'node', port },
    role: 'primary',
    isInTotals: true,
    slotRanges: [],
    info:
      clientCount === null
        ? undefined
        : parseInfo(`# Clients\nconnected_clients:${clientCount}`),
  };
}

function listValues(polls: Poll[], address?: string) {
  const samples = polls.reduce<MetricSample[]>(
    (history, [atMs, ...clientCounts]) =>
      appendSample(history, { atMs, nodes: clientCounts.map(createNode) }),
    [],
  );
  return listChartPoints(samples, 'clientCount', address)
    .filter((point) => point.atMs >= 0)
    .map((point) => point.value);
}

test('a chart keeps the last 60 points', () => {
  const indexes = Array.from({ length: 100 }, (_, index) => index);

  const values = listValues(indexes.map((index) => [index * 2000, index]));

  expect(values).toEqual(indexes.slice(40));
});

test('a pause in polling is a gap', () => {
  expect(
    listValues([
      [0, 1],
      [2000, 2],
      [30_000, 3],
    ]),
  ).toEqual([1, 2, null, 3]);
});

test('a failed poll is a gap, not a zero', () => {
  const values = listValues([
    [0, 1],
    [2000, null],
    [4000, 3],
  ]);

  expect(values.join()).toMatch(/^1,,+3$/);
});

test('complete and partial totals are not joined by a line', () => {
  expect(
    listValues([
      [0, 1, 1],
      [2000, 1, null],
    ]),
  ).toEqual([2, null, 1]);
});

test('the chart of one node does not depend on the others', () => {
  const polls: Poll[] = [
    [0, 5, 1],
    [2000, 6, null],
  ];

  expect(listValues(polls, 'node:0')).toEqual([5, 6]);
});

import { parseInfo } from '../../../src/lib/server/parseInfo';
import { summarizeNodes } from '../../../src/lib/server/summarizeNodes';
import {
  describeDatabase,
  describeFigures,
} from '../../../src/screens/Server/overview/describeMetrics';
import '../../../src/translations';

test.each([
  ['used_memory:5', 'Memory · limit unknown'],
  ['used_memory:5\nmaxmemory:0', 'Memory · no limit'],
  ['used_memory:5\nmaxmemory:10', 'Memory · 50% of 10 B'],
])('the memory of INFO %j is labeled %j', (text, expectedLabel) => {
  const node = { address: 'a:1', isInTotals: true, info: parseInfo(text) };

  const { memory } = describeFigures(summarizeNodes([node]), []);

  expect(memory.label).toBe(expectedLabel);
});

test('a database without expiry figures shows them as unknown, not as none', () => {
  expect(describeDatabase({ dbIndex: 0, keyCount: 3 })).toMatchObject({
    expires: '–',
    averageTtl: '–',
  });
});

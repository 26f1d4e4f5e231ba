import { sortNames } from '../../../src/lib/browser/sortNames';

const SUMMARIES = new Map([
  ['k:10', { byteCount: 5, expiresAt: null }],
  ['denied', {}],
  ['k:9', { byteCount: 70, expiresAt: 2000 }],
  ['k:1', { byteCount: 9, expiresAt: 1000 }],
]);

test.each([
  ['name', ['denied', 'k:1', 'k:9', 'k:10']],
  ['size', ['k:9', 'k:1', 'k:10', 'denied']],
  ['ttl', ['k:1', 'k:9', 'k:10', 'denied']],
])('sorts by %s', (order, expectedNames) => {
  expect(sortNames([...SUMMARIES.keys()], order, SUMMARIES)).toEqual(
    expectedNames,
  );
});
